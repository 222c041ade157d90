import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { GUTTER } from '@/constants/theme';
import { joinClassNames } from '@/lib/class-names';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface FilterChipProps {
  label: string;
  /** The chosen value in words. It replaces `label` and turns the chip lime. */
  valueLabel?: string;
  onPress: () => void;
  onClear: () => void;
}

export function FilterChip({ label, valueLabel, onPress, onClear }: FilterChipProps) {
  const { t } = useTranslation();
  return (
    <View className={joinClassNames('flex-row items-center rounded-full', valueLabel ? 'bg-accent' : 'bg-surface')}>
      <Touchable
        aria-label={valueLabel ? `${label}: ${valueLabel}` : label}
        onPress={onPress}
        className={joinClassNames('min-h-11 min-w-11 flex-row items-center gap-1 ps-4', !valueLabel && 'pe-3')}
      >
        <Text variant="detail" weight="semibold" color={valueLabel ? 'on-accent' : 'text'}>
          {valueLabel ?? label}
        </Text>
        {!valueLabel && <Icon name="chevronDown" size={18} />}
      </Touchable>
      {valueLabel ? (
        <Touchable
          aria-label={t('common.clearFilter', { label })}
          onPress={onClear}
          className="-ms-1.5 h-11 w-11 items-center justify-center"
        >
          <Icon name="close" size={18} color="on-accent" />
        </Touchable>
      ) : null}
    </View>
  );
}

/** Scrolls sideways to the edges of the screen. */
export function FilterChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -GUTTER, flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, gap: 8 }}
    >
      {children}
    </ScrollView>
  );
}
