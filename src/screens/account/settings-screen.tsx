import { useTranslation } from 'react-i18next';

import { ModeChoices } from '@/components/account/mode-choices';
import { SignOutSheet } from '@/components/auth/sign-out-sheet';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { useProfile } from '@/hooks/account/use-profile';
import { useUpdateProfile } from '@/hooks/account/use-update-profile';
import { useDisclosure } from '@/hooks/common/use-disclosure';

export function SettingsScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const signOutSheet = useDisclosure();
  return (
    <Screen title={t('account.settings')}>
      <ScrollContent>
        <Section title={t('account.mode')}>
          <ModeChoices value={profile.mode} onChange={(mode) => updateProfile.mutate({ body: { mode } })} />
        </Section>
        <Button variant="danger" icon="signOut" label={t('account.signOut')} onPress={signOutSheet.open} />
      </ScrollContent>
      <SignOutSheet isOpen={signOutSheet.isOpen} onClose={signOutSheet.close} />
    </Screen>
  );
}
