import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { TINT_CLASS_NAMES, type Tone } from '@/constants/theme';
import { joinClassNames } from '@/lib/class-names';
import { useAppearance } from '@/providers/appearance-provider';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole banner a button, with the label underlined after the message. */
  action?: { label: string; onPress: () => void };
  maxScale?: number;
}

export function Banner({ message, tone = 'info', icon = 'info', action, maxScale }: BannerProps) {
  const { isLargeText } = useAppearance();
  const className = joinClassNames('min-h-11 flex-row gap-2.5 rounded-control px-3.5 py-3', TINT_CLASS_NAMES[tone]);
  const textProps = { variant: 'detail', color: tone, maxScale } as const;
  const content = (
    <>
      {!isLargeText && <Icon name={icon} size={20} color={tone} />}
      <Text {...textProps} className="min-w-0 flex-1">
        {message}
        {action && ' '}
        {action && (
          <Text {...textProps} weight="bold" className="underline">
            {action.label}
          </Text>
        )}
      </Text>
    </>
  );
  return action ? (
    <Touchable onPress={action.onPress} className={className}>
      {content}
    </Touchable>
  ) : (
    <View aria-live="polite" className={className}>
      {content}
    </View>
  );
}
