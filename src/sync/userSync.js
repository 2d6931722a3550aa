import { z } from 'zod';
import { createSyncStore } from '../stores/syncStore';
import { createEntryStorage } from './entryStorage';
import { createReminderScheduler } from './reminders/reminderScheduler';
import { createReportSync } from './reports/reportSync';
import { createSyncLoop } from './syncLoop';
import { createTripSync } from './trips/tripSync';

const LAST_SYNC_KEY = 'lastSyncAt';

/** One user's persistent queues, the loop that sends them, and their reminders. Another user of the phone never sees them. */
export async function createUserSync({
  userId,
  apiClient,
  device,
  queryClient,
  settingsStore,
  sessionStore,
  connectionStore,
}) {
  const entryStorage = createEntryStorage(device.storage, `user:${userId}`);
  const syncStore = createSyncStore(await entryStorage.readEntry(LAST_SYNC_KEY, z.number()));
  let syncLoop = null;

  // A queue may ask while it is being restored; the session starts the first pass afterwards.
  const requestSync = () => syncLoop?.requestSync();

  async function recordSyncTime() {
    if (connectionStore.getState().isOffline) return;
    const lastSyncAt = Date.now();
    syncStore.setState({ lastSyncAt });
    await Promise.allSettled([entryStorage.writeEntry(LAST_SYNC_KEY, lastSyncAt)]);
  }

  const dependencies = {
    userId,
    apiClient,
    device,
    queryClient,
    settingsStore,
    sessionStore,
    connectionStore,
    entryStorage,
    requestSync,
  };
  const reports = await createReportSync(dependencies);
  const trips = await createTripSync(dependencies).catch((error) => {
    reports.stop();
    throw error;
  });
  syncLoop = createSyncLoop({ queues: [trips, reports], syncStore, onPassCompleted: recordSyncTime });

  /** The user's own request, which also retries the reports that got 403. */
  function syncNow() {
    reports.retryForbiddenReports();
    return requestSync();
  }

  function stopUserSync() {
    syncLoop.stop();
    trips.stop();
    reports.stop();
  }

  const reminders = createReminderScheduler(device.reminders);
  return { trips, reports, reminders, syncStore, requestSync, syncNow, stop: stopUserSync };
}
