import { MISSED_TRIP_COST } from './costs.js';
import {
  assignWithBestDriver,
  getDriverChangeCost,
  getVehicleSwitchCost,
  insertRemainingTrips,
} from './insertion.js';
import { findMinimumCostPairs } from './minimumCostPairs.js';
import { assignTrip, buildFixedSchedule, canDriverTake, canVehicleTake, getVehicleIds } from './schedule.js';

/** Each route with the trips that `schedule` has not assigned yet, if it has any. */
function listOpenRoutes(schedule, routes) {
  return routes
    .map(({ resource, trips }) => ({
      vehicleRoute: schedule.vehicleRoutes.get(resource.id),
      trips: trips.filter((trip) => !schedule.assignments.has(trip.id)),
    }))
    .filter(({ trips }) => trips.length > 0);
}

function assignTripByTrip(day, schedule, routes, isSelected) {
  for (const { vehicleRoute, trips } of listOpenRoutes(schedule, routes)) {
    for (const trip of trips.filter(isSelected)) {
      if (canVehicleTake(day, vehicleRoute, trip)) assignWithBestDriver(day, schedule, trip, vehicleRoute);
    }
  }
}

/** A trip that the driver can take is a gain, so that with too few drivers the longest routes get one. */
function getStaffingCost(day, { vehicleRoute, trips }, { driverRoute, vehicleIds }) {
  return trips
    .filter((trip) => canDriverTake(day, driverRoute, trip))
    .reduce(
      (sum, trip) => sum + getDriverChangeCost(trip, driverRoute.resource) - MISSED_TRIP_COST,
      getVehicleSwitchCost(vehicleIds, vehicleRoute.resource.id),
    );
}

function assignOneDriverPerRoute(day, schedule, routes) {
  const drivers = [...schedule.driverRoutes.values()].map((driverRoute) => ({
    driverRoute,
    vehicleIds: getVehicleIds(schedule, driverRoute),
  }));
  const pairs = findMinimumCostPairs(listOpenRoutes(schedule, routes), drivers, (route, driver) =>
    getStaffingCost(day, route, driver),
  );
  for (const [{ vehicleRoute, trips }, { driverRoute }] of pairs) {
    for (const trip of trips) {
      if (!canVehicleTake(day, vehicleRoute, trip) || !canDriverTake(day, driverRoute, trip)) continue;
      assignTrip(schedule, trip, { vehicleId: vehicleRoute.resource.id, driverId: driverRoute.resource.id });
    }
  }
}

/** Turns vehicle routes into a valid schedule, with one driver for each vehicle where possible. */
export function staffRoutes(day, routes) {
  const schedule = buildFixedSchedule(day);
  assignTripByTrip(day, schedule, routes, (trip) => trip.requiredDriverId);
  assignOneDriverPerRoute(day, schedule, routes);
  assignTripByTrip(day, schedule, routes, () => true);
  return insertRemainingTrips(day, schedule);
}
