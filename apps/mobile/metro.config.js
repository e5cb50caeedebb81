const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/shared/ui/theme/global.css',
  // The default of 14 would make every rem smaller on phones than on the web.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
