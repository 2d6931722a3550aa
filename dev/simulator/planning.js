import { addMinutes, differenceInMinutes, roundToNearestMinutes } from 'date-fns';
import { getDepartureTime } from './driving.js';
import { findRoute, ROUTES } from './routes.js';
import { buildTimetable, getRelativeDate } from './timetable.js';
import { buildTripRequest, TIME_STEP_MINUTES } from './tripRequests.js';

/**
 * @typedef {object} OwnTrip An open reservation that the ledger lists, with these fields added.
 * @property {'regular' | 'demoRegular' | 'startable' | 'unassigned'} kind `regular` trips go to simulated drivers.
 *   `demoRegular` ones fill the demo driver's list until they are near. The `startable` one waits for the demo driver
 *   to tap Start, and `unassigned` ones for a dispatcher.
 * @property {boolean} isModified Whether a person has changed it since the simulator's last edit.
 * @property {object} [simulatedDriver] Its driver, when that is one of SIMULATED_DRIVERS.
 */

const TIMETABLE_DAY_OFFSETS = [0, 1, 2, 3];
const DEMO_DRIVER_TRIP_INTERVAL = 5;
const ACTIVE_TRIP_COUNT = 4;
const IMMINENT_MINUTES = 5;
const UPCOMING_LEAD_MINUTES = [40, 75, 110];
const NEAR_MINUTES = 120;
const LONG_ROUTES = ROUTES.filter((route) => route.lengthKm > 6);

// A trip can be started 30 minutes ahead, and a request raises assignment_due 2 hours ahead.
const LEAD_MINUTES_BY_KIND = { startable: [25], unassigned: [110, 70] };

function getTimeAhead(now, leadMinutes) {
  if (leadMinutes === 0) return now;
  return roundToNearestMinutes(addMinutes(now, leadMinutes), { nearestTo: TIME_STEP_MINUTES });
}

function getMinutesUntilStart({ startAt }, now) {
  return differenceInMinutes(startAt, now, { roundingMethod: 'ceil' });
}

/** The timetable's future trips, from today on. Their keys tell which ones are booked already. */
export function listTimetableBookings(now) {
  return TIMETABLE_DAY_OFFSETS.flatMap((dayOffset) => buildTimetable(getRelativeDate(now, dayOffset)))
    .filter(({ fields }) => fields.startAt > now)
    .map((request, index) => ({
      ...request,
      kind: index % DEMO_DRIVER_TRIP_INTERVAL === 1 ? 'demoRegular' : 'regular',
    }));
}

function listMissingRegularLeads(trips, now) {
  const liveTrips = trips.filter(
    (trip) => (trip.kind === 'regular' || trip.simulatedDriver) && new Date(trip.endAt) > now,
  );
  const leadMinutes = liveTrips.map((trip) => getMinutesUntilStart(trip, now));
  const activeCount = leadMinutes.filter((minutes) => minutes <= IMMINENT_MINUTES).length;
  const nearCount = leadMinutes.filter((minutes) => minutes <= NEAR_MINUTES).length;
  return [
    ...Array(ACTIVE_TRIP_COUNT).fill(0).slice(activeCount),
    ...UPCOMING_LEAD_MINUTES.slice(nearCount - activeCount),
  ];
}

/** Two trips that leave together on one route would show as a single marker. */
function listUnusedRoutes(trips, now) {
  const usedRoutes = trips.filter((trip) => getMinutesUntilStart(trip, now) <= NEAR_MINUTES).map(findRoute);
  const unusedRoutes = LONG_ROUTES.filter((route) => !usedRoutes.includes(route));
  return unusedRoutes.length > 0 ? unusedRoutes : LONG_ROUTES;
}

/** The bookings that bring the open trips up to their targets at `now`, whatever the hour. */
export function planExtraBookings(trips, now) {
  const startableTrips = trips.filter(
    (trip) => trip.kind === 'startable' && (!trip.isModified || (trip.startedAt && !trip.simulatedDriver)),
  );
  const unassignedTrips = trips.filter((trip) => trip.kind === 'unassigned' && trip.status === 'requested');
  const missingLeadsByKind = {
    regular: listMissingRegularLeads(trips, now),
    startable: LEAD_MINUTES_BY_KIND.startable.slice(startableTrips.length),
    unassigned: LEAD_MINUTES_BY_KIND.unassigned.slice(unassignedTrips.length),
  };

  const bookings = [];
  for (const [kind, leads] of Object.entries(missingLeadsByKind)) {
    for (const leadMinutes of leads) {
      const key = `${kind}/${now.toISOString()}/${bookings.length}`;
      const routes = listUnusedRoutes([...trips, ...bookings.map(({ fields }) => fields)], now);
      bookings.push({ ...buildTripRequest(key, getTimeAhead(now, leadMinutes), routes), kind });
    }
  }
  return bookings;
}

/** The window of a `startable` or `unassigned` trip whose time has come without anybody acting on it. */
export function getPostponedWindow(trip, now) {
  const startAt = getTimeAhead(now, LEAD_MINUTES_BY_KIND[trip.kind][0]);
  return { startAt, endAt: addMinutes(startAt, differenceInMinutes(trip.endAt, trip.startAt)) };
}

/**
 * @param {OwnTrip} trip
 * @returns {'drive' | 'postpone' | 'cancel' | 'assign' | null}
 */
export function selectAction(trip, now) {
  if (trip.simulatedDriver && findRoute(trip)) {
    return trip.startedAt || getDepartureTime(trip) <= now ? 'drive' : null;
  }
  if (trip.isModified) return null;

  const minutesUntilStart = getMinutesUntilStart(trip, now);
  if (trip.kind in LEAD_MINUTES_BY_KIND && minutesUntilStart <= 0) return 'postpone';
  if (new Date(trip.endAt) <= now) return 'cancel';
  if (trip.status === 'requested') return trip.kind === 'unassigned' ? null : 'assign';
  return trip.kind === 'demoRegular' && minutesUntilStart <= NEAR_MINUTES ? 'assign' : null;
}

/** Whether the trip goes to the demo driver when it is assigned at `now`. */
export function isForDemoDriver(trip, now) {
  if (trip.kind === 'startable') return true;
  return trip.kind === 'demoRegular' && getMinutesUntilStart(trip, now) > NEAR_MINUTES;
}
