import { addHours } from 'date-fns/addHours';
import { min as getEarliestDate } from 'date-fns/min';
import { LIMITS } from '../schemas/limits.js';
import { OPEN_STATUSES } from './reservationTransitions.js';
import { getTripProgress } from './tripProgress.js';

export const LINK_GRACE_HOURS = 1;

function getTripEndTime({ status, endAt, startedAt, completedAt, updatedAt }) {
  // A driver who forgets to end a trip must not stay visible indefinitely.
  const latestEndTime = startedAt ? addHours(startedAt, LIMITS.maxReservationHours) : endAt;
  if (status === 'completed') return getEarliestDate([completedAt, latestEndTime]);
  // A cancelled reservation is final, so updatedAt is the time of its cancellation.
  if (status === 'cancelled') return getEarliestDate([updatedAt, latestEndTime]);
  return latestEndTime;
}

export function areLinksExpired(reservation, now) {
  return now >= addHours(getTripEndTime(reservation), LINK_GRACE_HOURS);
}

export function isTripShareable(reservation, now) {
  return OPEN_STATUSES.includes(reservation.status) && !areLinksExpired(reservation, now);
}

function getPublicProgress(trip, now) {
  const organization = { averageSpeedKmh: trip.averageSpeedKmh };
  const progress = trip.positionShared ? getTripProgress(trip, { now, organization }) : null;
  if (!progress) return null;
  const { speedKmh, ...publicFields } = progress;
  return publicFields;
}

/** The allowlist of what a link's holder sees. `trip` is a row of findTrackedTrip. */
export function presentTrackedTrip(trip, now) {
  const hasVehicle = trip.vehicle !== null && trip.status !== 'cancelled';
  return {
    status: trip.status,
    timeZone: trip.timeZone,
    pickupAddress: trip.pickupAddress,
    pickupLat: trip.pickupLat,
    pickupLng: trip.pickupLng,
    destAddress: trip.destAddress,
    destLat: trip.destLat,
    destLng: trip.destLng,
    startAt: trip.startAt,
    endAt: trip.endAt,
    pickupReachedAt: trip.pickupReachedAt,
    completedAt: trip.completedAt,
    vehicle: hasVehicle ? trip.vehicle : null,
    driverFirstName: hasVehicle ? trip.driverName.split(/\s+/)[0] : null,
    positionShared: trip.positionShared,
    progress: getPublicProgress(trip, now),
  };
}
