import type { Reminder } from '@/lib/reminders';

import type { AccountStoreDefinition } from './account-stores';

export interface RemindersState {
  reminders: Reminder[];
  /** `time` is HH:mm, and is kept while the reminder is off. */
  studyReminder: { isEnabled: boolean; time: string };
}

export const REMINDERS: AccountStoreDefinition<RemindersState> = {
  name: 'reminders',
  retention: 'account',
  initialState: { reminders: [], studyReminder: { isEnabled: false, time: '19:00' } },
};
