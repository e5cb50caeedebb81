const path = require('node:path');

// Keeps Node's own fetch, which tests use to act as another customer.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const lucide = path.dirname(require.resolve('lucide-react-native'));

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    rootDir: __dirname,
    roots: ['<rootDir>/__tests__'],
    testMatch: ['**/*.test.ts?(x)'],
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

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, maxWorkers: 2 };
