import { ICONS } from '@/constants/icons';
import MATERIAL_CODE_POINTS from '@/constants/material-code-points.json';

import type { IconGlyphProps } from './icon-glyph-props';
import { Text } from './text';

/** A Material Symbol. expo-symbols would bundle the whole font, and render each icon twice while it loads the font. */
export function IconGlyph({ name, size, color }: IconGlyphProps) {
  return (
    <Text
      color={color}
      maxScale={1}
      style={{ fontFamily: 'MaterialSymbols', fontSize: size, lineHeight: size, letterSpacing: 0 }}
    >
      {String.fromCodePoint(MATERIAL_CODE_POINTS[ICONS[name].material])}
    </Text>
  );
}
