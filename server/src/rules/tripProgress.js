import { addMinutes } from 'date-fns/addMinutes';
import { max as getLatestDate } from 'date-fns/max';
import { estimateTravel, getHaversineDistanceKm } from './travel.js';

export function roundToThousandths(value) {
  return Math.round(value * 1000) / 1000;
}

function getFractionDone(position, pickup, destination) {
  const totalKm = getHaversineDistanceKm(pickup, destination);
  if (totalKm === 0) return 0;
  return Math.max(0, 1 - getHaversineDistanceKm(position, destination) / totalKm);
}

/**
 * A reservation's `progress`: null unless it is in progress and has a ping.
 *
 * @param {object} reservation A row with the columns of TRIP_POSITION_COLUMNS.
 */
export function getTripProgress(reservation, { now, organization }) {
  if (reservation.status !== 'in_progress' || !reservation.positionRecordedAt) return null;

  const position = { lat: reservation.positionLat, lng: reservation.positionLng };
  const pickup = { lat: reservation.pickupLat, lng: reservation.pickupLng };
  const destination = { lat: reservation.destLat, lng: reservation.destLng };
  const isPickupReached = Boolean(reservation.pickupReachedAt);
  const travel = estimateTravel(
    position,
    isPickupReached ? destination : pickup,
    organization.averageSpeedKmh,
  );

  return {
    ...position,
    recordedAt: reservation.positionRecordedAt,
    speedKmh: reservation.positionSpeedKmh,
    headingDegrees: reservation.positionHeadingDegrees,
    nextStop: isPickupReached ? 'destination' : 'pickup',
    remainingKm: roundToThousandths(travel.distanceKm),
    // The vehicle has kept moving since an old ping, but it has not arrived before now.
    estimatedArrivalAt: getLatestDate([
      addMinutes(reservation.positionRecordedAt, travel.durationMinutes),
      now,
    ]),
    fractionDone: isPickupReached ? roundToThousandths(getFractionDone(position, pickup, destination)) : 0,
  };
}
