import { View } from 'react-native';

import { joinClassNames } from '@/lib/class-names';
import { useAppearance } from '@/providers/appearance-provider';
import { useDevice } from '@/providers/environment-context';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { haptics } = useDevice();
  const { isLargeText } = useAppearance();
  return (
    <View role="tablist" className={joinClassNames('rounded-control bg-track p-[3px]', !isLargeText && 'flex-row')}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              haptics.playSelection();
              onChange(option.value);
            }}
            className={joinClassNames(
              'min-h-11 shrink grow items-center justify-center rounded-[13px] px-2 py-1',
              isSelected && 'bg-thumb',
            )}
          >
            <Text variant="detail" weight="semibold" color={isSelected ? 'text' : 'neutral'} className="text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
