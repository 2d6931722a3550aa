import { runOnce } from 'graphile-worker';
import { createApp } from '../../src/app.js';
import { readConfig } from '../../src/config.js';
import { createDatabase } from '../../src/database/database.js';
import { createJobLogger } from '../../src/jobs/jobLogger.js';
import { buildTaskList } from '../../src/jobs/runner.js';
import { createLogger } from '../../src/logger.js';
import { createApiClient } from './apiClient.js';
import { buildEnvironment } from './environment.js';
import { createTestClock } from './testClock.js';
import { getFileDatabase } from './testDatabase.js';

/** The real app on a real database, with a clock that moves only when the test moves it. */
export async function createTestApp({
  database,
  environment,
  clock = createTestClock(),
  logger = createLogger('error'),
} = {}) {
  const { pool, url } = database ?? (await getFileDatabase());
  const config = readConfig(buildEnvironment({ DATABASE_URL: url, ALLOW_SIGN_UP: 'true', ...environment }));
  const dependencies = { config, logger, clock, pool };
  const app = createApp(dependencies);

  return {
    dependencies,
    clock,
    db: createDatabase(pool),
    anonymous: createApiClient(app),
    createCaller: (token) => createApiClient(app, token),
    runPendingJobs: () =>
      runOnce({
        pgPool: pool,
        logger: createJobLogger(logger),
        taskList: buildTaskList(dependencies),
        noHandleSignals: true,
      }),
  };
}
