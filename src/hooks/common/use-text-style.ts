import { FONT_FAMILIES, TEXT_VARIANTS, type ColorName, type FontWeight, type TextVariant } from '@/constants/theme';
import { useAppearance } from '@/providers/appearance-provider';

export interface TextStyleOptions {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Caps the user's text size, for text in a bar or a fixed shape. */
  maxScale?: number;
}

/** Titles are large already, so they grow less, as they do in the system's own apps. */
const MAX_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.3, subtitle: 1.5, heading: 1.7 };

/** Returns the props that give a native Text or TextInput the theme's font, color and the user's text size. */
export function useTextStyle({
  variant = 'body',
  color = 'text',
  weight,
  maxScale = MAX_SCALES[variant],
}: TextStyleOptions) {
  const { colors, textScale } = useAppearance();
  const { fontSize, lineHeight, letterSpacing, weight: defaultWeight } = TEXT_VARIANTS[variant];
  const scale = Math.min(textScale, maxScale ?? Infinity);
  return {
    style: {
      color: colors[color],
      fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
      fontSize: fontSize * scale,
      lineHeight: lineHeight * scale,
      letterSpacing,
    },
    maxFontSizeMultiplier: maxScale && maxScale / scale,
  };
}
