const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Metro hands the app only variables with this prefix. See src/shared/lib/api/address.ts.
process.env.EXPO_PUBLIC_METRO_API_URL = process.env.EDLOAN_API_URL ?? '';

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, not when it is imported, so a start pays only for its first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: './src/shared/ui/theme/global.css',
  // The default of 14 would make every rem smaller on phones than on the web.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
