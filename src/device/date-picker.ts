import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** BCP 47 tag. The Android dialog follows the system locale and color scheme instead. */
  locale: string;
  colorScheme: 'light' | 'dark';
  /** `inline`: called on every change. `dialog`: called once, when the user confirms. */
  onChange: (date: Date) => void;
  /** `dialog` only: called when the dialog closes, after `onChange` if the user confirmed. */
  onDismiss?: () => void;
}

export interface DatePicker {
  /** An `inline` picker needs a container and a confirm button; a `dialog` picker opens when it mounts. */
  presentation: 'inline' | 'dialog';
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
