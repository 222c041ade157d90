import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_SHADOW } from '@/constants/theme';
import { joinClassNames } from '@/lib/class-names';

import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must not hold other controls. */
  onPress?: () => void;
  variant?: 'surface' | 'inverse';
  className?: string;
}

export function Card({ children, onPress, variant = 'surface', className }: CardProps) {
  const cardClassName = joinClassNames(
    'p-4',
    variant === 'inverse' ? 'rounded-hero bg-inverse' : 'rounded-card bg-surface',
    className,
  );
  return onPress ? (
    <Touchable onPress={onPress} className={cardClassName} style={CARD_SHADOW}>
      {children}
    </Touchable>
  ) : (
    <View className={cardClassName} style={CARD_SHADOW}>
      {children}
    </View>
  );
}

export function Divider() {
  return <View className="h-px bg-divider" />;
}

/** A card of rows, with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className="rounded-card bg-surface px-4 py-0.5" style={CARD_SHADOW}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a card whose rows are the items of a contiguous QueryList. */
export function CardSlice({
  isFirst,
  isLast,
  className,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  className?: string;
  children: ReactNode;
}) {
  return (
    <View
      className={joinClassNames('bg-surface', isFirst && 'rounded-t-card', isLast && 'mb-2 rounded-b-card', className)}
    >
      {children}
    </View>
  );
}
