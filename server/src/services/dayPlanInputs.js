import { ApiError } from '../errors/ApiError.js';
import {
  countDayInputs,
  findDayDrivers,
  findDayFingerprint,
  findDayTrips,
  findDayVehicles,
} from '../models/dayPlanInputs.js';
import { getDayBounds } from '../rules/calendar.js';
import { buildDay } from '../rules/dayPlan/day.js';
import { LIMITS } from '../schemas/limits.js';

export async function assertDayWithinLimits(context, date) {
  const { maxDayPlanTrips, maxDayPlanVehicles } = LIMITS;
  const bounds = getDayBounds(date, context.organization.timeZone);
  const { tripCount, vehicleCount } = await countDayInputs(context, bounds);
  if (tripCount <= maxDayPlanTrips && vehicleCount <= maxDayPlanVehicles) return;
  throw new ApiError(
    'day_plan_too_large',
    `Expected at most ${maxDayPlanTrips} trips and ${maxDayPlanVehicles} vehicles, found ${tripCount} and ${vehicleCount}`,
  );
}

/** The solver's input for `date`, and the fingerprint of the reservations in it. */
export async function loadDay(context, date) {
  const { timeZone, averageSpeedKmh } = context.organization;
  const bounds = getDayBounds(date, timeZone);
  // The fingerprint is read first, so that a change between the reads makes the plan stale.
  const fingerprint = await findDayFingerprint(context, bounds);
  const trips = await findDayTrips(context, bounds);
  const vehicleIds = trips.map((trip) => trip.vehicleId).filter(Boolean);
  const driverIds = trips.map((trip) => trip.driverId).filter(Boolean);
  const vehicles = await findDayVehicles(context, bounds, vehicleIds);
  const drivers = await findDayDrivers(context, { date, ...bounds }, driverIds);
  const day = buildDay({ trips, vehicles, drivers }, { now: context.now, timeZone, averageSpeedKmh });
  return { day, fingerprint };
}
