import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'gifted-charts-core',
  'hono',
  '@hono',
];

const projects = [iosPreset, androidPreset].map(
  ({
    watchPlugins: _watchPlugins,
    passWithNoTests: _passWithNoTests,
    maxWorkers: _maxWorkers,
    ...preset
  }) => ({
    ...preset,
    roots: ['apps', 'packages', 'dev', 'test'],
    testMatch: ['**/test/screens/**/*.test.tsx', '**/apps/mobile/device/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['./test/screens/support/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  }),
);

// A run with an empty transform cache compiles React Native inside the first test.
export default { projects, testTimeout: 300_000, workerIdleMemoryLimit: '1500MB' };
