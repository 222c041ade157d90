import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NotificationPermissionBanner } from '@/components/reminders/notification-permission-banner';
import { RowGroup } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SwitchRow } from '@/components/ui/switch-row';
import { useProfile } from '@/hooks/account/use-profile';
import { useUpdateProfile } from '@/hooks/account/use-update-profile';
import { useStudyReminderLabel } from '@/hooks/reminders/use-study-reminder';

function ReminderSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const studyReminderLabel = useStudyReminderLabel();
  return (
    <>
      <NotificationPermissionBanner />
      <RowGroup>
        {' '}
        <Row
          title={t('reminders.study.title')}
          subtitle={studyReminderLabel}
          leading={<IconSquare icon="study" tone="violet" />}
          onPress={() => navigation.navigate('StudyReminder')}
        />
        <Row
          title={t('reminders.title')}
          leading={<IconSquare icon="alarm" tone="danger" />}
          onPress={() => navigation.navigate('Reminders')}
        />
      </RowGroup>
    </>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const pendingValue = updateProfile.isPending ? updateProfile.variables.body.isMessageEmailEnabled : undefined;

  return (
    <Screen title={t('settings.notifications')}>
      <ScrollContent>
        <RowGroup>
          <SwitchRow
            title={t('settings.messageEmail')}
            subtitle={t('settings.messageEmailHint')}
            leading={<IconSquare icon="mail" tone="info" />}
            value={pendingValue ?? profile.isMessageEmailEnabled}
            onChange={(isMessageEmailEnabled) => updateProfile.mutate({ body: { isMessageEmailEnabled } })}
          />
        </RowGroup>
        {!profile.isTrainingOnly && <ReminderSettings />}
      </ScrollContent>
    </Screen>
  );
}
