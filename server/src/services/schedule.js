import { ApiError } from '../errors/ApiError.js';
import {
  findPrecedingTrips,
  findScheduleDrivers,
  findScheduleTrips,
  findScheduleVehicles,
} from '../models/schedule.js';
import { getDayBounds } from '../rules/calendar.js';
import { addScheduleLegs } from '../rules/scheduleLegs.js';
import { LIMITS } from '../schemas/limits.js';

function assertWithinLimit(items, listName) {
  if (items.length <= LIMITS.maxScheduleItems) return;
  throw new ApiError('schedule_too_large', `Expected at most ${LIMITS.maxScheduleItems} ${listName}`);
}

function listAssignedIds(trips, fieldName) {
  return [...new Set(trips.map((trip) => trip[fieldName]))].filter(Boolean);
}

export async function getSchedule(context, date) {
  const { timeZone, averageSpeedKmh } = context.organization;
  const bounds = getDayBounds(date, timeZone);
  const trips = await findScheduleTrips(context, bounds);
  assertWithinLimit(trips, 'trips');

  const [vehicles, drivers, precedingTrips] = await Promise.all([
    findScheduleVehicles(context, date, listAssignedIds(trips, 'vehicleId')),
    findScheduleDrivers(context, date, listAssignedIds(trips, 'driverId')),
    findPrecedingTrips(context, bounds),
  ]);
  assertWithinLimit(vehicles, 'vehicles');
  assertWithinLimit(drivers, 'drivers');
  return {
    date,
    ...bounds,
    vehicles,
    drivers,
    trips: addScheduleLegs(trips, precedingTrips, averageSpeedKmh),
  };
}
