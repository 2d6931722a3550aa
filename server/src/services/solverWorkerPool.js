import { Piscina } from 'piscina';

const IDLE_TIMEOUT_MS = 60_000;

// Solving takes up to seconds of CPU time, during which the main thread would answer no request.
const workerPool = new Piscina({ minThreads: 0, maxThreads: 1, idleTimeout: IDLE_TIMEOUT_MS });

/** Runs solveDay in a worker thread, one day at a time. Rejects and ends the thread after `timeoutMs`. */
export function solveDayInWorker(day, timeoutMs) {
  const filename = new URL('../rules/dayPlan/solver.js', import.meta.url).href;
  return workerPool.run(day, { filename, name: 'solveDay', signal: AbortSignal.timeout(timeoutMs) });
}
