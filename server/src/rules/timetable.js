import { millisecondsInMinute } from 'date-fns/constants';
import { rankDrivers, rankVehicles, selectAssignment } from './assignment.js';
import { getAbsenceEndDates, getOccupancies } from './occupancy.js';
import { getWindowDates } from './reservationWindow.js';

/**
 * What ranking needs for the reservations that start on one date.
 *
 * @typedef {object} TimetableDay
 * @property {Date} startAt
 * @property {Date} endAt
 * @property {import('./occupancy.js').BookedTrip[]} trips At least those that overlap one of these reservations.
 * @property {Map<string, number>} bookedMinutes By driver id, within the day.
 */

/**
 * Who is busy during some reservations.
 *
 * @typedef {object} Timetable
 * @property {string} timeZone
 * @property {Date} now
 * @property {{ driverId: string, fromDate: string, toDate: string }[]} absences
 * @property {Map<string, TimetableDay>} daysByDate
 */

/** Ranks the fleet's `vehicles` and `drivers` for one of the reservations that the timetable was loaded for. */
export function rankFleet({ vehicles, drivers }, { timeZone, now, absences, daysByDate }, reservation) {
  const windowDates = getWindowDates(reservation, timeZone);
  const { trips, bookedMinutes } = daysByDate.get(windowDates.fromDate);
  return {
    vehicles: rankVehicles(vehicles, reservation, {
      windowDates,
      occupancies: getOccupancies(trips, 'vehicleId', reservation, now),
    }),
    drivers: rankDrivers(drivers, reservation, {
      occupancies: getOccupancies(trips, 'driverId', reservation, now),
      absenceEndDates: getAbsenceEndDates(absences, windowDates),
      bookedMinutes,
    }),
  };
}

function addTrip({ daysByDate }, { startAt, endAt }, { vehicleId, driverId, status }) {
  const trip = { vehicleId, driverId, status, startMs: startAt.getTime(), endMs: endAt.getTime() };
  for (const day of daysByDate.values()) {
    const overlapMs = Math.max(0, Math.min(endAt, day.endAt) - Math.max(startAt, day.startAt));
    day.trips.push(trip);
    day.bookedMinutes.set(
      driverId,
      (day.bookedMinutes.get(driverId) ?? 0) + overlapMs / millisecondsInMinute,
    );
  }
}

/** The automatic assignment of each new reservation in turn. Each is added to the timetable before the next. */
export function assignNewReservations(fleet, timetable, reservations) {
  return reservations.map((reservation) => {
    const assignment = selectAssignment(rankFleet(fleet, timetable, reservation));
    if (assignment.status === 'assigned') addTrip(timetable, reservation, assignment);
    return assignment;
  });
}
