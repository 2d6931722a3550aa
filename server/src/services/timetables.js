import { max as getLatestDate } from 'date-fns/max';
import { min as getEarliestDate } from 'date-fns/min';
import {
  findAbsencesBetween,
  findBookedMinutes,
  findBookedTrips,
  findDriverCandidates,
  findVehicleCandidates,
} from '../models/candidates.js';
import { getDayBounds, getLocalDate } from '../rules/calendar.js';
import { getWindowDates } from '../rules/reservationWindow.js';

/** The `vehicles` and `drivers` that rankFleet takes: all of them, or the one whose id is given. */
export async function loadFleet(context, { vehicleId, driverId } = {}) {
  const [vehicles, drivers] = await Promise.all([
    findVehicleCandidates(context, vehicleId),
    findDriverCandidates(context, driverId),
  ]);
  return { vehicles, drivers };
}

function getSpan(windows) {
  return {
    startAt: getEarliestDate(windows.map(({ startAt }) => startAt)),
    endAt: getLatestDate(windows.map(({ endAt }) => endAt)),
  };
}

async function loadDay(context, date, windows, tripFilters) {
  const bounds = getDayBounds(date, context.organization.timeZone);
  const [trips, bookedMinutes] = await Promise.all([
    findBookedTrips(context, getSpan(windows), tripFilters),
    findBookedMinutes(context, bounds, tripFilters),
  ]);
  return [date, { ...bounds, trips, bookedMinutes }];
}

/**
 * Reads who is busy during `windows`, in one round trip.
 *
 * @param {import('../models/candidates.js').TripFilters} tripFilters
 * @returns {Promise<import('../rules/timetable.js').Timetable>}
 */
export async function loadTimetable(context, windows, tripFilters = {}) {
  const { timeZone } = context.organization;
  const windowsByDate = Map.groupBy(windows, ({ startAt }) => getLocalDate(startAt, timeZone));
  const [absences, ...dayEntries] = await Promise.all([
    findAbsencesBetween(context, getWindowDates(getSpan(windows), timeZone)),
    ...[...windowsByDate].map(([date, dayWindows]) => loadDay(context, date, dayWindows, tripFilters)),
  ]);
  return { timeZone, now: context.now, absences, daysByDate: new Map(dayEntries) };
}
