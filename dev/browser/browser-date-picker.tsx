import { format, isValid, parse } from 'date-fns';

import type { DatePicker, DateTimePickerProps } from '@/device/date-picker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function DateTimePicker({ mode, value, minimumDate, maximumDate, locale, colorScheme, onChange }: DateTimePickerProps) {
  const inputFormat = INPUT_FORMATS[mode];

  return (
    <input
      type={mode}
      aria-label={mode === 'date' ? 'Date' : 'Time'}
      lang={locale}
      defaultValue={format(value, inputFormat)}
      min={minimumDate && format(minimumDate, inputFormat)}
      max={maximumDate && format(maximumDate, inputFormat)}
      onChange={({ target }) => {
        const date = parse(target.value, inputFormat, value);
        // Like the native pickers, this emits no value outside `minimumDate` and `maximumDate`.
        if (isValid(date) && target.validity.valid) {
          onChange(date);
        }
      }}
      style={{
        colorScheme,
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 56,
        padding: '0 16px',
        border: '1px solid #7F8B84',
        borderRadius: 16,
        background: 'transparent',
        color: 'CanvasText',
        font: '18px Inter_400Regular, system-ui, sans-serif',
      }}
    />
  );
}

export const browserDatePicker: DatePicker = { presentation: 'inline', DateTimePicker };
