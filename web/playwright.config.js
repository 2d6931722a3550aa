import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '../dev/environment/chromium.js';

export default defineConfig({
  testDir: 'test',
  outputDir: '../test-results',
  globalSetup: './test/support/globalSetup.js',
  forbidOnly: true,
  workers: 3,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 1440, height: 900 },
    locale: 'en-GB',
    // No organization in the tests uses this zone, so code that reads the browser's zone fails them.
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
  },
});
