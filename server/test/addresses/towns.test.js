import sql from 'sql-template-tag';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readConfig } from '../../src/config.js';
import { buildResult } from '../../src/geocoder/results.js';
import { createLogger } from '../../src/logger.js';
import { findTownLoadProgress } from '../../src/models/addressEntries.js';
import { startServer } from '../../src/server.js';
import { loadTowns } from '../../src/services/towns.js';
import { createApiClient } from '../support/apiClient.js';
import { buildEnvironment } from '../support/environment.js';
import { startServerProcess } from '../support/serverProcess.js';
import { buildTown, createEmptyIndex, searchLabels } from './addressFixtures.js';

const TOWN_COUNT = 4500;
const TOWNS = Array.from({ length: TOWN_COUNT }, (_, index) =>
  buildTown(`Town ${index}`, { lat: index / 100, lng: 2, population: index }),
);
const LOAD_TIMEOUT_MS = 50_000;

async function countEntries(db) {
  const { count } = await db.queryRow(sql`SELECT count(*) FROM address_entries`);
  return count;
}

/** The same database, whose connection is lost after one transaction. */
function failAfterFirstTransaction(db) {
  let transactionCount = 0;
  return {
    ...db,
    runTransaction(callback) {
      transactionCount += 1;
      return transactionCount === 1
        ? db.runTransaction(callback)
        : Promise.reject(new Error('Connection lost'));
    },
  };
}

describe('loading towns', () => {
  it('stores each town once when two loads run at once', async () => {
    const { db } = await createEmptyIndex();

    await Promise.all([loadTowns(db, TOWNS), loadTowns(db, TOWNS)]);

    expect(await countEntries(db)).toBe(TOWN_COUNT);
  });

  it('continues an interrupted load', async () => {
    const { db } = await createEmptyIndex();
    await expect(loadTowns(failAfterFirstTransaction(db), TOWNS)).rejects.toThrow('Connection lost');

    await loadTowns(db, TOWNS);

    expect(await countEntries(db)).toBe(TOWN_COUNT);
  });

  it('does nothing once a load is complete', async () => {
    const { db } = await createEmptyIndex();
    await loadTowns(db, TOWNS.slice(0, 1));

    await loadTowns(db, TOWNS);

    expect(await countEntries(db)).toBe(1);
  });
});

describe('a server on a new database', () => {
  it('finds the largest towns, and stops, before the load is complete', async () => {
    const { db, database, requester } = await createEmptyIndex();
    const server = await startServerProcess({ DATABASE_URL: database.url });
    onTestFinished(() => server.stop('SIGKILL'));
    const caller = createApiClient(server.origin, requester.token);

    await expect
      .poll(() => searchLabels(caller, 'montevideo'), { timeout: LOAD_TIMEOUT_MS })
      .toContain('Montevideo, Uruguay');

    expect(await server.stop()).toBe(0);
    expect(await findTownLoadProgress(db)).toMatchObject({ isComplete: false });
  });

  it('searches with the geocoder that createGeocoder returns', async () => {
    const { db, database, requester } = await createEmptyIndex();
    await loadTowns(db, [buildTown('Valmont', { lat: 48.8, lng: 2.3 })]);
    const fixedResult = buildResult('address', 'Valmont Airport', '', { lat: 48.7, lng: 2.3 });
    const server = await startServer({
      config: readConfig(buildEnvironment({ DATABASE_URL: database.url, HOST: '127.0.0.1', PORT: '0' })),
      logger: createLogger('error'),
      createGeocoder: (indexGeocoder) => ({
        search: async (request) => [fixedResult, ...(await indexGeocoder.search(request))],
      }),
    });
    onTestFinished(server.close);

    const labels = await searchLabels(
      createApiClient(`http://127.0.0.1:${server.port}`, requester.token),
      'valmont',
    );

    expect(labels).toEqual(['Valmont Airport', 'Valmont, France']);
  });
});
