import { spawnSync } from 'node:child_process';
import sql from 'sql-template-tag';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../../src/database/database.js';
import { createApiClient } from '../support/apiClient.js';
import { createTemporaryDatabase } from '../support/databases.js';
import { MAIN_FILE, startServerProcess } from '../support/serverProcess.js';
import { createTestDatabase } from '../support/testDatabase.js';

describe('the production entry point', () => {
  it('exits with the names of the missing variables', () => {
    const { status, stderr } = spawnSync(process.execPath, [MAIN_FILE], { env: {}, encoding: 'utf8' });

    expect(status).toBe(1);
    expect(stderr).toContain('DATABASE_URL is required');
  });

  it('migrates an empty database when two processes start at once', async () => {
    const database = await createTemporaryDatabase();
    onTestFinished(database.drop);

    const servers = await Promise.all([1, 2].map(() => startServerProcess({ DATABASE_URL: database.url })));
    onTestFinished(() => Promise.all(servers.map((server) => server.stop('SIGKILL'))));

    const responses = await Promise.all(
      servers.map(({ origin }) => createApiClient(origin).get('/auth/sign-up')),
    );
    expect(responses.map((response) => response.body)).toEqual([{ canSignUp: true }, { canSignUp: true }]);
  });

  it('creates no account', async () => {
    const { url, pool } = await createTestDatabase();

    const server = await startServerProcess({ DATABASE_URL: url });
    onTestFinished(() => server.stop('SIGKILL'));

    expect(await createDatabase(pool).queryRows(sql`SELECT id FROM users`)).toEqual([]);
  });

  it('exits with code 0 on SIGTERM', async () => {
    const { url } = await createTestDatabase();
    const server = await startServerProcess({ DATABASE_URL: url });

    expect(await server.stop()).toBe(0);
  });
});
