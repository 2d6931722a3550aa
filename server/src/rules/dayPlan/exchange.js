import { getChangeCost, getEmptyGapCost, getLinkCost } from './costs.js';
import { listMovableTrips } from './day.js';
import { isVehicleEligible } from './eligibility.js';
import { findMinimumCostPairs } from './minimumCostPairs.js';
import { findGap } from './schedule.js';

const MAX_CUT_COUNT = 24;
// Each cut prices every pair of vehicles, so a large fleet gets fewer cuts. A count keeps the result repeatable.
const MAX_PRICED_PAIR_COUNT = 6_000_000;
const SHORT_WINDOW_COUNT_PER_DAY = 6;

/** From start times spread evenly over the movable trips: a window to the end of the day, and a short one. */
function listWindows(day) {
  const startTimes = listMovableTrips(day).map((trip) => trip.startAt);
  const cutCount = Math.min(MAX_CUT_COUNT, Math.ceil(MAX_PRICED_PAIR_COUNT / day.vehicles.length ** 2));
  const step = Math.ceil(startTimes.length / cutCount);
  const shortTripCount = Math.ceil(startTimes.length / SHORT_WINDOW_COUNT_PER_DAY);
  return startTimes.flatMap((startAt, index) => {
    if (index % step !== 0) return [];
    return [
      { startAt, endAt: Infinity },
      { startAt, endAt: startTimes[index + shortTripCount] ?? Infinity },
    ];
  });
}

/** Splits a route into its `segment`, the trips that start in the window before any fixed one, and the rest. */
function cutRoute({ resource, trips }, { startAt, endAt }) {
  const nextFixedTrip = trips.find((trip) => trip.isFixed && trip.startAt >= startAt);
  const segmentEndAt = Math.min(endAt, nextFixedTrip?.startAt ?? Infinity);
  const isInSegment = (trip) => trip.startAt >= startAt && trip.startAt < segmentEndAt;
  const remainingTrips = trips.filter((trip) => !isInSegment(trip));
  const gap = findGap({ resource, trips: remainingTrips }, startAt);
  return { resource, segment: trips.filter(isInSegment), remainingTrips, gap };
}

function getSegmentCost(day, { resource, gap }, segment) {
  if (segment.length === 0) return getEmptyGapCost(day, gap);
  const linkCost = getLinkCost(day, gap.previous, segment[0]) + getLinkCost(day, segment.at(-1), gap.next);
  if (linkCost === Infinity || !segment.every((trip) => isVehicleEligible(resource, trip))) return Infinity;
  return segment.reduce((sum, trip) => sum + getChangeCost(trip, resource), linkCost);
}

function exchangeSegmentsIn(day, routes, window) {
  const cuts = routes.map((route) => cutRoute(route, window));
  const segments = cuts.map((cut) => cut.segment).filter((segment) => segment.length > 0);
  const emptyCosts = new Map(cuts.map((cut) => [cut, getSegmentCost(day, cut, [])]));
  const pairs = findMinimumCostPairs(
    segments,
    cuts,
    (segment, cut) => getSegmentCost(day, cut, segment) - emptyCosts.get(cut),
  );
  const segmentsByCut = new Map(pairs.map(([segment, cut]) => [cut, segment]));
  return cuts.map((cut) => ({
    resource: cut.resource,
    trips: [...cut.remainingTrips, ...(segmentsByCut.get(cut) ?? [])].sort(
      (first, second) => first.startAt - second.startAt,
    ),
  }));
}

/**
 * Improves valid vehicle routes: for each of many time windows, reassigns its segments among the vehicles at least cost.
 * Each vehicle keeping its own segment is one of the solutions, so no step makes the routes worse.
 */
export function exchangeSegments(day, routes) {
  return listWindows(day).reduce(
    (currentRoutes, window) => exchangeSegmentsIn(day, currentRoutes, window),
    routes,
  );
}
