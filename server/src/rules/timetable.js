import { rankDrivers, rankVehicles, selectAssignment } from './assignment.js';
import { getAbsenceEndDates, getBookedMinutes, getOccupancies } from './occupancy.js';
import { listWindowDates } from './reservationWindow.js';

/**
 * Who is busy on some calendar dates.
 *
 * @typedef {object} Timetable
 * @property {string} timeZone
 * @property {Date} now
 * @property {{ driverId: string, fromDate: string, toDate: string }[]} absences
 * @property {Map<string, { startAt: Date, endAt: Date, trips: import('./occupancy.js').BookedTrip[] }>} daysByDate
 */

/** Ranks the fleet's `vehicles` and `drivers` for a reservation whose dates the timetable holds. */
export function rankFleet({ vehicles, drivers }, { timeZone, now, absences, daysByDate }, reservation) {
  const dates = listWindowDates(reservation, timeZone);
  const windowDates = { fromDate: dates[0], toDate: dates.at(-1) };
  const days = dates.map((date) => daysByDate.get(date));
  const trips = days.flatMap((day) => day.trips);
  return {
    vehicles: rankVehicles(vehicles, reservation, {
      windowDates,
      occupancies: getOccupancies(trips, 'vehicleId', reservation, now),
    }),
    drivers: rankDrivers(drivers, reservation, {
      occupancies: getOccupancies(trips, 'driverId', reservation, now),
      absenceEndDates: getAbsenceEndDates(absences, windowDates),
      bookedMinutes: getBookedMinutes(days[0]),
    }),
  };
}

function addTrip({ timeZone, daysByDate }, window, { vehicleId, driverId, status }) {
  const trip = {
    vehicleId,
    driverId,
    status,
    startMs: window.startAt.getTime(),
    endMs: window.endAt.getTime(),
  };
  for (const date of listWindowDates(window, timeZone)) daysByDate.get(date).trips.push(trip);
}

/** The automatic assignment of each new reservation in turn. Each is added to the timetable before the next. */
export function assignInTurn(fleet, timetable, reservations) {
  return reservations.map((reservation) => {
    const assignment = selectAssignment(rankFleet(fleet, timetable, reservation));
    if (assignment.status === 'assigned') addTrip(timetable, reservation, assignment);
    return assignment;
  });
}
