import { createStore } from 'zustand/vanilla';

/** Written only by runtime/connectionMonitor.js. */
export function createConnectionStore() {
  return createStore((_, getState) => ({
    isOffline: false,
    clockOffsetMs: 0,
    /** Corrects a time of the phone's clock, in epoch milliseconds, by its last known offset from the server's. */
    getServerTimeMs: (phoneTimeMs = Date.now()) => phoneTimeMs + getState().clockOffsetMs,
  }));
}
