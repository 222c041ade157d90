import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useAppearance } from '@/providers/appearance-provider';

import { Card } from './card';
import { Text } from './text';

const RING_SIZE = 76;
const STROKE_WIDTH = 9;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

function ProgressRing({ fraction }: { fraction: number | null }) {
  const { colors } = useAppearance();
  const circle = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View className="items-center justify-center" style={{ width: RING_SIZE, height: RING_SIZE }}>
      <View aria-hidden className="absolute -rotate-90">
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circle} stroke={colors['inverse-raised']} />
          {fraction ? (
            <Circle
              {...circle}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
            />
          ) : null}
        </Svg>
      </View>
      <Text variant="label" weight="extrabold" color="on-inverse" maxScale={1.1}>
        {fraction === null ? '–' : `${String(Math.round(fraction * 100))}%`}
      </Text>
    </View>
  );
}

interface ProgressCardProps {
  /** From 0 to 1, or null when there is nothing to measure yet. */
  fraction: number | null;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** The dark green card with a ring that leads a screen. */
export function ProgressCard({ fraction, title, message, children }: ProgressCardProps) {
  const { isLargeText } = useAppearance();
  return (
    <Card variant="inverse" className="gap-4">
      <View className={isLargeText ? 'gap-3' : 'flex-row items-center gap-4'}>
        <ProgressRing fraction={fraction} />
        <View className="shrink gap-0.5">
          <Text variant="heading" color="on-inverse" role="heading">
            {title}
          </Text>
          <Text variant="detail" color="on-inverse-muted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
