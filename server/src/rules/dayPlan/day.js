import { getEarliestStartAt } from '../reservationTransitions.js';
import { getWindowDates } from '../reservationWindow.js';

/**
 * The input of the solver. Times are epoch milliseconds.
 *
 * @typedef {object} Day
 * @property {number} averageSpeedKmh
 * @property {object[]} trips Those that start on the date and have neither started nor ended, in start order.
 * @property {Resource[]} vehicles
 * @property {Resource[]} drivers
 *
 * @typedef {object} Resource A vehicle or a driver.
 * @property {{ destLat, destLng, endAt }} origin Where and from when it is free, in the shape of a previous trip.
 * @property {number} blockedUntil The latest end of its trips that precede the day or have started.
 * @property {{ pickupLat, pickupLng, startAt, isAfterDay: true } | null} nextTrip Its first trip after the day.
 */

function buildTrip({ assignMode, purpose, requesterId, ...trip }, { now, timeZone }) {
  const missionRequesterId = purpose === 'mission' ? requesterId : null;
  const isAssignedByHand = trip.status === 'assigned' && assignMode === 'manual';
  return {
    ...trip,
    ...getWindowDates(trip, timeZone),
    startAt: trip.startAt.getTime(),
    endAt: trip.endAt.getTime(),
    isFixed: isAssignedByHand || getEarliestStartAt(trip) <= now,
    missionRequesterId,
    requiredDriverId: trip.driverId === missionRequesterId ? trip.driverId : null,
  };
}

/** The later of the last position and the end of the last completed trip. */
function getLastLocation({ position, completedTrip }) {
  if (position && !(completedTrip?.completedAt > position.recordedAt)) {
    return { destLat: position.lat, destLng: position.lng };
  }
  return { destLat: completedTrip?.destLat ?? null, destLng: completedTrip?.destLng ?? null };
}

function buildResource(row, now) {
  const { position, completedTrip, previousTrip, nextTrip, ...resource } = row;
  return {
    ...resource,
    origin: previousTrip ?? { ...getLastLocation({ position, completedTrip }), endAt: now.getTime() },
    // As in automatic assignment, a trip that finished early still blocks its window.
    blockedUntil: Math.max(previousTrip?.endAt ?? 0, completedTrip?.endAt ?? 0),
    nextTrip: nextTrip && { ...nextTrip, isAfterDay: true },
  };
}

/** @returns {Day} From the rows of models/dayPlanInputs.js. */
export function buildDay({ trips, vehicles, drivers }, { now, timeZone, averageSpeedKmh }) {
  return {
    averageSpeedKmh,
    trips: trips.map((trip) => buildTrip(trip, { now, timeZone })),
    vehicles: vehicles.map((vehicle) => buildResource(vehicle, now)),
    drivers: drivers.map((driver) => buildResource(driver, now)),
  };
}

export function listMovableTrips(day) {
  return day.trips.filter((trip) => !trip.isFixed);
}

/** @returns {Map<string, { vehicleId: string, driverId: string }>} The stored assignments of `trips`, by trip id. */
export function getCurrentAssignments(trips) {
  const assignedTrips = trips.filter((trip) => trip.vehicleId);
  return new Map(assignedTrips.map(({ id, vehicleId, driverId }) => [id, { vehicleId, driverId }]));
}

export function isChanged(trip, assignment) {
  return (
    trip.vehicleId !== (assignment?.vehicleId ?? null) || trip.driverId !== (assignment?.driverId ?? null)
  );
}
