import { serialize } from 'node:v8';
import PQueue from 'p-queue';
import { Piscina } from 'piscina';
import { ApiError } from '../errors/ApiError.js';
import { LIMITS } from '../schemas/limits.js';
import { convertToCellValues } from './cellValues.js';

const IDLE_TIMEOUT_MS = 10_000;

// A workbook is built whole in memory and takes seconds of CPU time, so one is built at a time, off the main thread.
const workbookQueue = new PQueue({ concurrency: 1 });
const workerPool = new Piscina({
  filename: new URL('./xlsxWorkbook.js', import.meta.url).href,
  name: 'renderWorkbook',
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: IDLE_TIMEOUT_MS,
});

export function assertWithinXlsxLimits({ rowCount, byteCount = 0 }) {
  if (rowCount <= LIMITS.maxXlsxExportRows && byteCount <= LIMITS.maxXlsxExportBytes) return;
  throw new ApiError(
    'export_too_large',
    `An XLSX export holds at most ${LIMITS.maxXlsxExportRows} rows and ${LIMITS.maxXlsxExportBytes} bytes of ` +
      'cell values. Use format=csv, which has no limit, or narrow the filters',
  );
}

/** Serializing batch by batch keeps the transfer to the worker from stalling the event loop. */
async function serializeBatches({ batches, ...sheet }) {
  const serializedBatches = [];
  const size = { rowCount: 0, byteCount: 0 };
  for await (const records of batches) {
    serializedBatches.push(serialize(convertToCellValues(records, sheet)));
    size.rowCount += records.length;
    size.byteCount += serializedBatches.at(-1).length;
    assertWithinXlsxLimits(size);
  }
  return serializedBatches;
}

export function createXlsxBuffer(sheet) {
  const { title, columns, language } = sheet;
  return workbookQueue.add(async () => {
    const serializedBatches = await serializeBatches(sheet);
    return Buffer.from(await workerPool.run({ title, columns, language, serializedBatches }));
  });
}
