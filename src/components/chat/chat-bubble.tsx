import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CARD_SHADOW } from '@/constants/theme';
import { joinClassNames } from '@/lib/class-names';

interface ChatBubbleProps {
  isOwn: boolean;
  /** A string is shown as the bubble's text. Other content makes the bubble as wide as the list. */
  children: ReactNode;
  /** Opens the bubble's menu on a tap or a long press. The bubble must then hold no other control. */
  onPress?: () => void;
  /** Replaces the text for screen readers, to add who wrote it. */
  accessibilityLabel?: string;
}

export function ChatBubble({ isOwn, children, onPress, accessibilityLabel }: ChatBubbleProps) {
  const isText = typeof children === 'string';
  const className = joinClassNames(
    'min-h-11 justify-center rounded-card px-4',
    isOwn ? 'rounded-br-md bg-accent' : 'rounded-bl-md bg-surface',
    isText ? 'max-w-[85%] py-2.5' : 'gap-3 py-4',
    isText && (isOwn ? 'self-end' : 'self-start'),
  );
  const content = isText ? <Text color={isOwn ? 'on-accent' : 'text'}>{children}</Text> : children;
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLongPress={onPress}
      className={className}
      style={CARD_SHADOW}
    >
      {content}
    </Touchable>
  ) : (
    <View className={className} style={CARD_SHADOW}>
      {content}
    </View>
  );
}
