import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePicker, DateTimePickerProps } from './date-picker';

function InlinePicker({ mode, value, minimumDate, maximumDate, locale, colorScheme, onChange }: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={locale}
      themeVariant={colorScheme}
      style={styles.inlinePicker}
      onValueChange={(_event, date) => {
        onChange(date);
      }}
    />
  );
}

// The library's Android component resets the selection whenever a callback prop changes identity, so the dialog
// is opened through the imperative API, once per mount.
function DialogPicker({ mode, value, minimumDate, maximumDate, onChange, onDismiss }: DateTimePickerProps) {
  const handleDismiss = useEffectEvent(() => onDismiss?.());
  const handleConfirm = useEffectEvent((date: Date) => {
    onChange(date);
    onDismiss?.();
  });
  const getDateOptions = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      ...getDateOptions(),
      onValueChange: (_event, date) => {
        handleConfirm(date);
      },
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });

export const datePickerAdapter: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', DateTimePicker: DialogPicker }
    : { presentation: 'inline', DateTimePicker: InlinePicker };
