import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useAccountStore } from '@/hooks/common/use-account-store';
import { useNotificationPermission } from '@/hooks/reminders/use-notification-permission';
import { useDevice } from '@/providers/environment-context';
import { REMINDERS } from '@/stores/reminders';

/** Says that reminders will not alert. While the system's prompt can be shown, it waits for a first reminder. */
export function NotificationPermissionBanner() {
  const { t } = useTranslation();
  const { linking, crashReporter } = useDevice();
  const { permission, requestPermission } = useNotificationPermission();
  const [{ reminders, studyReminder }] = useAccountStore(REMINDERS);
  const canPrompt = permission === 'undetermined' && (reminders.length > 0 || studyReminder.isEnabled);
  if (permission !== 'denied' && !canPrompt) return null;

  const action = canPrompt
    ? { label: t('reminders.allowNotifications'), onPress: () => void requestPermission() }
    : {
        label: t('common.openSettings'),
        onPress: () => void linking.openSettings().catch(crashReporter.recordError),
      };
  return <Banner tone="warning" icon="bell" message={t('reminders.permissionDenied')} action={action} />;
}
