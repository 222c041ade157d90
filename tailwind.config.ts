import { createRequire } from 'node:module';
import type { Config } from 'tailwindcss';

import { COLOR_NAMES } from './src/constants/theme';

// The preset's declaration file is empty, so it cannot be imported with a type.
const nativeWindPreset = createRequire(__filename)('nativewind/preset') as Config;

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [nativeWindPreset],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(COLOR_NAMES.map((name) => [name, `var(--${name})`])) },
    extend: { borderRadius: { control: '16px', card: '20px', hero: '24px' } },
  },
} satisfies Config;
