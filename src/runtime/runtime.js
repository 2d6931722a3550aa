import { createApiClient } from '@redlane/common/api/client';
import { createQueryClient } from '@redlane/common/queries/queryClient';
import { createConnectionStore } from '../stores/connectionStore';
import { createSessionStore } from '../stores/sessionStore';
import { createSettingsStore } from '../stores/settingsStore';
import { createConnectionMonitor } from './connectionMonitor';
import { createSession } from './session';

/** Everything that outlives a screen. It is built per <App>, so that no module holds state. */
export function createRuntime({ device, apiUrl }) {
  const settingsStore = createSettingsStore(device);
  const sessionStore = createSessionStore();
  const connectionStore = createConnectionStore();
  // Queries stay in memory for the whole run, because the persisted cache is a copy of it.
  const queryClient = createQueryClient({ gcTime: Infinity });
  const apiClient = createClientForToken(() => sessionStore.getState().token);

  const connectionMonitor = createConnectionMonitor({
    device,
    apiClient,
    connectionStore,
    onReconnect: refreshAll,
  });
  const session = createSession({
    device,
    apiClient,
    createClientForToken,
    queryClient,
    settingsStore,
    sessionStore,
    connectionStore,
  });
  let unsubscribeFromForeground = null;

  function createClientForToken(getToken) {
    return createApiClient({
      baseUrl: apiUrl,
      getToken,
      onSuccess: (response) => connectionMonitor.handleSuccess(response),
      onError(error, token) {
        connectionMonitor.handleError(error);
        session.handleError(error, token);
      },
    });
  }

  function refreshAll() {
    session.refreshAccount();
    queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    sessionStore.getState().sync?.requestSync();
  }

  async function startRuntime() {
    connectionMonitor.start();
    unsubscribeFromForeground = device.subscribeToForeground(refreshAll);
    await Promise.allSettled([settingsStore.persist.rehydrate(), connectionMonitor.restoreClockOffset()]);
    await session.restore();
  }

  function stopRuntime() {
    connectionMonitor.stop();
    unsubscribeFromForeground();
    session.suspend();
  }

  return {
    device,
    apiUrl,
    apiClient,
    queryClient,
    settingsStore,
    sessionStore,
    connectionStore,
    session,
    start: startRuntime,
    stop: stopRuntime,
  };
}
