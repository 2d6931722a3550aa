import { getRetryDelayMs } from './backoff';

/**
 * @typedef {object} Queue
 * @property {() => Promise<boolean>} sendNext Makes one request and returns true, or returns false when it has
 *   nothing to send. It rejects to be tried again later. It keeps a refusal as its own state.
 */

/**
 * Sends one request at a time, always from the first of `queues` that has one, and never gives up.
 * A queue that fails sits out the rest of the pass, so that it does not block the others.
 *
 * @param {{ queues: Queue[], syncStore: object, onPassCompleted: () => Promise<void> }} options
 */
export function createSyncLoop({ queues, syncStore, onPassCompleted }) {
  let runPromise = null;
  let isPassRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer = null;

  async function sendFromFirstQueue(errorsByQueue) {
    for (const queue of queues) {
      if (isStopped || errorsByQueue.has(queue)) continue;
      try {
        if (await queue.sendNext()) return true;
      } catch (error) {
        errorsByQueue.set(queue, error);
      }
    }
    return false;
  }

  /** Returns the pass's first error, or null. */
  async function runPass() {
    const errorsByQueue = new Map();
    let hasSent = true;
    while (hasSent) hasSent = await sendFromFirstQueue(errorsByQueue);
    const [firstError = null] = errorsByQueue.values();
    return firstError;
  }

  async function runRequestedPasses() {
    let lastError = null;
    while (isPassRequested) {
      isPassRequested = false;
      lastError = await runPass();
      if (!lastError && !isStopped) await onPassCompleted();
    }
    runPromise = null;
    failureCount = lastError ? failureCount + 1 : 0;
    if (lastError && !isStopped) retryTimer = setTimeout(requestSync, getRetryDelayMs(failureCount));
    syncStore.setState({ isSyncing: false, lastError });
  }

  /** Starts a pass now, or right after the running one. Resolves when it has ended, and never rejects. */
  function requestSync() {
    clearTimeout(retryTimer);
    isPassRequested = true;
    runPromise ??= runRequestedPasses();
    syncStore.setState({ isSyncing: true });
    return runPromise;
  }

  function stopLoop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { requestSync, stop: stopLoop };
}
