import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SwitchRow } from '@/components/ui/switch-row';
import { useProfile } from '@/hooks/account/use-profile';
import { useUpdateProfile } from '@/hooks/account/use-update-profile';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
          <Row
            title={t('settings.studyReminder')}
            leading={<IconSquare icon="study" tone="violet" />}
            onPress={() => navigation.navigate('StudyReminder')}
          />
          <Row
            title={t('settings.reminders')}
            leading={<IconSquare icon="alarm" tone="danger" />}
            onPress={() => navigation.navigate('Reminders')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
