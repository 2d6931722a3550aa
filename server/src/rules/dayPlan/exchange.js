import { getChangeCost, getEmptyGapCost, getLinkCost } from './costs.js';
import { listMovableTrips } from './day.js';
import { isVehicleEligible } from './eligibility.js';
import { findMinimumCostPairs } from './minimumCostPairs.js';
import { findGap } from './schedule.js';

const MAX_CUT_COUNT = 12;

/** Start times spread evenly over the movable trips, beginning with the first. */
function listCutTimes(day) {
  const trips = listMovableTrips(day);
  const step = Math.ceil(trips.length / MAX_CUT_COUNT);
  return new Set(trips.filter((_, index) => index % step === 0).map((trip) => trip.startAt));
}

/** Splits a route into its `segment`, the trips from `cutTime` up to the next fixed one, and the rest. */
function cutRoute({ resource, trips }, cutTime) {
  const nextFixedTrip = trips.find((trip) => trip.isFixed && trip.startAt >= cutTime);
  const endTime = nextFixedTrip?.startAt ?? Infinity;
  const segment = trips.filter((trip) => trip.startAt >= cutTime && trip.startAt < endTime);
  const remainingTrips = trips.filter((trip) => !segment.includes(trip));
  return { resource, segment, remainingTrips, gap: findGap({ resource, trips: remainingTrips }, cutTime) };
}

function getSegmentCost(day, { resource, gap }, segment) {
  if (segment.length === 0) return getEmptyGapCost(day, gap);
  const linkCost = getLinkCost(day, gap.previous, segment[0]) + getLinkCost(day, segment.at(-1), gap.next);
  if (linkCost === Infinity || !segment.every((trip) => isVehicleEligible(resource, trip))) return Infinity;
  return segment.reduce((sum, trip) => sum + getChangeCost(trip, resource), linkCost);
}

function exchangeSegmentsAt(day, routes, cutTime) {
  const cuts = routes.map((route) => cutRoute(route, cutTime));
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
 * Improves valid vehicle routes: at several times of the day, deals what follows among the vehicles at least cost.
 * Each vehicle keeping its own segment is one of the solutions, so no step makes the routes worse.
 */
export function exchangeSegments(day, routes) {
  return [...listCutTimes(day)].reduce(
    (currentRoutes, cutTime) => exchangeSegmentsAt(day, currentRoutes, cutTime),
    routes,
  );
}
