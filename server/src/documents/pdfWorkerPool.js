import { Piscina } from 'piscina';

const IDLE_TIMEOUT_MS = 60_000;

// Laying out text takes up to seconds of CPU time, during which the main thread would answer no request.
const workerPool = new Piscina({ minThreads: 0, maxThreads: 1, idleTimeout: IDLE_TIMEOUT_MS });

/** Runs renderReportPdf in a worker thread, one document at a time. */
export async function renderReportPdfInWorker(options) {
  const filename = new URL('./reportPdf.js', import.meta.url).href;
  return Buffer.from(await workerPool.run(options, { filename, name: 'renderReportPdf' }));
}
