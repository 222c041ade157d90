import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { TINT_CLASS_NAMES, type Tone } from '@/constants/theme';
import { joinClassNames } from '@/lib/class-names';

import { Icon } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps) {
  const pillClassName = joinClassNames(
    'max-w-full shrink-0 rounded-[13px] px-2.5 py-1',
    TINT_CLASS_NAMES[tone],
    className,
  );
  const text = (
    <Text variant="micro" color={tone} className={icon ? 'shrink' : pillClassName}>
      {label}
    </Text>
  );
  if (!icon) return text;
  return (
    <View className={joinClassNames('flex-row items-center gap-1', pillClassName)}>
      <Icon name={icon} size={14} color={tone} />
      {text}
    </View>
  );
}
