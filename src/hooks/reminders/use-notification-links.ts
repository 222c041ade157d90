import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useProfile } from '@/hooks/account/use-profile';
import { useAccountStore } from '@/hooks/common/use-account-store';
import { buildReminderUrl } from '@/lib/reminders';
import { useDevice } from '@/providers/environment-context';
import { REMINDERS } from '@/stores/reminders';

import { useOpenReminderItem } from './use-open-reminder-item';

/** Opens the screen of a tapped notification, including the one that launched the app. */
export function useNotificationLinks(): void {
  const { notifications } = useDevice();
  const [{ reminders }] = useAccountStore(REMINDERS);
  const openReminderItem = useOpenReminderItem();
  const navigation = useNavigation();
  const { isTrainingOnly } = useProfile();

  const handleOpen = useEffectEvent((url: string) => {
    // A reminder can predate this layout, which has no link to its item.
    if (isTrainingOnly) {
      navigation.navigate('Root', undefined, { pop: true });
      return;
    }
    const reminder = reminders.find((candidate) => buildReminderUrl(candidate) === url);
    openReminderItem(reminder ?? { path: url.replace(/^\w+:\/\//, '') });
  });

  useEffect(() => notifications.subscribeToOpen((url) => handleOpen(url)), [notifications]);
}
