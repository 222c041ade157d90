import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinClassNames } from '@/lib/class-names';
import { useAppearance } from '@/providers/appearance-provider';
import { useDevice } from '@/providers/environment-context';

import { SelectionMark } from './selection-mark';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChoiceRowProps {
  role: 'checkbox' | 'radio';
  label: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  /** `card` stands alone on the page; `plain` sits in a sheet or a RowGroup. */
  variant?: 'plain' | 'card';
}

export function ChoiceRow({
  role,
  label,
  description,
  leading,
  isSelected,
  onPress,
  variant = 'plain',
}: ChoiceRowProps) {
  const { haptics } = useDevice();
  const { isLargeText } = useAppearance();
  const cardClassName = joinClassNames(
    'rounded-card border-2 bg-surface px-3.5',
    isSelected ? 'border-brand' : 'border-surface',
  );
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      className={joinClassNames('min-h-[52px] flex-row items-center gap-3 py-3', variant === 'card' && cardClassName)}
    >
      {!isLargeText && leading}
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      <SelectionMark shape={role} isSelected={isSelected} />
    </Touchable>
  );
}
