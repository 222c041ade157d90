import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/date-field';
import { formatCalendarDate } from '@/lib/calendar-date';

interface DueDateFieldProps {
  value: string;
  onChange: (date: string) => void;
  error?: string;
}

export function DueDateField(props: DueDateFieldProps) {
  const { t } = useTranslation();
  return <DateField {...props} label={t('training.dueDate')} minimumDate={formatCalendarDate(new Date())} />;
}
