import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{apps,packages,dev,test,tools}/**/*.test.ts'],
          // Jest runs the device adapter tests, because they need the React Native presets.
          exclude: ['**/node_modules/**', 'apps/mobile/device/**', 'test/phone-build/**'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
          // No test mocks a module, so the files of a worker can share their imports.
          isolate: false,
          unstubEnvs: true,
          setupFiles: ['test/support/seed-properties.ts'],
        },
      },
      {
        test: {
          name: 'phone-build',
          include: ['test/phone-build/*.test.ts'],
          testTimeout: 120_000,
          env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
        },
      },
    ],
  },
});
