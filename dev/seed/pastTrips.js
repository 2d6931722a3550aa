import { subMinutes } from 'date-fns';
import { advanceTrip, getArrivalTime, getDepartureTime } from '../simulator/driving.js';
import { createRandom } from '../simulator/random.js';
import { buildTimetable, getLocalTime, getRelativeDate } from '../simulator/timetable.js';

export const HISTORY_DAY_COUNT = 30;
const CANCELLATION_PROBABILITY = 0.06;
const CANCEL_REASONS = [
  'The meeting was moved online.',
  'The flight was rescheduled.',
  'Booked twice by mistake.',
  'The site is closed today.',
];

/** The timetable's trips of the past days that end before `endTime`. */
export function listPastTripRequests(endTime) {
  return Array.from({ length: HISTORY_DAY_COUNT + 1 }, (_, index) => index - HISTORY_DAY_COUNT)
    .flatMap((dayOffset) => buildTimetable(getRelativeDate(endTime, dayOffset)))
    .filter(({ fields }) => fields.endAt < endTime);
}

/** A trip's requests as `{ time, run }` steps: booked in office hours the day before, then cancelled or driven. */
export function listTripSteps({ sessions, membersById, completedTrips }, { key, requester, fields }) {
  const random = createRandom(`${key}/outcome`);
  const createdAt = getLocalTime(getRelativeDate(fields.startAt, -1), random.drawInteger(8 * 60, 18 * 60));
  const requesterClient = sessions.getClient(requester);
  let reservation;

  async function bookTrip() {
    reservation = await requesterClient.post('/reservations', { ...fields, assignMode: 'auto' });
  }

  async function cancelTrip() {
    const body = { version: reservation.version, reason: random.drawItem(CANCEL_REASONS) };
    await requesterClient.post(`/reservations/${reservation.id}/cancel`, body);
  }

  async function driveTrip(now) {
    reservation = await advanceTrip(
      sessions.getClient(membersById.get(reservation.driverId)),
      reservation,
      now,
    );
    if (reservation.status === 'completed') completedTrips.push(reservation);
  }

  const bookingStep = { time: createdAt, run: bookTrip };
  if (random.drawFraction() < CANCELLATION_PROBABILITY) {
    return [bookingStep, { time: subMinutes(fields.startAt, random.drawInteger(30, 120)), run: cancelTrip }];
  }
  return [
    bookingStep,
    { time: getDepartureTime({ ...fields, createdAt }), run: driveTrip },
    { time: getArrivalTime({ ...fields, createdAt }), run: driveTrip },
  ];
}
