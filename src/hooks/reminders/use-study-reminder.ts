import { useTranslation } from 'react-i18next';

import { useAccountStore } from '@/hooks/common/use-account-store';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { parseTimeOfDay } from '@/lib/time-of-day';
import { REMINDERS, type RemindersState } from '@/stores/reminders';

import { useNotificationPermission } from './use-notification-permission';

export function useStudyReminder() {
  const [{ studyReminder }, setState] = useAccountStore(REMINDERS);
  const { requestPermission } = useNotificationPermission();

  function updateStudyReminder(changes: Partial<RemindersState['studyReminder']>) {
    setState((state) => ({ studyReminder: { ...state.studyReminder, ...changes } }));
    if (changes.isEnabled) void requestPermission();
  }

  return { studyReminder, updateStudyReminder };
}

/** Returns "Daily at 7:00 PM" or "Off". */
export function useStudyReminderLabel(): string {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const [{ studyReminder }] = useAccountStore(REMINDERS);
  return studyReminder.isEnabled
    ? t('reminders.study.dailyAt', { time: formatDate(parseTimeOfDay(studyReminder.time), 'time') })
    : t('reminders.study.off');
}
