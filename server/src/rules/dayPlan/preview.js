import { isChanged } from './day.js';
import { getMetrics, inspectTrips } from './evaluation.js';
import { getUnservedCause } from './unservedCauses.js';

function describeTrip({ id, number, startAt, endAt, passengers }) {
  return {
    reservationId: id,
    number,
    startAt: new Date(startAt).toISOString(),
    endAt: new Date(endAt).toISOString(),
    passengers,
  };
}

function describeAssignees(schedule, trip) {
  const assignment = schedule.assignments.get(trip.id);
  if (!assignment) return null;
  return {
    ...assignment,
    plate: schedule.vehicleRoutes.get(assignment.vehicleId).resource.plate,
    driverName: schedule.driverRoutes.get(assignment.driverId).resource.displayName,
  };
}

function getEmptyKmByTrip(day, schedule) {
  return new Map(inspectTrips(day, schedule).map(({ trip, emptyKm }) => [trip, emptyKm]));
}

function listChanges(day, currentSchedule, proposedSchedule) {
  const currentKm = getEmptyKmByTrip(day, currentSchedule);
  const proposedKm = getEmptyKmByTrip(day, proposedSchedule);
  return day.trips
    .filter((trip) => isChanged(trip, proposedSchedule.assignments.get(trip.id)))
    .map((trip) => ({
      ...describeTrip(trip),
      previous: describeAssignees(currentSchedule, trip),
      proposed: describeAssignees(proposedSchedule, trip),
      emptyKmChange: (proposedKm.get(trip) ?? 0) - (currentKm.get(trip) ?? 0),
    }));
}

function listUnservedTrips(day, schedule) {
  return day.trips
    .filter((trip) => !schedule.assignments.has(trip.id))
    .map((trip) => ({
      ...describeTrip(trip),
      cause: getUnservedCause(day, schedule, trip),
      wasAssigned: trip.vehicleId !== null,
    }));
}

function listAssignments(day, { assignments }) {
  return day.trips
    .filter((trip) => assignments.has(trip.id))
    .map((trip) => ({ reservationId: trip.id, ...assignments.get(trip.id) }));
}

/** The lists and metrics of the API's DayPlan. */
export function buildPreview(day, currentSchedule, proposedSchedule) {
  return {
    unservedTrips: listUnservedTrips(day, proposedSchedule),
    changes: listChanges(day, currentSchedule, proposedSchedule),
    assignments: listAssignments(day, proposedSchedule),
    currentMetrics: getMetrics(day, currentSchedule),
    proposedMetrics: getMetrics(day, proposedSchedule),
  };
}
