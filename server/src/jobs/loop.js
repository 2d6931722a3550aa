import { setTimeout as delay } from 'node:timers/promises';

/**
 * Calls `runIteration(signal)` now, and again `intervalMs` after each call ends. It must not reject.
 * `stop` aborts the signal and waits for the current call.
 */
export function startLoop(runIteration, intervalMs) {
  const stopController = new AbortController();
  const { signal } = stopController;

  async function runUntilStopped() {
    while (!signal.aborted) {
      await runIteration(signal);
      // The delay rejects when the signal aborts.
      await Promise.allSettled([delay(intervalMs, null, { signal })]);
    }
  }

  const loopPromise = runUntilStopped();

  function stopLoop() {
    stopController.abort();
    return loopPromise;
  }

  return { stop: stopLoop };
}
