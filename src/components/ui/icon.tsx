import { SymbolView } from 'expo-symbols';
import { Platform, View } from 'react-native';

import { ICONS, type IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useAppearance } from '@/providers/appearance-provider';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors, systemFontScale } = useAppearance();
  const { ios, material } = ICONS[name];
  // Android draws the symbol as text, which the system font scale would enlarge past its box. An SF Symbol fills its
  // box, while a Material Symbol has built-in padding.
  const glyphSize = Platform.OS === 'ios' ? size * 0.86 : size / systemFontScale;
  const boxStyle = { width: size, height: size };
  return (
    <View aria-hidden className="items-center justify-center" style={boxStyle}>
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={glyphSize}
        tintColor={colors[color]}
        style={Platform.OS === 'ios' ? undefined : [boxStyle, { alignItems: 'center', justifyContent: 'center' }]}
      />
    </View>
  );
}
