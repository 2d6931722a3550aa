import { millisecondsInMinute } from 'date-fns/constants';
import { estimateTravel } from './travel.js';

/**
 * The empty drive from the end of one trip to the pickup of the next. Times are Dates or epoch milliseconds.
 *
 * @param {{ destLat: number | null, destLng: number | null, endAt: Date | number }} previousTrip With null
 *   coordinates, the position is unknown: the leg takes no time and measures `trip.fallbackApproachKm`, or 0.
 * @returns {{ emptyKm: number, travelMinutes: number, isReachable: boolean }}
 */
export function getLeg(previousTrip, trip, averageSpeedKmh) {
  const to = { lat: trip.pickupLat, lng: trip.pickupLng };
  const isOriginUnknown = previousTrip.destLat === null;
  const from = isOriginUnknown ? to : { lat: previousTrip.destLat, lng: previousTrip.destLng };
  const { distanceKm, durationMinutes } = estimateTravel(from, to, averageSpeedKmh);
  return {
    emptyKm: isOriginUnknown ? (trip.fallbackApproachKm ?? 0) : distanceKm,
    travelMinutes: durationMinutes,
    isReachable: durationMinutes * millisecondsInMinute <= trip.startAt - previousTrip.endAt,
  };
}

/**
 * The leg before each of one vehicle's or driver's `trips`, which are in start order.
 *
 * @param {object} [origin] Where and from when it is free before the first trip, in the shape of a previous trip.
 *   Without it, the first leg has no length and is reachable.
 */
export function listLegs(trips, averageSpeedKmh, origin = { destLat: null, destLng: null, endAt: 0 }) {
  return trips.map((trip, index) => getLeg(trips[index - 1] ?? origin, trip, averageSpeedKmh));
}
