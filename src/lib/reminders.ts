import { parseDate } from './calendar-date';

/** Only a reminder whose date the user has confirmed is stored. */
export interface Reminder {
  /** Also the id of its local notification. */
  id: string;
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm, in whichever time zone the phone is. */
  time: string;
  note: string;
  /** The workspace to select, and the deep-link path to open, when the notification is tapped. */
  workspaceId?: string;
  path?: string;
}

export function getDueTime({ date, time }: Pick<Reminder, 'date' | 'time'>): Date {
  return parseDate(`${date}T${time}`);
}

/** Returns the upcoming reminders, nearest first, and the past ones, latest first. */
export function partitionReminders(reminders: Reminder[], now: Date): { upcoming: Reminder[]; past: Reminder[] } {
  const sorted = [...reminders].sort((left, right) => getDueTime(left).getTime() - getDueTime(right).getTime());
  return {
    upcoming: sorted.filter((reminder) => getDueTime(reminder) > now),
    past: sorted.filter((reminder) => getDueTime(reminder) <= now).reverse(),
  };
}

export function buildReminderUrl({ id }: Reminder): string {
  return `sabal://reminders?id=${id}`;
}
