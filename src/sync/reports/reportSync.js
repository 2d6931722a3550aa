import { createStore } from 'zustand/vanilla';

export async function createReportSync() {
  return { store: createStore(() => ({ unsentCount: 0 })), sendNext: async () => false, stop() {} };
}
