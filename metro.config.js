const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Evaluates a module at its first use instead of at launch. The entry file depends on the order of its imports.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: { blockList: { [require.resolve('./index.tsx')]: true } },
  },
});

// inlineRem defaults to 14, which would draw every spacing class 12.5% smaller than its pixel value.
module.exports = withNativeWind(config, {
  input: './src/global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
