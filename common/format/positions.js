import { isPositionStale, isVehicleStale } from '../map/positions';
import { joinDetails } from './names';

/**
 * How current a position is: "Live · 8 s ago", "Last seen 5 min ago", "Position not shared" and so on.
 *
 * @param {object} locale From useLocale.
 * @param {{ recordedAt: string | null, isOnTrip: boolean, isShared?: boolean }} position
 * @returns {{ state: 'live' | 'stale' | 'parked' | 'waiting' | 'notShared' | 'unknown', text: string }}
 */
export function describePosition({ t, formatAge }, position, now) {
  const state = getPositionState(position, now);
  const age = position.recordedAt && formatAge(position.recordedAt, now);
  const lastSeenText = state === 'notShared' && age && t('map.position.stale', { age });
  return { state, text: joinDetails(t(`map.position.${state}`, { age }), lastSeenText) };
}

function getPositionState({ recordedAt, isOnTrip, isShared }, now) {
  if (isOnTrip && isShared === false) return 'notShared';
  if (!recordedAt) return isOnTrip ? 'waiting' : 'unknown';
  if (isPositionStale({ recordedAt, isOnTrip }, now)) return 'stale';
  return isOnTrip ? 'live' : 'parked';
}

/** describePosition's input for a vehicle, or for an item of GET /vehicles/positions. */
export function getVehiclePosition({ status, lastSeenAt, trip }) {
  return { recordedAt: lastSeenAt, isOnTrip: status === 'in_use', isShared: trip?.positionShared };
}

/** Why a vehicle's marker is faded: its age, or "Position not shared". Null for a current position. */
export function getStaleNote({ t, formatAge }, vehicle, now) {
  if (vehicle.trip?.positionShared === false) return t('map.position.notShared');
  return isVehicleStale(vehicle, now) ? formatAge(vehicle.lastSeenAt, now) : null;
}

/** "Marco Silva · 38 km/h · Live · 8 s ago". The speed is left out unless the position is live. */
export function describeLiveVehicle(locale, vehicle, now) {
  const { state, text } = describePosition(locale, getVehiclePosition(vehicle), now);
  const speedKmh = state === 'live' ? (vehicle.trip?.speedKmh ?? null) : null;
  const speed = speedKmh !== null && locale.t('liveMap.speed', { speed: Math.round(speedKmh) });
  return joinDetails(vehicle.trip?.driverName, speed, text);
}
