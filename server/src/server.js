import { once } from 'node:events';
import { promisify } from 'node:util';
import { createApp } from './app.js';
import { systemClock } from './clock.js';
import { applyMigrations } from './database/migrations.js';
import { createPool } from './database/pool.js';
import { createIndexGeocoder } from './geocoder/indexGeocoder.js';
import { startTownLoader } from './geocoder/townLoader.js';
import { startJobRunner } from './jobs/runner.js';
import { createLiveUpdates } from './services/liveUpdates.js';

/**
 * Applies migrations, then serves HTTP and runs jobs. `close` lets running requests and jobs finish.
 * `createGeocoder` receives the geocoder of the address index and returns the one that GET /geocode uses.
 */
export async function startServer({
  config,
  logger,
  clock = systemClock,
  createGeocoder = (indexGeocoder) => indexGeocoder,
}) {
  await applyMigrations(config.databaseUrl, logger);

  const pool = createPool(config.databaseUrl, logger);
  const geocoder = createGeocoder(createIndexGeocoder(pool));
  const liveUpdates = createLiveUpdates({ config, logger, clock, pool });
  const dependencies = { config, logger, clock, pool, geocoder, liveUpdates };
  const httpServer = createApp(dependencies).listen(config.port, config.host);
  await once(httpServer, 'listening');
  const jobRunner = await startJobRunner(dependencies);
  const townLoader = await startTownLoader(dependencies);

  async function closeServer() {
    townLoader.stop();
    await Promise.all([
      promisify(httpServer.close).call(httpServer),
      jobRunner.stop(),
      liveUpdates.closeStreams(),
    ]);
    await liveUpdates.flushMessages();
    await pool.end();
  }

  return { port: httpServer.address().port, close: closeServer };
}
