import path from 'node:path';
import { runMigrations as applyJobQueueMigrations } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import { createJobLogger } from '../jobs/jobLogger.js';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Safe to call from several processes at once. */
export async function applyMigrations(databaseUrl, logger) {
  await runMigrations({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
  await applyJobQueueMigrations({ connectionString: databaseUrl, logger: createJobLogger(logger) });
}
