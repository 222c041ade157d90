import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from './date-picker';
import { datePickerAdapter } from './date-picker-adapter';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { DateTimePicker, presentation } = datePickerAdapter;
const dates = { value: new Date(2027, 2, 1), minimumDate: new Date(2027, 0, 1), maximumDate: new Date(2028, 0, 1) };
const selectedDate = new Date(2027, 2, 15);
const changeEvent = { nativeEvent: { timestamp: selectedDate.getTime(), utcOffset: 0 } };

function buildProps(): DateTimePickerProps {
  return { ...dates, mode: 'date', locale: 'es-US', colorScheme: 'dark', onChange: jest.fn(), onDismiss: jest.fn() };
}

if (Platform.OS === 'ios') {
  const getNativeProps = () => jest.mocked(NativeDateTimePicker).mock.lastCall?.[0];

  it('renders an inline calendar with the limits, locale and color scheme', () => {
    render(<DateTimePicker {...buildProps()} />);

    expect(presentation).toBe('inline');
    expect(getNativeProps()).toMatchObject({
      ...dates,
      mode: 'date',
      display: 'inline',
      locale: 'es-US',
      themeVariant: 'dark',
    });
  });

  it('renders a spinner for a time', () => {
    render(<DateTimePicker {...buildProps()} mode="time" />);

    expect(getNativeProps()).toMatchObject({ mode: 'time', display: 'spinner' });
  });

  it('passes the selected date to onChange', () => {
    const props = buildProps();
    render(<DateTimePicker {...props} />);

    getNativeProps()?.onValueChange?.(changeEvent, selectedDate);

    expect(props.onChange).toHaveBeenCalledWith(selectedDate);
  });
} else {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

  it('opens the dialog on mount with the limits', () => {
    render(<DateTimePicker {...buildProps()} />);

    expect(presentation).toBe('dialog');
    expect(getDialogOptions()).toMatchObject({ ...dates, mode: 'date' });
  });

  it('does not reopen the dialog on a re-render', () => {
    render(<DateTimePicker {...buildProps()} />);

    screen.rerender(<DateTimePicker {...buildProps()} value={selectedDate} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('calls onChange and onDismiss on confirmation', () => {
    const props = buildProps();
    render(<DateTimePicker {...props} />);

    getDialogOptions()?.onValueChange?.(changeEvent, selectedDate);

    expect(props.onChange).toHaveBeenCalledWith(selectedDate);
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('calls only onDismiss on cancellation', () => {
    const props = buildProps();
    render(<DateTimePicker {...props} />);

    getDialogOptions()?.onDismiss?.();

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    render(<DateTimePicker {...buildProps()} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
