import { useDateFormat } from '@/hooks/common/use-date-format';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { formatTimeOfDay, parseTimeOfDay } from '@/lib/time-of-day';

import { DatePickerSheet } from './date-picker-sheet';
import type { FieldProps } from './field';
import { PickerField } from './picker-field';

/** Every time is HH:mm. */
interface TimeFieldProps extends FieldProps {
  value: string;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const { formatDate } = useDateFormat();
  const picker = useDisclosure();
  const timeOfDay = parseTimeOfDay(value);
  return (
    <>
      <PickerField {...fieldProps} valueLabel={formatDate(timeOfDay, 'time')} icon="clock" onPress={picker.open} />
      {picker.isOpen && (
        <DatePickerSheet
          mode="time"
          title={fieldProps.label}
          value={timeOfDay}
          onChange={(date) => onChange(formatTimeOfDay(date))}
          onClose={picker.close}
        />
      )}
    </>
  );
}
