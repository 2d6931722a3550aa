import { getCurrentAssignments, listMovableTrips } from './day.js';
import { listInvalidTripIds } from './evaluation.js';
import { buildSchedule } from './schedule.js';

function buildChangedSchedule(day, changes) {
  const assignments = getCurrentAssignments(day.trips);
  for (const { reservationId, proposed } of changes) {
    if (proposed) assignments.set(reservationId, proposed);
    else assignments.delete(reservationId);
  }
  return buildSchedule(day, assignments);
}

/** Whether `day`, read after the plan was made, still allows every change and the schedule that they give. */
export function areChangesValid(day, changes) {
  const movableTripIds = new Set(listMovableTrips(day).map((trip) => trip.id));
  const vehicleIds = new Set(day.vehicles.map((vehicle) => vehicle.id));
  const driverIds = new Set(day.drivers.map((driver) => driver.id));
  const isPossible = ({ reservationId, proposed }) =>
    movableTripIds.has(reservationId) &&
    (!proposed || (vehicleIds.has(proposed.vehicleId) && driverIds.has(proposed.driverId)));
  return (
    changes.every(isPossible) && listInvalidTripIds(day, buildChangedSchedule(day, changes)).length === 0
  );
}
