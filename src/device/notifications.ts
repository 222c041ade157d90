import type { PermissionStatus } from './permission-status';

export type NotificationTrigger = { type: 'date'; date: Date } | { type: 'daily'; hour: number; minute: number };

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Deep link passed to the `subscribeToOpen` listener when the user taps the notification. */
  url: string;
  trigger: NotificationTrigger;
}

export interface Notifications {
  /**
   * Enables foreground presentation and creates or renames the Android channel. Call it at launch, before
   * `requestPermission` and `schedule`, and again when the language changes.
   */
  configure: (options: { channelName: string }) => Promise<void>;
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  listScheduledIds: () => Promise<string[]>;
  /** Replaces any pending notification with the same `id`. */
  schedule: (notification: LocalNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Also delivers, once, the notification that launched the app. Returns the unsubscribe function. */
  subscribeToOpen: (listener: (url: string) => void) => () => void;
}
