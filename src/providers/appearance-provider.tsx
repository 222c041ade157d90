import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from 'react-native-reanimated';

import { COLOR_NAMES, COLORS_BY_SCHEME, type Colors, type ColorScheme } from '@/constants/theme';
import { usePreferences } from '@/stores/preferences';

import { createRequiredContext } from './required-context';
import { useSystemReducedMotion } from './use-system-reduced-motion';

interface Appearance {
  colorScheme: ColorScheme;
  colors: Colors;
  /** The user's text size in the app. React Native applies `systemFontScale` on top of it. */
  textScale: number;
  systemFontScale: number;
  /** True when text is so large that a row should become a column. */
  isLargeText: boolean;
  isMotionReduced: boolean;
}

/** The screen width, in points at the default text size, below which rows stack. */
const MIN_ROW_WIDTH = 280;

const [AppearanceContext, useAppearance] = createRequiredContext<Appearance>('AppearanceProvider');
export { useAppearance };

/** Returns the style that defines the color classes. A Modal is a root of its own, and applies it again. */
export function buildColorVariables(colors: Colors) {
  return vars(Object.fromEntries(COLOR_NAMES.map((name) => [`--${name}`, colors[name]])));
}

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { appearance, textScale, isMotionReduced: isReducedInApp } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isReducedBySystem = useSystemReducedMotion();
  // Reanimated applies the system's setting at launch itself, and warns about every override.
  const isReducedAtLaunch = useReducedMotion();
  const { width, fontScale: systemFontScale } = useWindowDimensions();

  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const colors = COLORS_BY_SCHEME[colorScheme];
  const isMotionReduced = isReducedInApp || isReducedBySystem;
  const isLargeText = width / (textScale * systemFontScale) < MIN_ROW_WIDTH;

  // System views, such as Android's date dialog and iOS's share sheet, then match the app.
  useEffect(() => nativeColorScheme.set(appearance), [appearance]);

  return (
    <AppearanceContext value={{ colorScheme, colors, textScale, systemFontScale, isLargeText, isMotionReduced }}>
      {isMotionReduced && !isReducedAtLaunch && <ReducedMotionConfig mode={ReduceMotion.Always} />}
      <View className="flex-1 bg-background" style={buildColorVariables(colors)}>
        {children}
      </View>
    </AppearanceContext>
  );
}
