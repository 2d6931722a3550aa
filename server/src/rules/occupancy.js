import { addMinutes } from 'date-fns/addMinutes';

const OVERRUN_MARGIN_MINUTES = 15;

export const NO_OCCUPANCY = { bookedUntil: null, hasFinishedEarly: false };

/**
 * A reservation that holds a vehicle and a driver. Its times are in milliseconds, because a ranking compares thousands.
 *
 * @typedef {{ vehicleId: string, driverId: string, status: string, startMs: number, endMs: number }} BookedTrip
 */

/** Until when a trip that runs past its end occupies its vehicle and driver. */
export function getOverrunEndAt(now) {
  return addMinutes(now, OVERRUN_MARGIN_MINUTES);
}

function getOccupiedUntilMs({ status, endMs }, now) {
  return status === 'in_progress' && endMs < now.getTime() ? getOverrunEndAt(now).getTime() : endMs;
}

/**
 * `{ bookedUntil, hasFinishedEarly }` by id, for each vehicle or driver that one of `trips` occupies during the window.
 *
 * @param {BookedTrip[]} trips
 * @param {'vehicleId' | 'driverId'} idField
 */
export function getOccupancies(trips, idField, { startAt, endAt }, now) {
  const occupanciesById = new Map();
  for (const trip of trips) {
    const occupiedUntilMs = getOccupiedUntilMs(trip, now);
    if (trip.startMs >= endAt.getTime() || occupiedUntilMs <= startAt.getTime()) continue;

    const occupancy = occupanciesById.get(trip[idField]) ?? { ...NO_OCCUPANCY };
    if (trip.status === 'completed') occupancy.hasFinishedEarly = true;
    else occupancy.bookedUntil = new Date(Math.max(occupiedUntilMs, occupancy.bookedUntil ?? 0));
    occupanciesById.set(trip[idField], occupancy);
  }
  return occupanciesById;
}

/** By driver id, the last date of the `absences` that touch the dates from `fromDate` to `toDate`. */
export function getAbsenceEndDates(absences, { fromDate, toDate }) {
  const endDatesByDriverId = new Map();
  for (const absence of absences) {
    const isLatest = absence.toDate > (endDatesByDriverId.get(absence.driverId) ?? '');
    if (isLatest && absence.toDate >= fromDate && absence.fromDate <= toDate) {
      endDatesByDriverId.set(absence.driverId, absence.toDate);
    }
  }
  return endDatesByDriverId;
}
