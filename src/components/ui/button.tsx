import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { joinClassNames } from '@/lib/class-names';
import { useAppearance } from '@/providers/appearance-provider';

import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'on-accent' },
  /** On a card or in a sheet. */
  secondary: { className: 'bg-neutral-tint', color: 'text' },
  /** On the page background. */
  surface: { className: 'bg-surface', color: 'text' },
  danger: { className: 'bg-danger-tint', color: 'danger' },
  link: { className: '', color: 'brand' },
  /** On an inverse card. */
  inverse: { className: 'bg-inverse-raised', color: 'on-inverse' },
  inverseLink: { className: '', color: 'accent' },
  /** On the lime hero. */
  dark: { className: 'bg-on-accent', color: 'on-inverse' },
} satisfies Record<string, { className: string; color: ColorName }>;

const DISABLED_VARIANT = { className: 'bg-divider', color: 'muted' } as const;

const SIZE_CLASS_NAMES = {
  large: 'min-h-[52px] rounded-control px-5 py-3',
  small: 'min-h-11 rounded-[14px] px-3.5 py-2',
  pill: 'min-h-11 rounded-full px-4 py-2',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASS_NAMES;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const { isLargeText } = useAppearance();
  const { className: variantClassName, color } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={joinClassNames(
        'flex-row items-center justify-center gap-2',
        SIZE_CLASS_NAMES[size],
        variantClassName,
        className,
      )}
    >
      {isBusy ? <Spinner color={color} /> : icon && !isLargeText && <Icon name={icon} size={20} color={color} />}
      <Text variant={size === 'large' ? 'label' : 'detail'} weight="bold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
