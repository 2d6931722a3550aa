import { once } from 'node:events';
import { promisify } from 'node:util';
import { createApp } from './app.js';
import { systemClock } from './clock.js';
import { applyMigrations } from './database/migrations.js';
import { createPool } from './database/pool.js';
import { startJobRunner } from './jobs/runner.js';

/** Applies migrations, then serves HTTP and runs jobs. `close` lets running requests and jobs finish. */
export async function startServer({ config, logger, clock = systemClock }) {
  await applyMigrations(config.databaseUrl, logger);

  const pool = createPool(config.databaseUrl, logger);
  const dependencies = { config, logger, clock, pool };
  const httpServer = createApp(dependencies).listen(config.port, config.host);
  await once(httpServer, 'listening');
  const jobRunner = await startJobRunner(dependencies);

  async function close() {
    await Promise.all([promisify(httpServer.close).call(httpServer), jobRunner.stop()]);
    await pool.end();
  }

  return { port: httpServer.address().port, close };
}
