import { findDriverCandidates, findVehicleCandidates } from '../models/candidates.js';
import { rankDrivers, rankVehicles, selectAssignment } from '../rules/assignment.js';

export async function findRankedVehicles(context, reservation, vehicleId) {
  const vehicles = await findVehicleCandidates(context, reservation, vehicleId);
  return rankVehicles(vehicles, reservation, context.organization.timeZone);
}

export async function findRankedDrivers(context, reservation, driverId) {
  return rankDrivers(await findDriverCandidates(context, reservation, driverId), reservation);
}

/** The status, vehicle, driver and cause that automatic assignment gives `reservation`. Stores nothing. */
export async function findAutomaticAssignment(context, reservation) {
  const vehicles = await findRankedVehicles(context, reservation);
  const drivers = await findRankedDrivers(context, reservation);
  return selectAssignment({ vehicles, drivers }, reservation);
}
