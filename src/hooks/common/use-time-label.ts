import { countDaysUntil } from '@/lib/calendar-date';

import { useDateFormat } from './use-date-format';

/** Returns a formatter that gives today's timestamps as a time, yesterday's as "Yesterday" and others as a date. */
export function useTimeLabel() {
  const { formatAge, formatDate } = useDateFormat();
  return (timestamp: string): string => {
    const ageDays = -countDaysUntil(timestamp, new Date());
    if (ageDays <= 0) return formatDate(timestamp, 'time');
    return ageDays === 1 ? formatAge(timestamp) : formatDate(timestamp);
  };
}
