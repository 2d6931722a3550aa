import { Piscina } from 'piscina';

const IDLE_TIMEOUT_MS = 60_000;

// Laying out text takes up to seconds of CPU time, during which the main thread would answer no request.
// With two threads, a report does not wait for a long statement.
const workerPool = new Piscina({ minThreads: 0, maxThreads: 2, idleTimeout: IDLE_TIMEOUT_MS });

/** Runs the function `name` of a module in this directory in a worker thread. */
async function renderInWorker(modulePath, name, options) {
  const filename = new URL(modulePath, import.meta.url).href;
  return Buffer.from(await workerPool.run(options, { filename, name }));
}

export function renderReportPdfInWorker(options) {
  return renderInWorker('./reportPdf.js', 'renderReportPdf', options);
}

export function renderStatementPdfInWorker(options) {
  return renderInWorker('./statementPdf.js', 'renderStatementPdf', options);
}
