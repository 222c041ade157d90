const LIGHT_COLORS = {
  background: '#F4F6F3',
  surface: '#FFFFFF',
  text: '#16211C',
  muted: '#5A665F',
  divider: '#E4E8E3',
  control: '#7F8B84',
  /** The ground of a segmented control, and its selected segment. */
  track: '#E4E8E3',
  thumb: '#FFFFFF',
  /** A fill only: text in this color has too little contrast on a light surface. */
  accent: '#D8EE6B',
  'accent-light': '#E6F59A',
  'on-accent': '#10231B',
  brand: '#1F6B4A',
  inverse: '#14382B',
  'inverse-raised': '#2F5043',
  'on-inverse': '#FFFFFF',
  'on-inverse-muted': '#C4D5CB',
  /** The background of the welcome scene, in both themes. */
  night: '#0D231B',
  success: '#17663F',
  'success-tint': '#E1F4E7',
  warning: '#80500A',
  'warning-tint': '#FDF0D5',
  'warning-fill': '#D9912B',
  danger: '#B3261E',
  'danger-tint': '#FDE9E7',
  info: '#1D55B0',
  'info-tint': '#E5EEFD',
  violet: '#6239B8',
  'violet-tint': '#EFE9FC',
  neutral: '#47524C',
  'neutral-tint': '#ECEFEB',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0B100E',
  surface: '#171E1A',
  text: '#F3F6F3',
  muted: '#A3B0A8',
  divider: '#28322C',
  control: '#76837B',
  track: '#171E1A',
  thumb: '#36433B',
  brand: '#B9DD6A',
  inverse: '#17402F',
  success: '#86DDA8',
  'success-tint': '#14301F',
  warning: '#F3C56E',
  'warning-tint': '#35290F',
  danger: '#FF9F96',
  'danger-tint': '#3B1A17',
  info: '#9DBFFF',
  'info-tint': '#16263F',
  violet: '#C6ADFF',
  'violet-tint': '#292040',
  neutral: '#C3CDC6',
  'neutral-tint': '#242D28',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
export const COLOR_NAMES = Object.keys(LIGHT_COLORS) as ColorName[];

/** Each tone is a text color with a matching `-tint` background. */
export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'violet' | 'neutral';

export const TINT_CLASS_NAMES: Record<Tone, string> = {
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  info: 'bg-info-tint',
  violet: 'bg-violet-tint',
  neutral: 'bg-neutral-tint',
};

/** Each weight of Inter is its own font family on a phone. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontSize: 36, lineHeight: 42, letterSpacing: -1, weight: 'extrabold' },
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.7, weight: 'extrabold' },
  subtitle: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, weight: 'bold' },
  heading: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2, weight: 'bold' },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: 0, weight: 'regular' },
  label: { fontSize: 16, lineHeight: 22, letterSpacing: -0.1, weight: 'semibold' },
  detail: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'regular' },
  micro: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'semibold' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const GUTTER = 20;
export const CARD_SHADOW = { boxShadow: '0 1px 3px rgba(16, 35, 27, 0.06)' };
export const FLOATING_SHADOW = { boxShadow: '0 8px 24px rgba(16, 35, 27, 0.16)' };
