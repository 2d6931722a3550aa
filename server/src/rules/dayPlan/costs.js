import { getLeg } from '../legs.js';

// Costs are in km. These two order the goals: trips on time, then empty km, then the fewest changes.
export const MISSED_TRIP_COST = 1e6;
export const CHANGE_COST = 1e-7;

/** The km from `previous` to `next` that count for the day: none without a next trip, or to one of a later day. */
export function getEmptyKm(day, previous, next) {
  return !next || next.isAfterDay ? 0 : getLeg(previous, next, day.averageSpeedKmh).emptyKm;
}

/** As getEmptyKm, but Infinity when `next` cannot be reached in time. */
export function getLinkCost(day, previous, next) {
  if (!next) return 0;
  if (next.startAt < previous.endAt) return Infinity;
  const { emptyKm, isReachable } = getLeg(previous, next, day.averageSpeedKmh);
  if (!isReachable) return Infinity;
  return next.isAfterDay ? 0 : emptyKm;
}

/** The cost of a gap that gets no trip. It is finite, because a fixed trip stays even when it is out of reach. */
export function getEmptyGapCost(day, { previous, next }) {
  return Math.min(getLinkCost(day, previous, next), MISSED_TRIP_COST + getEmptyKm(day, previous, next));
}

export function getChangeCost(trip, vehicle) {
  return trip.vehicleId === vehicle.id ? 0 : CHANGE_COST;
}
