import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { joinClassNames } from '@/lib/class-names';
import { useAppearance } from '@/providers/appearance-provider';

import { Card } from './card';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** A grey shape. `className` gives its size. */
export function SkeletonBlock({ className }: { className: string }) {
  return <View className={joinClassNames('rounded-xl bg-divider', className)} />;
}

/** Pulses the shapes inside it, and reads as "Loading". */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { isMotionReduced } = useAppearance();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={[{ gap: 12 }, !isMotionReduced && PULSE]}>{children}</Animated.View>
    </View>
  );
}

/** Cards with an icon, a title and `lineCount` lines of text. */
export function CardsSkeleton({ cardCount = 4, lineCount = 1 }: { cardCount?: number; lineCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex} className="gap-3">
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-4 w-3/5" />
              <SkeletonBlock className="h-3 w-2/5" />
            </View>
          </View>
          {Array.from({ length: lineCount }, (_line, lineIndex) => (
            <SkeletonBlock key={lineIndex} className={lineIndex === lineCount - 1 ? 'h-4 w-2/3' : 'h-4'} />
          ))}
        </Card>
      ))}
    </Skeleton>
  );
}
