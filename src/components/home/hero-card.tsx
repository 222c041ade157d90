import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { HeroHouse } from '@/components/artwork/hero-house';
import { useAppearance } from '@/providers/appearance-provider';

/** The lime card with the house. Text inside it uses the `on-accent` color. */
export function HeroCard({ children }: { children: ReactNode }) {
  const { colors, isLargeText } = useAppearance();
  const { width } = useWindowDimensions();
  const houseWidth = isLargeText ? 0 : Math.min(170, width * 0.42);
  return (
    <LinearGradient
      colors={[colors['accent-light'], colors.accent]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: 24, overflow: 'hidden' }}
    >
      {!isLargeText && (
        <View className="absolute -bottom-1 -end-1">
          <HeroHouse width={houseWidth} />
        </View>
      )}
      <View
        className="min-h-[166px] justify-between gap-3 pb-4 ps-[18px] pt-3"
        style={{ paddingEnd: Math.max(18, houseWidth - 20) }}
      >
        {children}
      </View>
    </LinearGradient>
  );
}
