import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { formatCalendarDate } from '@/lib/calendar-date';
import { getDueTime, type Reminder } from '@/lib/reminders';

export const MAX_NOTE_LENGTH = 200;
const DEFAULT_TIME = '09:00';

/** Starts from `reminder` when editing, and from `prefill` otherwise. A prefilled date in the past is left out. */
export function useReminderForm(reminder: Reminder | undefined, prefill: { note?: string; date?: string }) {
  const { t } = useTranslation();
  const schema = z
    .object({
      date: z.string().min(1, t('reminders.dateRequired')),
      time: z.string(),
      note: z.string().trim().max(MAX_NOTE_LENGTH),
      isConfirmed: z.boolean().refine((isConfirmed) => isConfirmed, t('reminders.confirmRequired')),
    })
    .refine((values) => values.date === '' || getDueTime(values) > new Date(), {
      path: ['time'],
      error: t('reminders.pastTime'),
    });
  const { date = '', note = '' } = prefill;
  return useSchemaForm(schema, {
    date: reminder?.date ?? (date >= formatCalendarDate(new Date()) ? date : ''),
    time: reminder?.time ?? DEFAULT_TIME,
    note: reminder?.note ?? note.slice(0, MAX_NOTE_LENGTH),
    isConfirmed: reminder !== undefined,
  });
}
