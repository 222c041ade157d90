import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccountStore } from '@/hooks/common/use-account-store';
import { useDevice } from '@/providers/environment-context';
import { useLanguage } from '@/providers/language-provider';
import { useSession } from '@/providers/session-provider';
import { reconcileNotifications } from '@/stores/reconcile-notifications';
import { REMINDERS } from '@/stores/reminders';

import { useNotificationPermission } from './use-notification-permission';

/** Schedules the account's reminders on launch and foreground, and when they, the language or the permission change. */
export function useNotificationSync(): void {
  const device = useDevice();
  const language = useLanguage();
  const [state] = useAccountStore(REMINDERS);
  const { permission } = useNotificationPermission();

  useEffect(() => {
    void reconcileNotifications(device, state);
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void reconcileNotifications(device, state);
    });
  }, [device, state, language, permission]);
}

/**
 * Cancels every notification while nobody is signed in. The cleanup of `useNotificationSync` cannot do this: it also
 * runs when Android destroys the activity of a signed-in user.
 */
export function useGuestNotificationCleanup(): void {
  const device = useDevice();
  const isGuest = useSession().account === null;

  useEffect(() => {
    if (isGuest) void reconcileNotifications(device, REMINDERS.initialState);
  }, [device, isGuest]);
}
