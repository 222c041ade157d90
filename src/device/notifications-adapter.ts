import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications, NotificationTrigger } from './notifications';

const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR: ExpoNotifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// Android 12 and later deliver these as inexact alarms unless the user allows "Alarms & reminders" for the app.
function toExpoTrigger(trigger: NotificationTrigger): ExpoNotifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY } = ExpoNotifications.SchedulableTriggerInputTypes;
  return trigger.type === 'date'
    ? { type: DATE, date: trigger.date, channelId: CHANNEL_ID }
    : { type: DAILY, hour: trigger.hour, minute: trigger.minute, channelId: CHANNEL_ID };
}

// `granted` is not used: on Android 13 and later it stays true while the app's notifications are disabled.
function isGranted({ status }: ExpoNotifications.NotificationPermissionsStatus): boolean {
  return status === ExpoNotifications.PermissionStatus.GRANTED;
}

export const notificationsAdapter: Notifications = {
  async configure({ channelName }) {
    ExpoNotifications.setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });
    if (Platform.OS === 'android') {
      await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: ExpoNotifications.AndroidImportance.HIGH,
      });
    }
  },

  async getPermission() {
    const permission = await ExpoNotifications.getPermissionsAsync();
    if (isGranted(permission)) {
      return 'granted';
    }
    // Android 13 and later report the status `denied` before the first prompt.
    return permission.canAskAgain && !permission.granted ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    const permission = await ExpoNotifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
    return isGranted(permission) ? 'granted' : 'denied';
  },

  async listScheduledIds() {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  async schedule({ id, title, body, url, trigger }) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { url } },
      trigger: toExpoTrigger(trigger),
    });
  },

  cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),

  subscribeToOpen(listener) {
    function handleResponse(response: ExpoNotifications.NotificationResponse) {
      // The module retains the last response, which a later subscriber would receive again.
      ExpoNotifications.clearLastNotificationResponse();
      const url = response.notification.request.content.data?.url;
      if (typeof url === 'string') {
        listener(url);
      }
    }

    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    return () => {
      subscription.remove();
    };
  },
};
