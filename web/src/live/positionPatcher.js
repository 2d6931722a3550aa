import { estimateProgress } from '@redlane/common/map/travel';

const MIN_PATCH_INTERVAL_MS = 100;

// Each of these returns its first argument unless the position is newer. The API's UTC times compare as text.

function moveVehicle(vehicle, position) {
  if (!position || position.recordedAt <= (vehicle.lastSeenAt ?? '')) return vehicle;
  const { lat, lng, recordedAt, speedKmh, headingDegrees } = position;
  const tripChanges = vehicle.trip && { trip: { ...vehicle.trip, speedKmh, headingDegrees } };
  return { ...vehicle, lastLat: lat, lastLng: lng, lastSeenAt: recordedAt, ...tripChanges };
}

function moveFleet(fleet, positionsByVehicleId) {
  const items = fleet.items.map((vehicle) => moveVehicle(vehicle, positionsByVehicleId.get(vehicle.id)));
  return items.some((vehicle, index) => vehicle !== fleet.items[index]) ? { items } : fleet;
}

function extendTrack(track, position) {
  if (!position || position.recordedAt <= (track.trackPoints.at(-1)?.recordedAt ?? '')) return track;
  const { lat, lng, speedKmh, recordedAt } = position;
  return { ...track, trackPoints: [...track.trackPoints, { lat, lng, speedKmh, recordedAt }] };
}

function advanceReservation(reservation, position, { averageSpeedKmh }) {
  if (!position || reservation.status !== 'in_progress') return reservation;
  if (position.recordedAt <= (reservation.progress?.recordedAt ?? '')) return reservation;

  const { vehicleId, reservationId, pickupReachedAt, ...point } = position;
  const newReservation = { ...reservation, pickupReachedAt };
  const estimateOptions = { averageSpeedKmh, now: Date.parse(point.recordedAt) };
  return { ...newReservation, progress: estimateProgress(newReservation, point, estimateOptions) };
}

/** Sets the data of each loaded query under `name` that `getNewData(data, recordId)` changes. */
function patchQueries(queryClient, name, getNewData) {
  for (const [queryKey, data] of queryClient.getQueriesData({ queryKey: [name] })) {
    const newData = data && getNewData(data, queryKey[1]);
    if (newData !== data) queryClient.setQueryData(queryKey, newData);
  }
}

function patchCache(queryClient, positionsByVehicleId, { organization, privileges }) {
  const positionsByTripId = new Map(
    [...positionsByVehicleId.values()].map((position) => [position.reservationId, position]),
  );
  patchQueries(queryClient, 'tracks', (track, id) => extendTrack(track, positionsByTripId.get(id)));
  patchQueries(queryClient, 'reservations', (reservation, id) =>
    advanceReservation(reservation, positionsByTripId.get(id), organization),
  );
  if (!privileges.includes('fleet.track')) return;
  patchQueries(queryClient, 'vehiclePositions', (fleet) => moveFleet(fleet, positionsByVehicleId));
  patchQueries(queryClient, 'vehicles', (vehicle, id) => moveVehicle(vehicle, positionsByVehicleId.get(id)));
}

/** Writes each vehicle's latest position into the cache, a few times a second at most and without any request. */
export function createPositionPatcher(queryClient, getAccount) {
  const positionsByVehicleId = new Map();
  let timer = null;
  let lastPatchTimeMs = -Infinity;

  function applyPositions() {
    timer = null;
    lastPatchTimeMs = performance.now();
    const account = getAccount();
    if (account) patchCache(queryClient, positionsByVehicleId, account);
  }

  function schedulePatch() {
    timer ??= setTimeout(applyPositions, lastPatchTimeMs + MIN_PATCH_INTERVAL_MS - performance.now());
  }

  function addPositions({ items }) {
    for (const position of items) {
      const knownTime = positionsByVehicleId.get(position.vehicleId)?.recordedAt ?? '';
      if (position.recordedAt > knownTime) positionsByVehicleId.set(position.vehicleId, position);
    }
    schedulePatch();
  }

  // A response may be older than a position that arrived while it was under way.
  const unsubscribe = queryClient.getQueryCache().subscribe(({ action }) => {
    if (action?.type === 'success' && !action.manual) schedulePatch();
  });

  function stopPatching() {
    unsubscribe();
    clearTimeout(timer);
  }

  return { addPositions, stopPatching };
}
