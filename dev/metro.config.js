const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const rootDirectory = path.dirname(__dirname);
const watchFolders = ['src', 'test', 'assets', 'node_modules'].map((name) => path.join(rootDirectory, name));

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), watchFolders },
  {
    input: path.join(rootDirectory, 'src/global.css'),
    configPath: path.join(rootDirectory, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
);
