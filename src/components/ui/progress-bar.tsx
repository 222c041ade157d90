import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useAppearance } from '@/providers/appearance-provider';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'brand' }: ProgressBarProps) {
  const { colors } = useAppearance();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 flex-row overflow-hidden rounded-full bg-divider"
    >
      <View className="rounded-full" style={{ flex: fraction, backgroundColor: colors[color] }} />
      <View style={{ flex: 1 - fraction }} />
    </View>
  );
}
