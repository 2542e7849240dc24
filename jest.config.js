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

function buildProject(preset) {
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
    testMatch: ['**/test/screens/**/*.test.tsx', '**/apps/mobile/device/**/*.test.{ts,tsx}'],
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

const projects = [iosPreset, androidPreset].map(buildProject);

// A run with an empty transform cache compiles React Native inside the first test.
export default { projects, testTimeout: 300_000, workerIdleMemoryLimit: '1500MB' };
