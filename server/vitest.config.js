import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/support/globalSetup.js',
    setupFiles: 'test/support/fileSetup.js',
    // No organization in the tests uses this zone, so code that reads the process's zone fails them.
    env: { TZ: 'Pacific/Auckland' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
