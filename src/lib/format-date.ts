import { parseDate } from './calendar-date';

const DATE_STYLES = {
  /** Jan 7 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 7, 2027 */
  medium: { month: 'short', day: 'numeric', year: 'numeric' },
  /** January 7, 2027 */
  long: { month: 'long', day: 'numeric', year: 'numeric' },
  /** Thursday, January 7 */
  weekday: { weekday: 'long', month: 'long', day: 'numeric' },
  /** 9:00 AM */
  time: { hour: 'numeric', minute: '2-digit' },
  /** Jan 7, 9:00 AM */
  dateTime: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  /** Jan 7, 2027, 9:00 AM */
  dateTimeWithYear: { month: 'short', day: 'numeric', year: 'numeric', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const OTHER_YEAR_STYLES: Partial<Record<DateStyle, DateStyle>> = { short: 'medium', dateTime: 'dateTimeWithYear' };

// Constructing a formatter takes milliseconds on a phone, which a list would pay for each row.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats a Date, a timestamp or a YYYY-MM-DD date. `short` and `dateTime` add a year that is not that of `now`. */
export function formatDate(value: Date | string, style: DateStyle, language: string, now: Date): string {
  const date = typeof value === 'string' ? parseDate(value) : value;
  const effectiveStyle = date.getFullYear() === now.getFullYear() ? style : (OTHER_YEAR_STYLES[style] ?? style);
  // A formatter keeps the time zone in which it was created.
  const key = [language, effectiveStyle, now.getTimezoneOffset()].join();
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(`${language}-US`, DATE_STYLES[effectiveStyle]);
  formatters.set(key, formatter);
  return formatter.format(date);
}
