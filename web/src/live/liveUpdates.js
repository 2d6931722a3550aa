import { patchFleet } from './fleetPatcher';
import { createPositionPatcher } from './positionPatcher';
import { createQueryInvalidator } from './queryInvalidator';
import { connectStream } from './streamConnection';

const REFRESH_INTERVAL_MS = 60_000;
// What changes without an event: alerts and due dates with time, estimates with pings, reports with their photos.
const REFRESHED_QUERY_NAMES = [
  'dashboard',
  'tripTrends',
  'reservations',
  'reservationCounts',
  'vehicles',
  'tracks',
  'reports',
];

/** Keeps the query cache and the account current. Returns a function that stops it. */
export function startLiveUpdates({ queryClient, session }, token, onConnectionChange) {
  const getAccount = () => session.store.getState().account;
  const invalidator = createQueryInvalidator(queryClient);
  const patcher = createPositionPatcher(queryClient, getAccount);

  function handleReady() {
    onConnectionChange(true);
    session.refreshAccount();
    invalidator.invalidateEverything();
  }

  function handleRecordUpdate(update) {
    const { user, organization } = getAccount() ?? {};
    if ([user?.id, user?.profileId, user?.clientId, organization?.id].includes(update.id))
      session.refreshAccount();
    invalidator.invalidateRecord(update);
  }

  function handleVehicleUpdate({ items }) {
    if (!patchFleet(queryClient, items)) invalidator.invalidateNames(['vehiclePositions']);
  }

  // The server ends a stream when its user's access changes. The account then shows it, or signs the user out.
  function handleDisconnect() {
    onConnectionChange(false);
    session.refreshAccount();
  }

  const closeStream = connectStream({
    token,
    handlers: {
      ready: handleReady,
      'record.updated': handleRecordUpdate,
      'vehicles.updated': handleVehicleUpdate,
      'positions.updated': patcher.addPositions,
    },
    onDisconnect: handleDisconnect,
  });
  const refreshTimer = setInterval(
    () => invalidator.invalidateNames(REFRESHED_QUERY_NAMES),
    REFRESH_INTERVAL_MS,
  );

  return function stopLiveUpdates() {
    closeStream();
    clearInterval(refreshTimer);
    patcher.stopPatching();
  };
}
