import { getAccount, signOut as requestSignOut } from '@redlane/common/api/auth';
import { createStore } from 'zustand/vanilla';

const TOKEN_KEY = 'redlane.token';

/** The signed-in user of this browser. With a `token` and no `account`, the account is loading or `loadError` is set. */
export function createSession({ apiClient, queryClient }) {
  const store = createStore(() => ({
    token: localStorage.getItem(TOKEN_KEY),
    account: null,
    loadError: null,
    endReason: null,
    hasSignedOut: false,
  }));

  const isCurrentToken = (token) => token !== null && token === store.getState().token;

  function replaceSession({ token = null, account = null, endReason = null }) {
    store.setState({ token, account, endReason, loadError: null, hasSignedOut: !token && !endReason });
    queryClient.clear();
  }

  function closeSession(endReason) {
    localStorage.removeItem(TOKEN_KEY);
    replaceSession({ endReason });
  }

  /** Starts the session of a token from sign-in, sign-up or set-password. */
  async function startSession(token) {
    const account = await getAccount(apiClient, token);
    localStorage.setItem(TOKEN_KEY, token);
    replaceSession({ token, account });
  }

  /** Never rejects: the last known account stays in use. */
  async function refreshAccount() {
    const { token } = store.getState();
    if (!token) return;
    const changes = await getAccount(apiClient).then(
      (account) => ({ account, loadError: null }),
      (loadError) => ({ loadError }),
    );
    if (isCurrentToken(token)) store.setState(changes);
  }

  async function signOut() {
    const requestPromise = requestSignOut(apiClient);
    closeSession(null);
    await Promise.allSettled([requestPromise]);
  }

  function handleError(error, token) {
    if (!isCurrentToken(token)) return;
    if (error.status === 401) closeSession(error.code);
    if (error.status === 403) refreshAccount();
  }

  window.addEventListener('focus', refreshAccount);
  // Another tab signed in or out.
  window.addEventListener('storage', ({ key, newValue }) => {
    if (key !== TOKEN_KEY) return;
    replaceSession({ token: newValue });
    refreshAccount();
  });

  return { store, start: startSession, refreshAccount, signOut, handleError };
}
