import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import palette from './src/shared/ui/theme/palette.json';

const apiUrl = process.env.EDLOAN_API_URL;
// Each upload to a store needs a higher number than the last.
const buildNumber = process.env.EDLOAN_BUILD_NUMBER || '1';
if (!/^[1-9]\d{0,8}$/.test(buildNumber))
  throw new Error('EDLOAN_BUILD_NUMBER must be a whole number above zero.');
// The server hosts the web build under /app. On phones a base URL would break asset paths and links.
const isWebBuild = process.env.EDLOAN_TARGET === 'web';

const appId = 'app.edloan.borrower';
const cameraPermission = 'The camera photographs a fee invoice or admission letter for your tranche request.';
const photosPermission = 'Only the photos that you choose are attached to your tranche request.';
const savePhotoPermission = 'A picture is saved to your photos only when you choose Save Image.';
const faceIDPermission = 'Face ID unlocks your saved loan details while you are offline.';

// Libraries ask for these by default. The system's pickers need none of them, and a lending app should hold none.
const blockedPermissions = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
].map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Education Loan',
  slug: 'edloan',
  scheme: 'edloan',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: palette.page,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    infoPlist: {
      // The share sheet's Save Image ends an app that lacks this.
      NSPhotoLibraryAddUsageDescription: savePhotoPermission,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        // A development build reaches Metro and the demo over plain http. A release has an https address.
        NSAllowsLocalNetworking: !apiUrl?.startsWith('https://'),
      },
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    blockedPermissions,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: palette.navy,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png', themeColor: palette.page },
  plugins: [
    // Plugins take effect from last to first, so this one has the last word.
    './plugins/withRelease',
    // An app built with Xcode 27 stops at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    'expo-localization',
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: palette.page }],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        // On Android this counts only because package.json has the camera built from source.
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: palette.navy }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-secure-store', { faceIDPermission }],
  ],
  experiments: isWebBuild ? { baseUrl: '/app' } : {},
  extra: { apiUrl },
};

export default config;
