import { useTranslation } from 'react-i18next';

import { useAccountStore } from '@/hooks/common/use-account-store';
import type { Reminder } from '@/lib/reminders';
import { REMINDERS } from '@/stores/reminders';
import { showToast } from '@/stores/toast';

import { useNotificationPermission } from './use-notification-permission';

export function useReminders() {
  const { t } = useTranslation();
  const [{ reminders }, setState] = useAccountStore(REMINDERS);
  const { requestPermission } = useNotificationPermission();

  /** Stores the reminder whatever the permission, then says whether it will alert. */
  async function saveReminder(reminder: Reminder) {
    setState((state) => ({ reminders: [...state.reminders.filter(({ id }) => id !== reminder.id), reminder] }));
    if ((await requestPermission()) === 'granted') showToast(t('reminders.saved'));
    else showToast(t('reminders.savedWithoutAlert'), 'danger');
  }

  function deleteReminder(reminderId: string) {
    setState((state) => ({ reminders: state.reminders.filter(({ id }) => id !== reminderId) }));
    showToast(t('reminders.deleted'));
  }

  return { reminders, saveReminder, deleteReminder };
}
