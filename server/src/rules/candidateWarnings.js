import { addMinutes } from 'date-fns/addMinutes';
import { estimateTravel } from './travel.js';
import { DUE_DATE_WARNINGS } from './vehicleDueDates.js';

export const CANDIDATE_WARNINGS = [
  'finished_early',
  'previous_trip_too_far',
  'next_trip_too_far',
  'not_joined',
  ...DUE_DATE_WARNINGS,
];

function canTravelBetween(earlierTrip, laterTrip, averageSpeedKmh) {
  const from = { lat: earlierTrip.destLat, lng: earlierTrip.destLng };
  const to = { lat: laterTrip.pickupLat, lng: laterTrip.pickupLng };
  const { durationMinutes } = estimateTravel(from, to, averageSpeedKmh);
  return addMinutes(earlierTrip.endAt, Math.floor(durationMinutes)) <= new Date(laterTrip.startAt);
}

/** What the neighbouring trips of a vehicle or driver mean for `reservation`. */
export function listScheduleWarnings(candidate, reservation, averageSpeedKmh) {
  const { unavailableReason, hasFinishedEarly, previousTrip, nextTrip } = candidate;
  if (unavailableReason) return [];
  return [
    hasFinishedEarly && 'finished_early',
    previousTrip && !canTravelBetween(previousTrip, reservation, averageSpeedKmh) && 'previous_trip_too_far',
    nextTrip && !canTravelBetween(reservation, nextTrip, averageSpeedKmh) && 'next_trip_too_far',
  ].filter(Boolean);
}
