import { getChangeCost, getEmptyKm } from './costs.js';
import { listMovableTrips } from './day.js';
import { assignTrip, canDriverTake, canVehicleTake, findGap, getVehicleIds } from './schedule.js';

const VEHICLE_SWITCH_COST = 100;

function findMinCostItem(items, getCost) {
  let minimum = { item: null, cost: Infinity };
  for (const item of items) {
    const cost = getCost(item);
    if (cost < minimum.cost) minimum = { item, cost };
  }
  return minimum.item;
}

/** Lowest for a driver who already has the vehicle, highest for one who has another. */
export function getVehicleSwitchCost(driverVehicleIds, vehicleId) {
  if (driverVehicleIds.has(vehicleId)) return 0;
  return driverVehicleIds.size === 0 ? VEHICLE_SWITCH_COST : 2 * VEHICLE_SWITCH_COST;
}

/** Lowest for the trip's current driver, then for the requester of a mission. */
export function getDriverChangeCost(trip, driver) {
  if (driver.id === trip.driverId) return 0;
  return driver.id === trip.missionRequesterId ? 1 : 2;
}

/** Gives `trip` the vehicle of `vehicleRoute`, which can take it, if any driver can take it too. */
export function assignWithBestDriver(day, schedule, trip, vehicleRoute) {
  const vehicleId = vehicleRoute.resource.id;
  const driverRoute = findMinCostItem(schedule.driverRoutes.values(), (route) => {
    if (!canDriverTake(day, route, trip)) return Infinity;
    const switchCost = getVehicleSwitchCost(getVehicleIds(schedule, route), vehicleId);
    return switchCost + getDriverChangeCost(trip, route.resource);
  });
  if (driverRoute) assignTrip(schedule, trip, { vehicleId, driverId: driverRoute.resource.id });
}

export function getApproachKm(day, { previous }, trip) {
  return getEmptyKm(day, previous, trip);
}

function getAddedKm(day, { previous, next }, trip) {
  return getEmptyKm(day, previous, trip) + getEmptyKm(day, trip, next) - getEmptyKm(day, previous, next);
}

/** Adds each unassigned trip, in start order, to the vehicle for which `getKm` is lowest. Returns `schedule`. */
export function insertRemainingTrips(day, schedule, getKm = getAddedKm) {
  for (const trip of listMovableTrips(day)) {
    if (schedule.assignments.has(trip.id)) continue;
    const vehicleRoute = findMinCostItem(schedule.vehicleRoutes.values(), (route) => {
      if (!canVehicleTake(day, route, trip)) return Infinity;
      return getKm(day, findGap(route, trip.startAt), trip) + getChangeCost(trip, route.resource);
    });
    if (vehicleRoute) assignWithBestDriver(day, schedule, trip, vehicleRoute);
  }
  return schedule;
}
