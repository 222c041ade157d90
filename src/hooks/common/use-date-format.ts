import { useTranslation } from 'react-i18next';

import { countDaysUntil } from '@/lib/calendar-date';
import { formatDate, type DateStyle } from '@/lib/format-date';

const MAX_RELATIVE_DAYS = 30;

export function useDateFormat() {
  const { t, i18n } = useTranslation();

  function formatLocalDate(value: Date | string, style: DateStyle = 'short'): string {
    return formatDate(value, style, i18n.language, new Date());
  }

  /** Returns "Today", "Yesterday", "5 days ago", or the date when `value` is over 30 days old. */
  function formatAge(value: string): string {
    const ageDays = -countDaysUntil(value, new Date());
    if (ageDays <= 0) return t('common.today');
    if (ageDays === 1) return t('common.yesterday');
    return ageDays <= MAX_RELATIVE_DAYS ? t('common.daysAgo', { count: ageDays }) : formatLocalDate(value);
  }

  return { formatDate: formatLocalDate, formatAge };
}
