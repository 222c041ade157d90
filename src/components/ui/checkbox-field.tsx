import { View } from 'react-native';

import { useDevice } from '@/providers/environment-context';

import { FieldErrorText } from './field';
import { SelectionMark } from './selection-mark';
import { Text } from './text';
import { Touchable } from './touchable';

interface CheckboxFieldProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
}

export function CheckboxField({ label, value, onChange, error }: CheckboxFieldProps) {
  const { haptics } = useDevice();
  return (
    <View className="gap-1">
      <Touchable
        role="checkbox"
        aria-checked={value}
        onPress={() => {
          haptics.playSelection();
          onChange(!value);
        }}
        className="min-h-11 flex-row items-center gap-3"
      >
        <SelectionMark shape="checkbox" isSelected={value} />
        <Text className="flex-1">{label}</Text>
      </Touchable>
      {error ? <FieldErrorText message={error} /> : null}
    </View>
  );
}
