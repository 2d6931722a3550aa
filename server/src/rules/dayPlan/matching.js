import { hasEnoughSeats } from '../assignment.js';
import { CHANGE_COST, getChangeCost, getEmptyGapCost, getLinkCost, MISSED_TRIP_COST } from './costs.js';
import { listMovableTrips } from './day.js';
import { isDriverEligible, isVehicleEligible } from './eligibility.js';
import { findMinimumCostPairs } from './minimumCostPairs.js';
import { buildFixedSchedule, canVehicleTake, getGap, insertIntoRoute } from './schedule.js';

// The assignment problem: each row chooses its predecessor among the columns, and no predecessor is chosen twice.
// A column is `{ trip }`, or `{ gap }`: the start of a free stretch of one vehicle. A row is `{ trip }`, `{ gap }` for
// the trip that ends that stretch, or `{}`, which keeps one idle vehicle out of use. An unserved trip chooses
// itself, so that no other trip can follow it.

function listGaps(route) {
  return Array.from({ length: route.trips.length + 1 }, (_, index) => ({ route, ...getGap(route, index) }));
}

function isInsideGap(trip, { route, previous, next }) {
  const isInsideWindow = trip.startAt >= previous.endAt && (!next || trip.endAt <= next.startAt);
  return isInsideWindow && isVehicleEligible(route.resource, trip);
}

function getTripRowCost(day, trip, column) {
  if (column.trip === trip) return MISSED_TRIP_COST;
  if (column.trip) {
    const hasSameVehicle = trip.vehicleId !== null && trip.vehicleId === column.trip.vehicleId;
    return getLinkCost(day, column.trip, trip) + (hasSameVehicle ? 0 : CHANGE_COST);
  }
  const { gap } = column;
  if (!isInsideGap(trip, gap)) return Infinity;
  return getLinkCost(day, gap.previous, trip) + getChangeCost(trip, gap.route.resource);
}

function getGapRowCost(day, gap, column) {
  if (column.gap) return column.gap === gap ? getEmptyGapCost(day, gap) : Infinity;
  return isInsideGap(column.trip, gap) ? getLinkCost(day, column.trip, gap.next) : Infinity;
}

function getCost(day, row, column) {
  if (row.trip) return getTripRowCost(day, row.trip, column);
  if (row.gap) return getGapRowCost(day, row.gap, column);
  return column.gap?.route.trips.length === 0 ? 0 : Infinity;
}

/** Adds to `routes` the chains of `trips` that the assignment problem yields, on at most `maxVehicleCount`. */
function matchTrips(day, routes, trips, maxVehicleCount) {
  const gaps = routes.flatMap(listGaps);
  const idleCount = routes.filter((route) => route.trips.length === 0).length;
  const surplusCount = Math.min(idleCount, Math.max(0, routes.length - maxVehicleCount));
  const tripNodes = trips.map((trip) => ({ trip }));
  const rows = [
    ...Array.from({ length: surplusCount }, () => ({})),
    ...gaps.filter(({ next }) => next && !next.isAfterDay).map((gap) => ({ gap })),
    ...tripNodes,
  ];
  const columns = [...gaps.map((gap) => ({ gap })), ...tripNodes];
  const pairs = findMinimumCostPairs(rows, columns, (row, column) => getCost(day, row, column));
  const successors = new Map(pairs.map(([row, column]) => [column.trip ?? column.gap, row.trip]));

  // A link between two trips does not know its vehicle, so a chain can hold a trip that this vehicle cannot take.
  for (const gap of gaps) {
    for (let trip = successors.get(gap); trip; trip = successors.get(trip)) {
      if (canVehicleTake(day, gap.route, trip)) insertIntoRoute(gap.route, trip);
    }
  }
}

/** Groups trips by the smallest vehicle that can take them, largest first. */
function listSeatClasses(vehicles, trips) {
  const vehiclesBySeats = vehicles.toSorted((first, second) => first.seats - second.seats);
  const tripsBySeats = Map.groupBy(
    trips,
    (trip) => vehiclesBySeats.find((vehicle) => hasEnoughSeats(vehicle, trip.passengers))?.seats,
  );
  tripsBySeats.delete(undefined);
  return [...tripsBySeats].sort(([firstSeats], [secondSeats]) => secondSeats - firstSeats);
}

/** Vehicle routes without drivers. They are optimal when the vehicles are identical and no trip is fixed. */
export function matchVehicleRoutes(day) {
  const routes = [...buildFixedSchedule(day).vehicleRoutes.values()];
  const trips = listMovableTrips(day).filter((trip) =>
    day.drivers.some((driver) => isDriverEligible(driver, trip)),
  );
  const usableRoutes = routes.filter(({ resource }) =>
    trips.some((trip) => isVehicleEligible(resource, trip)),
  );
  const driverCount = day.drivers.filter((driver) =>
    trips.some((trip) => isDriverEligible(driver, trip)),
  ).length;

  const usableVehicles = usableRoutes.map((route) => route.resource);
  for (const [seats, classTrips] of listSeatClasses(usableVehicles, trips)) {
    const classRoutes = usableRoutes.filter((route) => route.resource.seats >= seats);
    matchTrips(day, classRoutes, classTrips, driverCount);
  }
  return routes;
}
