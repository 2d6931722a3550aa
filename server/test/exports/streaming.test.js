import { once } from 'node:events';
import { get } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import compression from 'compression';
import express from 'express';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createContext } from '../../src/context.js';
import { sendFile } from '../../src/http/fileResponse.js';
import { readReservationBatches } from '../../src/services/exports.js';
import { createSpreadsheetFile } from '../../src/spreadsheets/spreadsheetFile.js';
import { createClientHistory } from './statementFixtures.js';

const COLUMNS = [{ field: 'text', header: { en: 'Text' }, type: 'text', width: 10 }];
const BATCH = [{ text: 'a'.repeat(1_000_000) }];
// Far above what the buffers of both sockets hold.
const MAX_BUFFERED_BATCHES = 50;

/** Serves a CSV whose batches never end, or fail after `failAfter` of them. */
async function startCsvServer({ failAfter = Infinity } = {}) {
  const source = { batchCount: 0, isClosed: false };
  const logger = { error: vi.fn(), debug: vi.fn() };

  function* generateBatches() {
    try {
      for (; source.batchCount < failAfter; source.batchCount += 1) yield BATCH;
      throw new Error('Connection terminated');
    } finally {
      source.isClosed = true;
    }
  }

  async function handleRequest(request, response) {
    source.response = response;
    const sheet = { title: { en: 'Test' }, columns: COLUMNS, language: 'en', timeZone: 'UTC' };
    const file = await createSpreadsheetFile({ ...sheet, format: 'csv', batches: generateBatches() });
    await sendFile(response, file, logger);
  }

  const server = express().use(compression()).get('/', handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { source, logger, port: server.address().port };
}

async function requestFile(port, options) {
  const [response] = await once(get({ host: '127.0.0.1', port, ...options }), 'response');
  return response;
}

describe.each(['identity', 'gzip'])('a streamed file with the encoding %s', (encoding) => {
  const options = { headers: { 'Accept-Encoding': encoding } };

  it('stops its source when the client leaves, and logs no error', async () => {
    const { source, logger, port } = await startCsvServer();

    (await requestFile(port, options)).destroy();

    await expect.poll(() => source.isClosed).toBe(true);
    expect(logger.error).not.toHaveBeenCalled();
  });

  it('ends in an error for the client when its source fails', async () => {
    const { logger, port } = await startCsvServer({ failAfter: 3 });

    const bodyPromise = fetch(`http://127.0.0.1:${port}`, options).then((response) => response.text());

    await expect(bodyPromise).rejects.toMatchObject({ cause: { code: 'ECONNRESET' } });
    expect(logger.error).toHaveBeenCalledOnce();
  });
});

describe('a streamed file', () => {
  it('reads no further while the client does not read', async () => {
    const { source, port } = await startCsvServer();

    const response = await requestFile(port);
    onTestFinished(() => response.destroy());

    await expect.poll(() => source.response.writableNeedDrain).toBe(true);
    expect(source.batchCount).toBeLessThan(MAX_BUFFERED_BATCHES);
  });

  it('resets the connection of an HTTP/1.0 client when its source fails', async () => {
    const { port } = await startCsvServer({ failAfter: 3 });
    const socket = connect(port, '127.0.0.1');

    socket.write('GET / HTTP/1.0\r\n\r\n');

    await expect(text(socket)).rejects.toMatchObject({ code: 'ECONNRESET' });
  });

  it('reads nothing for a HEAD request', async () => {
    const { source, port } = await startCsvServer();

    const response = await requestFile(port, { method: 'HEAD' });

    expect([response.statusCode, source.batchCount]).toEqual([200, 0]);
  });
});

describe('a CSV export', () => {
  it('holds no database connection between two batches', async () => {
    const { dependencies, organization, dispatcher, insertTrips } = await createClientHistory();
    await insertTrips('2026-12-10T09:00:00Z', 2001);
    const actor = { userId: dispatcher.id, privileges: ['reservations.viewAll'] };
    const { pool } = dependencies;

    const batches = await readReservationBatches({ ...createContext(dependencies), actor, organization }, {});
    const busyConnectionCounts = await Array.fromAsync(batches, () => pool.totalCount - pool.idleCount);

    expect(busyConnectionCounts).toEqual([0, 0, 0]);
  });
});
