// Writes the Material Symbols glyphs that ICONS names, and their code points. The whole font is 977 KB.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { ICONS } from '../src/constants/icons.js';

const SOURCE_FONT_PATH = 'node_modules/@expo-google-fonts/material-symbols/400Regular/MaterialSymbols_400Regular.ttf';
const SOURCE_CODE_POINTS_PATH = 'node_modules/expo-symbols/src/android/symbols.json';

const codePointsByName = JSON.parse(readFileSync(SOURCE_CODE_POINTS_PATH, 'utf8')) as Partial<Record<string, number>>;
const names = [...new Set(Object.values(ICONS).map(({ material }) => material))].sort();
const entries = names.map((name) => {
  const codePoint = codePointsByName[name];
  if (codePoint === undefined) throw new Error(`ICONS has an unknown Material Symbol name: ${name}`);
  return [name, codePoint] as const;
});

execFileSync('pyftsubset', [
  SOURCE_FONT_PATH,
  `--unicodes=${entries.map(([, codePoint]) => codePoint.toString(16)).join()}`,
  '--output-file=assets/fonts/MaterialSymbols.ttf',
]);
writeFileSync('src/constants/material-code-points.json', `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
