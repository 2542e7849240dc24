import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages,dev,test,tools}/**/*.test.ts'],
    // Jest runs the device adapter tests, because they need the React Native presets.
    exclude: ['**/node_modules/**', 'apps/mobile/device/**'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    setupFiles: ['test/support/seed-properties.ts'],
  },
});
