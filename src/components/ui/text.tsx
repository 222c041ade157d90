import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTextStyle, type TextStyleOptions } from '@/hooks/common/use-text-style';

type TextProps = NativeTextProps & TextStyleOptions;

/** All text goes through this component. `className` is for layout; font and color come from the props. */
export function Text({ variant, color, weight, maxScale, style, ...props }: TextProps) {
  const textStyle = useTextStyle({ variant, color, weight, maxScale });
  return (
    <NativeText {...props} maxFontSizeMultiplier={textStyle.maxFontSizeMultiplier} style={[textStyle.style, style]} />
  );
}
