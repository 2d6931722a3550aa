import { getAccount, signOut as requestSignOut } from '@redlane/common/api/auth';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createUserSync } from '../sync/userSync';
import { dropOutOfScopeQueries } from './accessLoss';
import { persistQueryCache } from './queryCache';
import { createSessionStorage } from './sessionStorage';

/** Opens and closes the signed-in user's session: token, account, read cache, queues and reminders. */
export function createSession({
  device,
  apiClient,
  createClientForToken,
  queryClient,
  settingsStore,
  sessionStore,
  connectionStore,
}) {
  const sessionStorage = createSessionStorage(device);
  let queryCache = null;
  let isSuspended = false;

  const isCurrentToken = (token) => token !== null && token === sessionStore.getState().token;

  async function openSession(token, account) {
    const userId = account.user.id;
    // A write that was answered after the last sign-out may have cached its record.
    queryClient.clear();
    queryCache = await persistQueryCache(queryClient, device.storage, userId);
    // The queues get a client of their own, so that they can never send under the next user's token.
    const sync = await createUserSync({
      userId,
      apiClient: createClientForToken(() => token),
      device,
      queryClient,
      settingsStore,
      sessionStore,
      connectionStore,
    }).catch((cause) => {
      queryCache.stop();
      queryClient.clear();
      throw Object.assign(new Error(`Cannot read the queues of user ${userId}`, { cause }), {
        code: 'storage_read_failed',
      });
    });
    sessionStore.setState({ isRestoring: false, token, account, sync, endReason: null });
    if (isSuspended) suspendSession();
    else sync.requestSync();
  }

  /** Unsent work stays on the phone and is sent when its author signs in again. */
  async function closeSession(endReason) {
    const { sync } = sessionStore.getState();
    sessionStore.setState({ token: null, account: null, sync: null, endReason });
    sync.stop();
    await Promise.allSettled([queryCache.clear(), sessionStorage.clear(), sync.reminders.clear()]);
  }

  /** Never rejects: when the stored session cannot be opened, Sign-in says why. */
  async function restoreSession() {
    const storedSession = await sessionStorage.read();
    if (!storedSession) {
      // The app may have been killed during a sign-out, before the reminders were cleared.
      await Promise.allSettled([device.reminders.removeAll()]);
      sessionStore.setState({ isRestoring: false });
      return;
    }
    await openSession(storedSession.token, storedSession.account).then(refreshAccount, (error) =>
      sessionStore.setState({ isRestoring: false, endReason: error.code ?? 'unknown' }),
    );
  }

  /** Starts the session of a token from sign-in, sign-up or set-password. */
  async function startSession(token) {
    const account = await getAccount(apiClient, token);
    // On a full phone the session lasts until the app ends, which is enough to send the unsent work.
    await Promise.allSettled([sessionStorage.write({ token, account })]);
    await openSession(token, account);
  }

  /** Never rejects: the last known account stays in use, and handleError has dealt with a 401. */
  async function refreshAccount() {
    const { token } = sessionStore.getState();
    if (!token || isSuspended) return;
    const account = await getAccount(apiClient).catch(() => null);
    if (!account || !isCurrentToken(token)) return;
    const previousAccount = sessionStore.getState().account;
    dropOutOfScopeQueries(queryClient, previousAccount, account);
    // An unchanged account keeps its identity. A new object would render every screen and row that reads it.
    sessionStore.setState({ account: replaceEqualDeep(previousAccount, account) });
    await Promise.allSettled([sessionStorage.writeAccount(account)]);
  }

  /** Works offline too: a token that could not be revoked is erased here and expires on the server. */
  async function signOut() {
    await Promise.allSettled([requestSignOut(apiClient), closeSession(null)]);
  }

  function handleError(error, token) {
    if (!isCurrentToken(token)) return;
    if (error.status === 401) closeSession(error.code);
    if (error.status === 403) refreshAccount();
  }

  /** Stops all background work and keeps what is stored. */
  function suspendSession() {
    isSuspended = true;
    sessionStore.getState().sync?.stop();
    queryCache?.stop();
  }

  return {
    restore: restoreSession,
    start: startSession,
    refreshAccount,
    signOut,
    handleError,
    suspend: suspendSession,
  };
}
