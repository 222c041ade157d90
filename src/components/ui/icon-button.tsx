import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { joinClassNames } from '@/lib/class-names';

import { Icon } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  surface: { className: 'bg-surface', color: 'text' },
  secondary: { className: 'bg-neutral-tint', color: 'text' },
  primary: { className: 'bg-accent', color: 'on-accent' },
  plain: { className: '', color: 'muted' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  /** Shows a red dot. `label` must say what it means. */
  hasDot?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  hasDot,
  isDisabled,
  className,
}: IconButtonProps) {
  const style = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={joinClassNames(
        'h-11 w-11 items-center justify-center rounded-full',
        style.className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} color={color ?? style.color} />
      {hasDot && <View className="absolute end-2 top-2 h-3 w-3 rounded-full border-2 border-surface bg-danger" />}
    </Touchable>
  );
}
