import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Expected chromium on PATH, or its path in CHROMIUM_PATH');
  return executablePath;
}

export default defineConfig({
  testDir: 'test',
  outputDir: '../test-results',
  globalSetup: './test/support/globalSetup.js',
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 1440, height: 900 },
    locale: 'en-GB',
    // No organization in the tests uses this zone, so code that reads the browser's zone fails them.
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    // Software WebGL, for the map on a machine without a graphics card.
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
  },
});
