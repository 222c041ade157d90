import type { LocalNotification, Notifications } from '@/device/notifications';

import { readList, readPermission, requestPermission, writeList } from './browser-storage';

const NOTIFICATIONS_KEY = 'dev.notifications';

/** Dispatch `new CustomEvent('dev.notificationOpen', { detail: url })` on `window` to simulate a tap. */
const OPEN_EVENT = 'dev.notificationOpen';

/** Store a URL under this key to simulate a launch from a notification. */
const LAUNCH_URL_KEY = 'dev.launchNotificationUrl';

function listNotifications() {
  return readList<Pick<LocalNotification, 'id'>>(NOTIFICATIONS_KEY);
}

function listNotificationsExcept(id: string) {
  return listNotifications().filter((notification) => notification.id !== id);
}

/** Stores notifications without displaying them. */
export const browserNotifications: Notifications = {
  configure: () => Promise.resolve(),
  getPermission: () => Promise.resolve(readPermission('dev.notificationPermission')),
  requestPermission: () => Promise.resolve(requestPermission('dev.notificationPermission')),
  listScheduledIds: () => Promise.resolve(listNotifications().map(({ id }) => id)),
  schedule(notification) {
    writeList(NOTIFICATIONS_KEY, [...listNotificationsExcept(notification.id), notification]);
    return Promise.resolve();
  },
  cancel(id) {
    writeList(NOTIFICATIONS_KEY, listNotificationsExcept(id));
    return Promise.resolve();
  },
  subscribeToOpen(listener) {
    function handleOpen(event: Event) {
      if (event instanceof CustomEvent && typeof event.detail === 'string') {
        listener(event.detail);
      }
    }
    window.addEventListener(OPEN_EVENT, handleOpen);
    const launchUrl = localStorage.getItem(LAUNCH_URL_KEY);
    localStorage.removeItem(LAUNCH_URL_KEY);
    if (launchUrl) listener(launchUrl);
    return () => {
      window.removeEventListener(OPEN_EVENT, handleOpen);
    };
  },
};
