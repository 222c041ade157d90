import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Parses a timestamp, or a YYYY-MM-DD date as local midnight. `new Date` would read that date as UTC. */
export function parseDate(value: string): Date {
  return parseISO(value);
}

/** Returns the local calendar date of `date` as YYYY-MM-DD. */
export function formatCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns the calendar days from `now` to the date or timestamp `value`; negative for the past. */
export function countDaysUntil(value: string, now: Date): number {
  return differenceInCalendarDays(parseDate(value), now);
}
