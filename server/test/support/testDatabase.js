import { inject } from 'vitest';
import { createPool } from '../../src/database/pool.js';
import { createLogger } from '../../src/logger.js';
import { createTemporaryDatabase } from './databases.js';

const openDatabases = [];
let fileDatabasePromise;

/** A migrated database without rows, for a test that must be alone in it. */
export async function createTestDatabase() {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  const testDatabase = { ...database, pool: createPool(database.url, createLogger('silent')) };
  openDatabases.push(testDatabase);
  return testDatabase;
}

/** The database that the tests of one file share. Each test has its own organization in it. */
export function getFileDatabase() {
  fileDatabasePromise ??= createTestDatabase();
  return fileDatabasePromise;
}

export async function dropTestDatabases() {
  for (const { pool, drop } of openDatabases) {
    await pool.end();
    await drop();
  }
}
