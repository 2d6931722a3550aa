import {
  findDriverCandidates,
  findDriverSchedules,
  findVehicleCandidates,
  findVehicleSchedules,
} from '../models/candidates.js';
import { rankDrivers, rankVehicles, selectAssignment } from '../rules/assignment.js';

const FREE_SCHEDULE = { bookedUntil: null, hasFinishedEarly: false, absentUntil: null, bookedMinutes: 0 };

function clearSchedules(candidates) {
  return candidates.map((candidate) => ({ ...candidate, ...FREE_SCHEDULE }));
}

function applySchedules(freeCandidates, schedules) {
  const schedulesById = new Map(schedules.map((schedule) => [schedule.id, schedule]));
  return freeCandidates.map((candidate) =>
    schedulesById.has(candidate.id) ? { ...candidate, ...schedulesById.get(candidate.id) } : candidate,
  );
}

/**
 * Returns a findAutomaticAssignment for the many reservations of one transaction. It reads the vehicles and drivers
 * once, and for each reservation only the schedules of those that are not free.
 */
export function createAssignmentFinder() {
  let freeVehicles;
  let freeDrivers;

  return async function findAssignment(context, reservation) {
    freeVehicles ??= clearSchedules(await findVehicleCandidates(context, reservation));
    freeDrivers ??= clearSchedules(await findDriverCandidates(context, reservation));
    const vehicles = applySchedules(freeVehicles, await findVehicleSchedules(context, reservation));
    const drivers = applySchedules(freeDrivers, await findDriverSchedules(context, reservation));
    return selectAssignment(
      {
        vehicles: rankVehicles(vehicles, reservation, context.organization.timeZone),
        drivers: rankDrivers(drivers, reservation),
      },
      reservation,
    );
  };
}
