import type { ExpoConfig } from 'expo/config';

// The server hosts the web build under /app. On phones a base URL would break asset paths and links.
const isWebBuild = process.env.EDLOAN_TARGET === 'web';

const config: ExpoConfig = {
  name: 'Education Loan',
  slug: 'edloan',
  scheme: 'edloan',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'app.edloan.borrower' },
  android: { package: 'app.edloan.borrower' },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router', 'expo-localization'],
  experiments: isWebBuild ? { baseUrl: '/app' } : {},
  extra: { apiUrl: process.env.EDLOAN_API_URL },
};

export default config;
