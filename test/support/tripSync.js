import { createApiClient } from '@redlane/common/api/client';
import { createQueryClient } from '@redlane/common/queries/queryClient';
import { createConnectionStore } from '../../src/stores/connectionStore';
import { createSettingsStore } from '../../src/stores/settingsStore';
import { createEntryStorage } from '../../src/sync/entryStorage';
import { createTripSync } from '../../src/sync/trips/tripSync';
import { addCleanup } from './cleanups';
import { createTestDevice } from './device';
import { startNetworkProxy } from './networkProxy';

/**
 * A driver's trip queue without the app or the sync loop: nothing is sent until `sendAll`.
 * Pass the `device` of an earlier one to restart it.
 */
export async function launchTripSync(driver, device = createTestDevice()) {
  const network = await startNetworkProxy();
  const connectionStore = createConnectionStore();
  const queryClient = createQueryClient({ gcTime: Infinity });
  const trips = await createTripSync({
    userId: driver.id,
    apiClient: createApiClient({ baseUrl: network.apiUrl, getToken: () => driver.token }),
    device,
    queryClient,
    settingsStore: createSettingsStore(device),
    connectionStore,
    entryStorage: createEntryStorage(device.storage, `user:${driver.id}`),
    requestSync() {},
  });
  addCleanup(trips.stop);
  await trips.refreshSharing();

  return {
    trips,
    device,
    network,
    queryClient,
    connectionStore,
    getState: trips.store.getState,
    /** The last path segment of each write so far, such as "start". */
    listWrites: () =>
      network.requestLines.filter((line) => !line.startsWith('GET')).map((line) => line.split('/').at(-1)),
    async startTrip(reservation, tappedAtMs) {
      await trips.startTrip(reservation, tappedAtMs);
      await trips.refreshSharing();
    },
    async sendAll() {
      let hasSent = true;
      while (hasSent) hasSent = await trips.sendNext();
    },
    restart() {
      trips.stop();
      return launchTripSync(driver, device);
    },
  };
}
