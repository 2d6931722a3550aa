import { createStore } from 'zustand/vanilla';

/** Written only by sync/syncLoop.js. */
export function createSyncStore(lastSyncAt) {
  return createStore(() => ({
    isSyncing: false,
    /** The end of the last pass that left nothing to send, in epoch milliseconds. */
    lastSyncAt,
    /** Why the last pass left something to send, or null. */
    lastError: null,
  }));
}
