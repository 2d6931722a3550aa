import { createStore } from 'zustand/vanilla';

/** Written only by runtime/session.js. */
export function createSessionStore() {
  return createStore(() => ({
    isRestoring: true,
    token: null,
    /** @type {import('@redlane/common/api/generated/schema').Account | null} */
    account: null,
    /** The signed-in user's queues; see sync/userSync.js. */
    sync: null,
    /** The error code that ended the last session, which Sign-in explains. */
    endReason: null,
  }));
}
