import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FocusChoices, ModeChoices } from '@/components/account/mode-choices';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useProfile } from '@/hooks/account/use-profile';
import { useUpdateProfile } from '@/hooks/account/use-update-profile';
import { showToast } from '@/stores/toast';

export function ModeAndFocusScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [mode, setMode] = useState(profile.mode);
  const [focus, setFocus] = useState(profile.focus);
  const isDirty = mode !== profile.mode || focus.join() !== profile.focus.join();

  function saveChoices() {
    updateProfile.mutate(
      { body: { mode: mode ?? undefined, focus } },
      { onSuccess: () => showToast(t('common.saved')) },
    );
  }

  return (
    <Screen
      title={t('settings.modeAndFocus')}
      footer={<Button label={t('common.save')} isBusy={updateProfile.isPending} onPress={saveChoices} />}
    >
      <ScrollContent isForm>
        <Text color="muted">{t('settings.modeHint')}</Text>
        <Section title={t('account.mode')}>
          <ModeChoices value={mode} onChange={setMode} />
        </Section>
        <Section title={t('settings.focus')}>
          <FocusChoices value={focus} onChange={setFocus} />
        </Section>
      </ScrollContent>
      <UnsavedChangesGuard isDirty={isDirty} isSaved={updateProfile.isSuccess} />
    </Screen>
  );
}
