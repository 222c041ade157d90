import { utc } from '@date-fns/utc';
import { add, differenceInCalendarDays, formatISO, parseISO, type Duration } from 'date-fns';

export const FLORIDA_TIME_ZONE = 'America/New_York';

// The en-CA locale writes dates as YYYY-MM-DD.
const floridaDateFormat = new Intl.DateTimeFormat('en-CA', { timeZone: FLORIDA_TIME_ZONE });
const inUtc = { in: utc };

/** Returns the calendar date of `instant` in America/New_York as YYYY-MM-DD. */
export function formatFloridaDate(instant: Date): string {
  return floridaDateFormat.format(instant);
}

/** Adds `duration`, which may be negative, to a YYYY-MM-DD date. The process time zone has no effect. */
export function addToDate(date: string, duration: Duration): string {
  return formatISO(add(parseISO(date, inUtc), duration, inUtc), { representation: 'date' });
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate, inUtc), parseISO(startDate, inUtc), inUtc);
}
