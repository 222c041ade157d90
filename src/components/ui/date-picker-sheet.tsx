import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from '@/device/date-picker';
import { useAppearance } from '@/providers/appearance-provider';
import { useDevice } from '@/providers/environment-context';

import { Button } from './button';
import { Sheet } from './sheet';

interface DatePickerSheetProps extends Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange'
> {
  title: string;
  onClose: () => void;
}

/** Opens the system's date or time picker when it mounts. `onChange` is called only when the user confirms. */
export function DatePickerSheet({ title, onClose, onChange, ...pickerProps }: DatePickerSheetProps) {
  const { t, i18n } = useTranslation();
  const { colorScheme } = useAppearance();
  const { presentation, DateTimePicker } = useDevice().datePicker;
  const [draftValue, setDraftValue] = useState(pickerProps.value);
  const commonProps = { ...pickerProps, value: draftValue, locale: `${i18n.language}-US`, colorScheme };

  function confirmValue() {
    onChange(draftValue);
    onClose();
  }

  if (presentation === 'dialog') return <DateTimePicker {...commonProps} onChange={onChange} onDismiss={onClose} />;
  return (
    <Sheet isOpen isDraggable={false} title={title} onClose={onClose}>
      <DateTimePicker {...commonProps} onChange={setDraftValue} />
      <Button label={t('common.done')} onPress={confirmValue} />
    </Sheet>
  );
}
