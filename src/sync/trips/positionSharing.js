import { createTranslator } from '@redlane/common/locales/translator';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createTripRecorder } from './tripRecorder';

// Location can be switched off from the system's quick settings, without the app leaving the foreground.
const ACCESS_CHECK_INTERVAL_MS = 30_000;

function createPositionStore() {
  return createStore(() => ({
    /** @type {'idle' | 'sharing' | 'askable' | 'denied' | 'servicesOff' | 'failed'} */
    sharingStatus: 'idle',
    /** The trip of `trackPoints`: the active one, or the last one, whose summary still draws them. */
    reservationId: null,
    /** The trip's pings from this phone, oldest first, and then its newest fix. */
    trackPoints: [],
  }));
}

/** Keeps the phone's location updates running exactly while a trip is active and the system allows them. */
export function createPositionSharing({ device, tripQueue, settingsStore, connectionStore, requestSync }) {
  const { location } = device;
  const positionStore = createPositionStore();
  const runSerially = pLimit(1);
  let recorder = null;
  let accessTimer = null;
  let isStopped = false;

  async function recordFixes(fixes) {
    for (const fix of fixes) await recorder?.recordFix(fix);
  }

  async function startUpdates() {
    const access = await location.getAccess();
    if (access !== 'granted' || !recorder) return access;
    if (positionStore.getState().sharingStatus === 'sharing') return 'sharing';
    const t = createTranslator(settingsStore.getState().language);
    const notification = { title: t('sharing.notificationTitle'), body: t('sharing.notificationBody') };
    await location.startUpdates({ notification, onFixes: recordFixes });
    return 'sharing';
  }

  async function applyAccess() {
    if (isStopped) return;
    const reservationId = recorder?.reservationId;
    const status = reservationId ? await startUpdates().catch(() => 'failed') : 'idle';
    if (isStopped || reservationId !== recorder?.reservationId) return;

    const isPositionShared = status === 'sharing';
    positionStore.setState({ sharingStatus: status });
    if (!isPositionShared) await location.stopUpdates();
    if (!reservationId || tripQueue.findTrip(reservationId)?.isPositionShared === isPositionShared) return;
    await tripQueue.updateTrip(reservationId, { isPositionShared });
    requestSync();
  }

  /** Reads the permission again and starts or stops the updates. Calls run one after the other. */
  function refreshSharing() {
    return runSerially(applyAccess);
  }

  function followActiveTrip() {
    const reservationId = tripQueue.store.getState().activeTrip?.reservation.id;
    clearInterval(accessTimer);
    positionStore.setState({ sharingStatus: 'idle' });
    recorder = null;
    if (reservationId) {
      recorder = createTripRecorder(reservationId, {
        tripQueue,
        positionStore,
        connectionStore,
        requestSync,
      });
      accessTimer = setInterval(refreshSharing, ACCESS_CHECK_INTERVAL_MS);
    }
    refreshSharing();
  }

  const unsubscribeFromForeground = device.subscribeToForeground(refreshSharing);
  const unsubscribeFromTrips = tripQueue.store.subscribe(({ activeTrip }) => {
    if (activeTrip?.reservation.id !== recorder?.reservationId) followActiveTrip();
  });
  followActiveTrip();

  function stopSharing() {
    isStopped = true;
    recorder = null;
    clearInterval(accessTimer);
    unsubscribeFromForeground();
    unsubscribeFromTrips();
    location.stopUpdates();
  }

  return { positionStore, refreshSharing, queueLastFix: () => recorder?.queueLastFix(), stop: stopSharing };
}
