import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { useAppearance } from '@/providers/appearance-provider';

/** A label and its value, for a RowGroup. `children` is a Badge. */
export function FactRow({ label, value, children }: { label: string; value?: string; children?: ReactNode }) {
  const { isLargeText } = useAppearance();
  return (
    <View className={isLargeText ? 'items-start gap-1 py-3' : 'min-h-11 flex-row items-center gap-3 py-2.5'}>
      <Text variant="detail" color="muted">
        {label}
      </Text>
      <View className={isLargeText ? 'items-start gap-1' : 'flex-1 flex-row flex-wrap items-center justify-end gap-2'}>
        {value ? (
          <Text variant="detail" weight="semibold" selectable className={isLargeText ? '' : 'shrink text-right'}>
            {value}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}
