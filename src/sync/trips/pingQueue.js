import { LIMITS } from '@redlane/common/api/generated/constants';
import { z } from 'zod';

const KEY_PREFIX = 'pings:';
// Each new ping rewrites its chunk, which therefore stays at about 4 kB.
const MAX_PINGS_PER_CHUNK = 100;
const MAX_CHUNKS_PER_BATCH = Math.floor(LIMITS.maxPingsPerRequest / MAX_PINGS_PER_CHUNK);
const COORDINATE_DECIMALS = 6;

// A row is [epoch milliseconds, lat, lng, speedKmh]: a quarter of the size of the API's object.
const chunkSchema = z.object({
  reservationId: z.string(),
  index: z.int(),
  rows: z.array(z.tuple([z.number(), z.number(), z.number(), z.number().nullable()])),
});

const getChunkKey = ({ reservationId, index }) => `${KEY_PREFIX}${reservationId}:${index}`;
const roundCoordinate = (degrees) => Number(degrees.toFixed(COORDINATE_DECIMALS));

function encodePing({ recordedAt, lat, lng, speedKmh }) {
  const roundedSpeedKmh = speedKmh === null ? null : Math.round(speedKmh);
  return [Date.parse(recordedAt), roundCoordinate(lat), roundCoordinate(lng), roundedSpeedKmh];
}

function decodeChunk({ reservationId, rows }) {
  return rows.map(([timeMs, lat, lng, speedKmh]) => ({
    reservationId,
    lat,
    lng,
    speedKmh,
    recordedAt: new Date(timeMs).toISOString(),
  }));
}

/** Each trip's unsent pings, oldest first, stored in chunks. `onChange` follows every change. */
export async function createPingQueue({ entryStorage, saveEntry, onChange }) {
  const { entries } = await entryStorage.readEntries(KEY_PREFIX, chunkSchema);
  const chunksByKey = new Map(
    entries
      .sort((first, second) => first.value.index - second.value.index)
      .map(({ key, value }) => [key, value]),
  );

  function listChunks(reservationId) {
    return [...chunksByKey.values()].filter((chunk) => chunk.reservationId === reservationId);
  }

  async function saveChunks(chunks) {
    const writePromises = chunks.map((chunk) => {
      const key = getChunkKey(chunk);
      if (chunk.rows.length > 0) chunksByKey.set(key, chunk);
      else chunksByKey.delete(key);
      return saveEntry(key, chunksByKey.get(key) ?? null);
    });
    onChange();
    await Promise.all(writePromises);
  }

  function addPing(reservationId, ping) {
    const lastChunk = listChunks(reservationId).at(-1) ?? { reservationId, index: 0, rows: [] };
    const isFull = lastChunk.rows.length >= MAX_PINGS_PER_CHUNK;
    const chunk = isFull ? { reservationId, index: lastChunk.index + 1, rows: [] } : lastChunk;
    return saveChunks([{ ...chunk, rows: [...chunk.rows, encodePing(ping)] }]);
  }

  /** The oldest pings that fit one request. `removeBatch` keeps the pings that were added meanwhile. */
  function peekBatch(reservationId) {
    const chunks = listChunks(reservationId).slice(0, MAX_CHUNKS_PER_BATCH);
    const omitSentRows = (chunk) => ({
      ...chunk,
      rows: chunksByKey.get(getChunkKey(chunk))?.rows.slice(chunk.rows.length) ?? [],
    });
    return { pings: chunks.flatMap(decodeChunk), removeBatch: () => saveChunks(chunks.map(omitSentRows)) };
  }

  return {
    addPing,
    peekBatch,
    listPings: (reservationId) => listChunks(reservationId).flatMap(decodeChunk),
    countPings: (reservationId) => listChunks(reservationId).reduce((sum, { rows }) => sum + rows.length, 0),
    removePings: (reservationId) =>
      saveChunks(listChunks(reservationId).map((chunk) => ({ ...chunk, rows: [] }))),
  };
}
