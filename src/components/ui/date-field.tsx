import { useDateFormat } from '@/hooks/common/use-date-format';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { formatCalendarDate, parseDate } from '@/lib/calendar-date';

import { DatePickerSheet } from './date-picker-sheet';
import type { FieldProps } from './field';
import { PickerField } from './picker-field';

/** Every date is YYYY-MM-DD. */
interface DateFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (date: string) => void;
  minimumDate?: string;
  maximumDate?: string;
}

export function DateField({ value, onChange, minimumDate, maximumDate, ...fieldProps }: DateFieldProps) {
  const { formatDate } = useDateFormat();
  const picker = useDisclosure();
  const initialDate = value ?? minimumDate;
  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={value ? formatDate(value, 'long') : undefined}
        icon="calendar"
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePickerSheet
          mode="date"
          title={fieldProps.label}
          value={initialDate ? parseDate(initialDate) : new Date()}
          minimumDate={minimumDate ? parseDate(minimumDate) : undefined}
          maximumDate={maximumDate ? parseDate(maximumDate) : undefined}
          onChange={(date) => {
            onChange(formatCalendarDate(date));
          }}
          onClose={picker.close}
        />
      )}
    </>
  );
}
