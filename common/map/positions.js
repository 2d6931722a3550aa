// A still phone sends a ping every 60 s, so this is three missed pings.
const TRIP_STALE_AFTER_MS = 3 * 60 * 1000;
// A parked vehicle sends nothing. Its position is doubtful only after more than a weekend.
const PARKED_STALE_AFTER_MS = 3 * 24 * 60 * 60 * 1000;

export function isPositionStale({ recordedAt, isOnTrip }, now) {
  if (!recordedAt) return false;
  return now - new Date(recordedAt) > (isOnTrip ? TRIP_STALE_AFTER_MS : PARKED_STALE_AFTER_MS);
}

/** For a vehicle, or an item of GET /vehicles/positions. */
export function isVehicleStale({ status, lastSeenAt }, now) {
  return isPositionStale({ recordedAt: lastSeenAt, isOnTrip: status === 'in_use' }, now);
}

/** The vehicle's last `{ lat, lng }`, or null. */
export function getVehiclePoint({ lastLat, lastLng }) {
  return lastLat === null ? null : { lat: lastLat, lng: lastLng };
}
