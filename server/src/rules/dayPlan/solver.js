import { getCurrentAssignments } from './day.js';
import { listInvalidTripIds } from './evaluation.js';
import { exchangeSegments } from './exchange.js';
import { addFallbackApproaches } from './fallbackApproach.js';
import { getApproachKm, insertRemainingTrips } from './insertion.js';
import { matchVehicleRoutes } from './matching.js';
import { buildPreview } from './preview.js';
import { selectBestSchedule } from './ranking.js';
import { buildFixedSchedule, buildSchedule } from './schedule.js';
import { staffRoutes } from './staffing.js';

/** Repeats, because removing a trip can put the one after it out of reach. */
function removeInvalidTrips(day, schedule) {
  const invalidTripIds = new Set(listInvalidTripIds(day, schedule));
  if (invalidTripIds.size === 0) return schedule;
  const validAssignments = [...schedule.assignments].filter(([tripId]) => !invalidTripIds.has(tripId));
  return removeInvalidTrips(day, buildSchedule(day, new Map(validAssignments)));
}

/**
 * Plans a day and returns its preview. The current plan and the nearest-vehicle plan are among the candidates,
 * so the result is never worse than either.
 *
 * @param {import('./day.js').Day} inputDay
 */
export function solveDay(inputDay) {
  const day = addFallbackApproaches(inputDay);
  const currentSchedule = buildSchedule(day, getCurrentAssignments(day.trips));
  const validSchedule = removeInvalidTrips(day, currentSchedule);
  const bestSchedule = selectBestSchedule(day, [
    insertRemainingTrips(day, buildSchedule(day, validSchedule.assignments)),
    insertRemainingTrips(day, buildFixedSchedule(day), getApproachKm),
    staffRoutes(day, matchVehicleRoutes(day)),
  ]);
  const refinedSchedule = staffRoutes(day, exchangeSegments(day, [...bestSchedule.vehicleRoutes.values()]));
  return buildPreview(day, currentSchedule, selectBestSchedule(day, [bestSchedule, refinedSchedule]));
}
