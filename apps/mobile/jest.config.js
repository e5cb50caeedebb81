const path = require('node:path');

// Keeps Node's own fetch, which tests use to act as another customer.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const lucide = path.dirname(require.resolve('lucide-react-native'));

const SOURCE = String.raw`\.[jt]sx?$`;

/** What these test has no code for either platform, so one preset is enough. */
const SAME_ON_BOTH = ['/api-client.test', '/devices.test', '/saved-data.test'];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform[SOURCE];
  return {
    ...preset,
    rootDir: __dirname,
    roots: ['<rootDir>/__tests__'],
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: platform === 'ios' ? [] : SAME_ON_BOTH,
    transform: {
      ...preset.transform,
      [SOURCE]: ['<rootDir>/__tests__/support/transformer.js', babelOptions],
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/__tests__/support/empty.js',
      '^axios$': require.resolve('axios'),
      '^lucide-react-native/icons/(.*)$': `${lucide}/icons/$1.js`,
      ...preset.moduleNameMapper,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('native-base', 'nativewind|gifted-charts-core'),
    ),
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/__tests__/support/global-setup.mjs',
  globalTeardown: '<rootDir>/__tests__/support/global-teardown.mjs',
  testTimeout: 120_000,
  // A second worker would repeat the first one's transforms.
  maxWorkers: 1,
  // With a limit, that worker is a child process. Jest ends it, so a timer that the app leaves cannot hold up the run.
  workerIdleMemoryLimit: '2GB',
};
