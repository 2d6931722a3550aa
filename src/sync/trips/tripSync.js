import { createStore } from 'zustand/vanilla';

export async function createTripSync() {
  return { store: createStore(() => ({ unsentCount: 0 })), sendNext: async () => false, stop() {} };
}
