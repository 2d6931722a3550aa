import { getCurrentAssignments, listMovableTrips } from './day.js';
import { getMetrics, listInvalidTripIds } from './evaluation.js';
import { listAssignments } from './preview.js';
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

/** The trips that break a rule when only `changes` are made, but for unchanged ones that already do. */
export function listConflictingTripIds(day, changes) {
  const changedTripIds = new Set(changes.map((change) => change.reservationId));
  const alreadyInvalidIds = new Set(listInvalidTripIds(day, buildChangedSchedule(day, [])));
  return listInvalidTripIds(day, buildChangedSchedule(day, changes)).filter(
    (tripId) => changedTripIds.has(tripId) || !alreadyInvalidIds.has(tripId),
  );
}

/** `preview` as it stands without the changes of `excludedIds`. */
export function excludeChanges(day, preview, excludedIds) {
  const isIncluded = ({ reservationId }) => !excludedIds.has(reservationId);
  const changes = preview.changes.filter(isIncluded);
  const schedule = buildChangedSchedule(day, changes);
  return {
    ...preview,
    unservedTrips: preview.unservedTrips.filter(isIncluded),
    changes,
    assignments: listAssignments(day, schedule),
    proposedMetrics: getMetrics(day, schedule),
  };
}
