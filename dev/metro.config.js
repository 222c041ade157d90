const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const rootDirectory = path.dirname(__dirname);
const watchFolders = ['src', 'test', 'assets', 'node_modules'].map((name) => path.join(rootDirectory, name));

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(
  { ...config, watchFolders },
  {
    input: path.join(rootDirectory, 'src/global.css'),
    configPath: path.join(rootDirectory, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
);
