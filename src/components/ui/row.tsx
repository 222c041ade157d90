import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useAppearance } from '@/providers/appearance-provider';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** An IconSquare or Avatar. Large text needs its room, so it is left out then. */
  leading?: ReactNode;
  /** A Badge or a value. It replaces the chevron, and moves under the text when text is large. */
  trailing?: ReactNode;
  /** A control of its own, such as an IconButton, beside the pressable part. */
  action?: ReactNode;
  onPress?: () => void;
  /** The mark at the end of a pressable row: `chevronRight` unless another is given, and none for null. */
  endIcon?: IconName | null;
}

export function Row({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  action,
  onPress,
  endIcon = 'chevronRight',
}: RowProps) {
  const { isLargeText } = useAppearance();
  const Container = onPress ? Touchable : View;
  return (
    <View className="flex-row items-center gap-1">
      <Container onPress={onPress} className="min-h-[60px] flex-1 flex-row items-center gap-3 py-3">
        {!isLargeText && leading}
        <View className="flex-1">
          <Text variant="label" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
          {isLargeText && trailing ? <View className="mt-1.5 items-start">{trailing}</View> : null}
        </View>
        {!isLargeText && trailing ? <View className="max-w-[45%]">{trailing}</View> : null}
        {onPress && !trailing && !action && endIcon && <Icon name={endIcon} size={20} color="muted" />}
      </Container>
      {action}
    </View>
  );
}
