import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';

import { IconGlyph } from './icon-glyph';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <IconGlyph name={name} size={size} color={color} />
    </View>
  );
}
