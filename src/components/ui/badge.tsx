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
  return (
    <View
      className={joinClassNames(
        'max-w-full flex-row items-center gap-1 rounded-[13px] px-2.5 py-1',
        TINT_CLASS_NAMES[tone],
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="micro" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
