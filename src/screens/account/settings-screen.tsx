import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplaySettings } from '@/components/account/display-settings';
import { ProfileSummary } from '@/components/account/profile-summary';
import { SignOutSheet } from '@/components/auth/sign-out-sheet';
import { RowGroup } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Spinner } from '@/components/ui/spinner';
import { useExportAccount } from '@/hooks/account/use-export-account';
import { useProfile } from '@/hooks/account/use-profile';
import type { SignOutScope } from '@/hooks/auth/use-sign-out';
import { useShare } from '@/hooks/common/use-share';
import { useEnvironment } from '@/providers/environment-context';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apiUrl } = useEnvironment();
  const { shareText } = useShare();
  const profile = useProfile();
  const exportAccount = useExportAccount();
  const [signOutScope, setSignOutScope] = useState<SignOutScope | null>(null);

  return (
    <Screen title={t('account.settings')}>
      <ScrollContent>
        <ProfileSummary profile={profile} />
        <Section title={t('settings.sections.account')}>
          <RowGroup>
            <Row
              title={t('settings.profile')}
              leading={<IconSquare icon="person" />}
              onPress={() => navigation.navigate('Profile')}
            />
            <Row
              title={t('settings.modeAndFocus')}
              subtitle={profile.mode ? t(`account.modes.${profile.mode}.label`) : t('settings.noMode')}
              leading={<IconSquare icon="swap" />}
              onPress={() => navigation.navigate('ModeAndFocus')}
            />
            <Row
              title={t('settings.notifications')}
              leading={<IconSquare icon="bell" />}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          </RowGroup>
        </Section>
        <Section title={t('settings.sections.display')}>
          <DisplaySettings />
        </Section>
        <Section title={t('settings.sections.privacy')}>
          <RowGroup>
            <Row
              title={t('safety.blockedAccounts')}
              leading={<IconSquare icon="block" tone="info" />}
              onPress={() => navigation.navigate('BlockedAccounts')}
            />
            <Row
              title={t('settings.exportData')}
              subtitle={t('settings.exportHint')}
              leading={<IconSquare icon="download" tone="info" />}
              trailing={exportAccount.isPending && <Spinner />}
              onPress={() => exportAccount.mutate()}
            />
          </RowGroup>
        </Section>
        <Section title={t('settings.sections.about')}>
          <RowGroup>
            <Row
              title={t('settings.shareApp')}
              leading={<IconSquare icon="share" tone="warning" />}
              onPress={() => shareText(t('settings.shareText', { url: `${apiUrl}/get` }))}
            />
            <Row
              title={t('settings.legal.title')}
              leading={<IconSquare icon="document" tone="warning" />}
              onPress={() => navigation.navigate('LegalNotices')}
            />
          </RowGroup>
        </Section>
        <RowGroup>
          <Row
            title={t('account.signOut')}
            leading={<IconSquare icon="signOut" tone="neutral" />}
            onPress={() => setSignOutScope('here')}
          />
          <Row
            title={t('settings.signOutEverywhere')}
            leading={<IconSquare icon="lock" tone="neutral" />}
            onPress={() => setSignOutScope('everywhere')}
          />
          <Row
            title={t('settings.deletion.title')}
            titleColor="danger"
            leading={<IconSquare icon="delete" tone="danger" />}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollContent>
      <SignOutSheet scope={signOutScope} onClose={() => setSignOutScope(null)} />
    </Screen>
  );
}
