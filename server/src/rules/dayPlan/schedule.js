import { getLinkCost } from './costs.js';
import { getCurrentAssignments } from './day.js';
import { isDriverEligible, isVehicleEligible } from './eligibility.js';

/**
 * @typedef {{ resource: object, trips: object[] }} Route The trips of one vehicle or driver, in start order.
 *
 * @typedef {object} Schedule
 * @property {Map<string, { vehicleId: string, driverId: string }>} assignments By trip id.
 * @property {Map<string, Route>} vehicleRoutes By vehicle id.
 * @property {Map<string, Route>} driverRoutes By driver id.
 */

function createRoutes(resources) {
  return new Map(resources.map((resource) => [resource.id, { resource, trips: [] }]));
}

function findInsertionIndex(route, instant) {
  return route.trips.findLastIndex((trip) => trip.startAt < instant) + 1;
}

/** What precedes and follows the position `index` of a route. `next` is null when nothing follows. */
export function getGap({ resource, trips }, index) {
  return {
    previous: index > 0 ? trips[index - 1] : resource.origin,
    next: index < trips.length ? trips[index] : resource.nextTrip,
  };
}

export function findGap(route, instant) {
  return getGap(route, findInsertionIndex(route, instant));
}

function isInTime(day, { previous, next }, trip) {
  return getLinkCost(day, previous, trip) < Infinity && getLinkCost(day, trip, next) < Infinity;
}

export function canVehicleTake(day, route, trip) {
  return isVehicleEligible(route.resource, trip) && isInTime(day, findGap(route, trip.startAt), trip);
}

export function canDriverTake(day, route, trip) {
  return isDriverEligible(route.resource, trip) && isInTime(day, findGap(route, trip.startAt), trip);
}

export function insertIntoRoute(route, trip) {
  route.trips.splice(findInsertionIndex(route, trip.startAt), 0, trip);
}

export function assignTrip(schedule, trip, { vehicleId, driverId }) {
  schedule.assignments.set(trip.id, { vehicleId, driverId });
  insertIntoRoute(schedule.vehicleRoutes.get(vehicleId), trip);
  insertIntoRoute(schedule.driverRoutes.get(driverId), trip);
}

/** @returns {Schedule} It holds `assignments` without checking them. */
export function buildSchedule(day, assignments) {
  const schedule = {
    assignments: new Map(),
    vehicleRoutes: createRoutes(day.vehicles),
    driverRoutes: createRoutes(day.drivers),
  };
  for (const trip of day.trips) {
    if (assignments.has(trip.id)) assignTrip(schedule, trip, assignments.get(trip.id));
  }
  return schedule;
}

export function buildFixedSchedule(day) {
  return buildSchedule(day, getCurrentAssignments(day.trips.filter((trip) => trip.isFixed)));
}

/** The ids of the vehicles that a driver's route uses. */
export function getVehicleIds(schedule, driverRoute) {
  return new Set(driverRoute.trips.map((trip) => schedule.assignments.get(trip.id).vehicleId));
}
