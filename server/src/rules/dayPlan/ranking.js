import { getLinkCost } from './costs.js';
import { isChanged } from './day.js';
import { getMetrics } from './evaluation.js';
import { getGap, getVehicleIds } from './schedule.js';

const EQUAL_DISTANCE_TOLERANCE_KM = 1e-6;

/** A vehicle or driver can depend on one of the day's trips to get near the first pickup of a later day. */
function countLateNextTrips(day, { vehicleRoutes, driverRoutes }) {
  return [...vehicleRoutes.values(), ...driverRoutes.values()]
    .map((route) => getGap(route, route.trips.length))
    .filter(({ previous, next }) => getLinkCost(day, previous, next) === Infinity).length;
}

function countVehicleSwitches(schedule) {
  return [...schedule.driverRoutes.values()]
    .map((route) => Math.max(0, getVehicleIds(schedule, route).size - 1))
    .reduce((sum, switchCount) => sum + switchCount, 0);
}

function scoreSchedule(day, schedule) {
  const { servedCount, emptyKm } = getMetrics(day, schedule);
  return {
    schedule,
    onTimeCount: servedCount - countLateNextTrips(day, schedule),
    emptyKm,
    switchCount: countVehicleSwitches(schedule),
    changeCount: day.trips.filter((trip) => isChanged(trip, schedule.assignments.get(trip.id))).length,
  };
}

function compareScores(first, second) {
  const kmDifference = first.emptyKm - second.emptyKm;
  return (
    second.onTimeCount - first.onTimeCount ||
    (Math.abs(kmDifference) > EQUAL_DISTANCE_TOLERANCE_KM ? kmDifference : 0) ||
    first.switchCount - second.switchCount ||
    first.changeCount - second.changeCount
  );
}

/** Most trips on time, then fewest empty km, then fewest drivers who switch vehicles, then fewest changes. */
export function selectBestSchedule(day, schedules) {
  return schedules.map((schedule) => scoreSchedule(day, schedule)).sort(compareScores)[0].schedule;
}
