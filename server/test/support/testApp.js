import { runOnce } from 'graphile-worker';
import sql from 'sql-template-tag';
import { expect } from 'vitest';
import { createApp } from '../../src/app.js';
import { readConfig } from '../../src/config.js';
import { createDatabase } from '../../src/database/database.js';
import { createJobLogger } from '../../src/jobs/jobLogger.js';
import { buildTaskList } from '../../src/jobs/runner.js';
import { createLogger } from '../../src/logger.js';
import { createLiveUpdates } from '../../src/services/liveUpdates.js';
import { createApiClient } from './apiClient.js';
import { buildEnvironment } from './environment.js';
import { createTestClock } from './testClock.js';
import { getFileDatabase } from './testDatabase.js';

const LOCKED_JOBS_QUERY = sql`SELECT id FROM graphile_worker.jobs WHERE locked_at IS NOT NULL`;

/** The real app on a real database, with a clock that moves only when the test moves it. */
export async function createTestApp({
  database,
  environment,
  clock = createTestClock(),
  logger = createLogger('error'),
} = {}) {
  const { pool, url } = database ?? (await getFileDatabase());
  const config = readConfig(buildEnvironment({ DATABASE_URL: url, ALLOW_SIGN_UP: 'true', ...environment }));
  const liveUpdates = createLiveUpdates({ config, logger, clock, pool });
  const dependencies = { config, logger, clock, pool, liveUpdates };
  const app = createApp(dependencies);

  async function runPendingJobs() {
    await runOnce({
      pgPool: pool,
      logger: createJobLogger(logger),
      taskList: buildTaskList(dependencies),
      noHandleSignals: true,
    });
    // runOnce resolves before the outcome of its last job is stored.
    await expect
      .poll(() => createDatabase(pool).queryRows(LOCKED_JOBS_QUERY), { timeout: 20_000 })
      .toEqual([]);
  }

  return {
    dependencies,
    clock,
    db: createDatabase(pool),
    anonymous: createApiClient(app),
    createCaller: (token) => createApiClient(app, token),
    runPendingJobs,
  };
}
