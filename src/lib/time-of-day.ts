import { lightFormat } from 'date-fns/lightFormat';

import { parseDate } from './calendar-date';

/** Returns `time` (HH:mm) on a fixed day without a daylight-saving change, for a picker or a formatter. */
export function parseTimeOfDay(time: string): Date {
  return parseDate(`2001-01-01T${time}`);
}

/** Returns the local time of `date` as HH:mm. */
export function formatTimeOfDay(date: Date): string {
  return lightFormat(date, 'HH:mm');
}
