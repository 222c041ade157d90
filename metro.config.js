const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// inlineRem defaults to 14, which would draw every spacing class 12.5% smaller than its pixel value.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
