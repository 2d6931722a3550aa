import { checkHealth } from '@redlane/common/api/health';

const PROBE_INTERVAL_MS = 5000;
const CLOCK_OFFSET_KEY = 'clockOffsetMs';
// The Date header has a resolution of one second and arrives late, so a smaller offset is noise.
const CLOCK_OFFSET_TOLERANCE_MS = 5000;

/** Keeps connectionStore current. "Offline" means that the API does not answer, whatever the network claims. */
export function createConnectionMonitor({ device, apiClient, connectionStore, onReconnect }) {
  let probeTimer = null;
  let offlineSinceMs = 0;
  let unsubscribeFromNetwork = null;

  async function probeServer() {
    const [{ reason: error }] = await Promise.allSettled([checkHealth(apiClient)]);
    if (!error?.isUnreachable) setOffline(false);
  }

  function setOffline(isOffline) {
    if (!unsubscribeFromNetwork || connectionStore.getState().isOffline === isOffline) return;
    offlineSinceMs = isOffline ? Date.now() : 0;
    connectionStore.setState({ isOffline });
    clearInterval(probeTimer);
    if (isOffline) probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
    else onReconnect();
  }

  async function updateClockOffset(dateHeader) {
    const clockOffsetMs = Date.parse(dateHeader) - Date.now();
    const changeMs = Math.abs(clockOffsetMs - connectionStore.getState().clockOffsetMs);
    if (Number.isNaN(changeMs) || changeMs < CLOCK_OFFSET_TOLERANCE_MS) return;
    connectionStore.setState({ clockOffsetMs });
    // When storage is full, the offset still holds until the app restarts.
    await Promise.allSettled([device.storage.setItem(CLOCK_OFFSET_KEY, String(clockOffsetMs))]);
  }

  return {
    start() {
      unsubscribeFromNetwork = device.subscribeToNetwork((isConnected) => {
        if (!isConnected) setOffline(true);
        else if (connectionStore.getState().isOffline) probeServer();
      });
    },
    stop() {
      unsubscribeFromNetwork();
      unsubscribeFromNetwork = null;
      clearInterval(probeTimer);
    },
    async restoreClockOffset() {
      connectionStore.setState({
        clockOffsetMs: Number(await device.storage.getItem(CLOCK_OFFSET_KEY)) || 0,
      });
    },
    handleSuccess({ headers, config }) {
      // The answer to a call that preceded the outage says nothing about the connection now.
      if (config.sentAtMs >= offlineSinceMs) setOffline(false);
      // A response that may come from an HTTP cache carries an old Date.
      if (headers['cache-control'] === 'no-store') updateClockOffset(headers.date);
    },
    handleError(error) {
      if (error.isUnreachable) setOffline(true);
    },
  };
}
