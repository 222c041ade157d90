import type { Device } from '@/device/device';
import type { LocalNotification } from '@/device/notifications';
import { buildReminderUrl, getDueTime, partitionReminders, type Reminder } from '@/lib/reminders';
import { parseTimeOfDay } from '@/lib/time-of-day';
import { i18n } from '@/locales/i18n';

import type { RemindersState } from './reminders';

/** iOS keeps 64 pending notifications, and one is reserved for the study reminder. */
const MAX_DATED_NOTIFICATION_COUNT = 63;

// Runs are serialized across accounts, so a slow run cannot schedule after the run that clears the list.
let lastRun: Promise<void> = Promise.resolve();

function buildDatedNotification(reminder: Reminder): LocalNotification {
  return {
    id: reminder.id,
    title: i18n.t('reminders.reminder'),
    body: reminder.note || i18n.t('reminders.defaultBody'),
    url: buildReminderUrl(reminder),
    trigger: { type: 'date', date: getDueTime(reminder) },
  };
}

function buildStudyNotification(time: string): LocalNotification {
  const timeOfDay = parseTimeOfDay(time);
  return {
    id: 'study-reminder',
    title: i18n.t('reminders.study.notificationTitle'),
    body: i18n.t('reminders.study.notificationBody'),
    url: 'sabal://study',
    trigger: { type: 'daily', hour: timeOfDay.getHours(), minute: timeOfDay.getMinutes() },
  };
}

async function applyState({ notifications, crashReporter }: Device, { reminders, studyReminder }: RemindersState) {
  await notifications.configure({ channelName: i18n.t('reminders.title') });
  const { upcoming, past } = partitionReminders(reminders, new Date());
  const expectedNotifications = [
    ...(studyReminder.isEnabled ? [buildStudyNotification(studyReminder.time)] : []),
    ...upcoming.slice(0, MAX_DATED_NOTIFICATION_COUNT).map(buildDatedNotification),
  ];
  // Android can deliver an alarm late, so a past reminder that is still pending is not cancelled.
  const retainedIds = new Set([...expectedNotifications, ...past].map(({ id }) => id));
  for (const id of await notifications.listScheduledIds()) {
    if (!retainedIds.has(id)) await notifications.cancel(id).catch(crashReporter.recordError);
  }
  if ((await notifications.getPermission()) !== 'granted') return;
  // Pending ones are replaced too, because the text, the language or the phone's time zone may have changed.
  for (const notification of expectedNotifications) {
    await notifications.schedule(notification).catch(crashReporter.recordError);
  }
}

/** Makes the system's pending notifications match `state`. Never rejects. */
export function reconcileNotifications(device: Device, state: RemindersState): Promise<void> {
  lastRun = lastRun.then(() => applyState(device, state)).catch(device.crashReporter.recordError);
  return lastRun;
}
