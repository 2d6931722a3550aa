import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';
import { createApp } from './app.js';
import { systemClock } from './clock.js';
import { isConnectionError } from './database/connectionErrors.js';
import { createDatabase } from './database/database.js';
import { applyMigrations } from './database/migrations.js';
import { createPool, DATABASE_TIMEOUT_MS } from './database/pool.js';
import { createIndexGeocoder } from './geocoder/indexGeocoder.js';
import { startTownLoader } from './geocoder/townLoader.js';
import { startJobRunner } from './jobs/runner.js';
import { pingDatabase } from './models/health.js';
import { createLiveUpdates } from './services/liveUpdates.js';

const CONNECTION_RETRY_DELAY_MS = 2000;

/** Throws what waiting cannot fix, such as a wrong password. */
async function waitForDatabase(pool, logger) {
  while (true) {
    try {
      return await pingDatabase(createDatabase(pool));
    } catch (error) {
      if (!isConnectionError(error)) throw error;
      logger.warn({ err: error }, 'Waiting for PostgreSQL');
      await delay(CONNECTION_RETRY_DELAY_MS);
    }
  }
}

/** `close` alone ends only the idle connections, and a busy proxy would go on sending requests over the others. */
function closeHttpServer(httpServer) {
  httpServer.prependListener('request', (request, response) => response.setHeader('Connection', 'close'));
  return promisify(httpServer.close).call(httpServer);
}

/**
 * Waits for the database, applies migrations, then serves HTTP and runs jobs.
 * `close` lets running requests and jobs finish.
 * `createGeocoder` receives the geocoder of the address index and returns the one that GET /geocode uses.
 */
export async function startServer({
  config,
  logger,
  clock = systemClock,
  createGeocoder = (indexGeocoder) => indexGeocoder,
}) {
  const pool = createPool(config.databaseUrl, logger, { socketTimeoutMs: DATABASE_TIMEOUT_MS });
  await waitForDatabase(pool, logger);
  await applyMigrations(config.databaseUrl, logger);

  const geocoder = createGeocoder(createIndexGeocoder(pool));
  const liveUpdates = createLiveUpdates({ config, logger, clock, pool });
  const dependencies = { config, logger, clock, pool, geocoder, liveUpdates };
  const httpServer = createApp(dependencies).listen(config.port, config.host);
  await once(httpServer, 'listening');
  const jobRunner = startJobRunner(dependencies);
  const townLoader = await startTownLoader(dependencies);

  async function closeServer() {
    townLoader.stop();
    await Promise.all([closeHttpServer(httpServer), jobRunner.stop(), liveUpdates.closeStreams()]);
    await liveUpdates.flushMessages();
    await pool.end();
  }

  return { port: httpServer.address().port, close: closeServer };
}
