import { SymbolView } from 'expo-symbols';

import { ICONS } from '@/constants/icons';
import { useAppearance } from '@/providers/appearance-provider';

import type { IconGlyphProps } from './icon-glyph-props';

/** An SF Symbol fills its box, while a Material Symbol has built-in padding. */
const SYMBOL_SCALE = 0.86;

export function IconGlyph({ name, size, color }: IconGlyphProps) {
  const { colors } = useAppearance();
  return <SymbolView name={ICONS[name].ios} size={size * SYMBOL_SCALE} tintColor={colors[color]} />;
}
