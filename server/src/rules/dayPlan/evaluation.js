import { listLegs } from '../legs.js';
import { getLinkCost } from './costs.js';
import { isDriverEligible, isVehicleEligible } from './eligibility.js';
import { getGap } from './schedule.js';

function inspectRoutes(day, routes, isEligible) {
  const resultsByTripId = new Map();
  for (const route of routes.values()) {
    const { resource, trips } = route;
    listLegs(trips, day.averageSpeedKmh, resource.origin).forEach((leg, index) => {
      const trip = trips[index];
      resultsByTripId.set(trip.id, {
        ...leg,
        isEligible: isEligible(resource, trip),
        isNextReachable: getLinkCost(day, trip, getGap(route, index + 1).next) < Infinity,
      });
    });
  }
  return resultsByTripId;
}

/** For each assigned trip, its vehicle's empty km and what holds for both its vehicle and its driver. */
export function inspectTrips(day, schedule) {
  const vehicleResults = inspectRoutes(day, schedule.vehicleRoutes, isVehicleEligible);
  const driverResults = inspectRoutes(day, schedule.driverRoutes, isDriverEligible);
  return day.trips
    .filter((trip) => schedule.assignments.has(trip.id))
    .map((trip) => {
      const vehicleResult = vehicleResults.get(trip.id);
      const driverResult = driverResults.get(trip.id);
      return {
        trip,
        emptyKm: vehicleResult.emptyKm,
        isEligible: vehicleResult.isEligible && driverResult.isEligible,
        isReachable: vehicleResult.isReachable && driverResult.isReachable,
        isNextReachable: vehicleResult.isNextReachable && driverResult.isNextReachable,
      };
    });
}

/** The ids of the movable trips whose assignment breaks a rule. */
export function listInvalidTripIds(day, schedule) {
  return inspectTrips(day, schedule)
    .filter((result) => !result.trip.isFixed)
    .filter((result) => !(result.isEligible && result.isReachable && result.isNextReachable))
    .map((result) => result.trip.id);
}

export function getMetrics(day, schedule) {
  const results = inspectTrips(day, schedule);
  return {
    servedCount: results.filter((result) => result.isEligible && result.isReachable).length,
    assignedCount: results.length,
    unassignedCount: day.trips.length - results.length,
    unreachableCount: results.filter((result) => !result.isReachable).length,
    emptyKm: results.reduce((sum, result) => sum + result.emptyKm, 0),
    vehicleCount: [...schedule.vehicleRoutes.values()].filter((route) => route.trips.length > 0).length,
  };
}
