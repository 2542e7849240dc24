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
  '@noble',
];

const ADAPTER_TESTS = '**/apps/mobile/device/**/*.test.{ts,tsx}';
const SCREEN_TESTS = '**/test/screens/**/*.test.tsx';

/** The screen tests of behaviour that differs between the platforms. */
const PLATFORM_SCREEN_TESTS = '**/test/screens/**/{device-launch,primitives}.test.tsx';

function buildProject(preset, testMatch) {
  // Jest rejects these global options inside a project.
  const {
    watchPlugins: _watchPlugins,
    passWithNoTests: _passWithNoTests,
    maxWorkers: _maxWorkers,
    ...project
  } = preset;
  const [babelJestPath, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    ...project,
    roots: ['apps', 'packages', 'dev', 'test'],
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['./test/screens/support/setup.ts'],
    transform: {
      // Metro implements `import()` on a phone. Jest's CommonJS runtime needs it compiled.
      'apps/mobile/.+\\.tsx?$': [
        babelJestPath,
        { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
      ...preset.transform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

const projects = [
  buildProject(iosPreset, [ADAPTER_TESTS, SCREEN_TESTS]),
  buildProject(androidPreset, [ADAPTER_TESTS, PLATFORM_SCREEN_TESTS]),
];

// A run with an empty transform cache compiles React Native inside the first test.
export default {
  projects,
  maxWorkers: '100%',
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
};
