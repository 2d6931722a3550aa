import {
  DRIVER_UNAVAILABLE_REASONS,
  selectAssignment,
  UNASSIGNED_CAUSES,
  VEHICLE_UNAVAILABLE_REASONS,
} from '../assignment.js';
import { getDriverReason, getVehicleReason } from './eligibility.js';
import { canDriverTake, canVehicleTake, findGap } from './schedule.js';

/** The causes that only a day plan gives, each with the nearest `unassignedCause` that a reservation can store. */
const UNASSIGNED_CAUSES_BY_PLAN_CAUSE = {
  due_soon: null,
  vehicles_too_far: 'vehicles_booked',
  drivers_too_far: 'drivers_booked',
  requester_unavailable: 'drivers_booked',
};

export const UNSERVED_CAUSES = [...UNASSIGNED_CAUSES, ...Object.keys(UNASSIGNED_CAUSES_BY_PLAN_CAUSE)];

export function convertToUnassignedCause(cause) {
  return UNASSIGNED_CAUSES.includes(cause) ? cause : UNASSIGNED_CAUSES_BY_PLAN_CAUSE[cause];
}

function getOverlapReason(route, trip) {
  const { previous, next } = findGap(route, trip.startAt);
  return previous.endAt > trip.startAt || next?.startAt < trip.endAt ? 'booked' : null;
}

/** One candidate for each reason that occurs, the free one first, as selectAssignment expects. */
function listCandidates(routes, trip, getReason, orderedReasons) {
  const reasons = new Set(
    routes.map((route) => getReason(route.resource, trip) ?? getOverlapReason(route, trip)),
  );
  return [null, ...orderedReasons]
    .filter((reason) => reasons.has(reason))
    .map((unavailableReason) => ({ unavailableReason }));
}

/** Why `schedule` has no room for `trip`. */
export function getUnservedCause(day, schedule, trip) {
  if (trip.isFixed) return 'due_soon';
  const requesterRoute = schedule.driverRoutes.get(trip.requiredDriverId);
  if (requesterRoute && !canDriverTake(day, requesterRoute, trip)) return 'requester_unavailable';

  const vehicleRoutes = [...schedule.vehicleRoutes.values()];
  const driverRoutes = [...schedule.driverRoutes.values()];
  const { unassignedCause } = selectAssignment(
    {
      vehicles: listCandidates(vehicleRoutes, trip, getVehicleReason, VEHICLE_UNAVAILABLE_REASONS),
      drivers: listCandidates(driverRoutes, trip, getDriverReason, DRIVER_UNAVAILABLE_REASONS),
    },
    { vehicleId: null, driverId: null },
  );
  if (unassignedCause) return unassignedCause;
  return vehicleRoutes.some((route) => canVehicleTake(day, route, trip))
    ? 'drivers_too_far'
    : 'vehicles_too_far';
}
