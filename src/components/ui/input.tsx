import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import type { TextVariant } from '@/constants/theme';
import { useTextStyle } from '@/hooks/common/use-text-style';
import { joinClassNames } from '@/lib/class-names';
import { useAppearance } from '@/providers/appearance-provider';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** The name that a screen reader gives the input. */
  label: string;
  textVariant?: TextVariant;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A bordered text input without a visible label. Forms use TextField. */
export function Input({
  label,
  textVariant,
  isInvalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const { colors, colorScheme } = useAppearance();
  const { style: textStyle, maxFontSizeMultiplier } = useTextStyle({ variant: textVariant });
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? 'border-brand' : 'border-control';
  return (
    <View
      className={joinClassNames(
        'flex-row items-center gap-2.5 rounded-control border bg-surface ps-4',
        isInvalid ? 'border-danger' : restingBorder,
      )}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.brand}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={joinClassNames('min-h-[52px] min-w-0 flex-1 py-3.5 outline-none', !trailing && 'pe-4')}
        // iOS draws a one-line input off center when it has a line height.
        style={[textStyle, !props.multiline && { lineHeight: undefined }, style]}
      />
      {trailing}
    </View>
  );
}
