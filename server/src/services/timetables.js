import {
  findAbsencesBetween,
  findBookedTrips,
  findDriverCandidates,
  findVehicleCandidates,
} from '../models/candidates.js';
import { getDayBounds } from '../rules/calendar.js';
import { listWindowDates } from '../rules/reservationWindow.js';

/** The `vehicles` and `drivers` that rankFleet takes: all of them, or the one whose id is given. */
export async function loadFleet(context, { vehicleId, driverId } = {}) {
  const [vehicles, drivers] = await Promise.all([
    findVehicleCandidates(context, vehicleId),
    findDriverCandidates(context, driverId),
  ]);
  return { vehicles, drivers };
}

async function loadDay(context, date, tripFilters) {
  const bounds = getDayBounds(date, context.organization.timeZone);
  return [date, { ...bounds, trips: await findBookedTrips(context, bounds, tripFilters) }];
}

/**
 * Reads who is busy on the dates that `windows` touch. `tripFilters` are those of findBookedTrips.
 *
 * @returns {Promise<import('../rules/timetable.js').Timetable>}
 */
export async function loadTimetable(context, windows, tripFilters = {}) {
  const { timeZone } = context.organization;
  const dates = [...new Set(windows.flatMap((window) => listWindowDates(window, timeZone)))].sort();
  const [absences, ...dayEntries] = await Promise.all([
    findAbsencesBetween(context, dates[0], dates.at(-1)),
    ...dates.map((date) => loadDay(context, date, tripFilters)),
  ]);
  return { timeZone, now: context.now, absences, daysByDate: new Map(dayEntries) };
}
