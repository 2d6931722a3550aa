import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// Each worker opens pools of its own, and PostgreSQL allows 100 connections by default.
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    globalSetup: 'test/support/globalSetup.js',
    setupFiles: 'test/support/fileSetup.js',
    // No organization in the tests uses this zone, so code that reads the process's zone fails them.
    env: { TZ: 'Pacific/Auckland' },
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
