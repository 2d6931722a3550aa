import { DEMO_LOGINS } from '../organization/users.js';
import { advanceTrip, getArrivalTime, getDepartureTime } from '../simulator/driving.js';
import { buildTimetable, getRelativeDate } from '../simulator/timetable.js';
import { drawOutcome } from './tripOutcomes.js';

/** The timetable's trips from `dayCount` days before the date of `endTime` that end before `endTime`. */
export function listPastTripRequests(endTime, dayCount) {
  return Array.from({ length: dayCount + 1 }, (_, index) => index - dayCount)
    .flatMap((dayOffset) => buildTimetable(getRelativeDate(endTime, dayOffset)))
    .filter(({ fields }) => fields.endAt < endTime);
}

/** A trip's requests as `{ time, run }` steps: booked, then cancelled or driven. */
export function listTripSteps({ sessions, membersById, completedTrips }, request) {
  const { requester, fields } = request;
  const { type, createdAt, cancelledAt, reason, positionShared } = drawOutcome(request);
  const getDriverClient = () => sessions.getClient(membersById.get(reservation.driverId));
  let reservation;

  async function bookTrip() {
    const assignMode = type === 'unserved' ? 'manual' : 'auto';
    reservation = await sessions.getClient(requester).post('/reservations', { ...fields, assignMode });
  }

  async function cancelTrip() {
    await sessions
      .getClient(type === 'unserved' ? DEMO_LOGINS.dispatcher : requester)
      .post(`/reservations/${reservation.id}/cancel`, { version: reservation.version, reason });
  }

  async function startTrip() {
    reservation = await getDriverClient().post(`/reservations/${reservation.id}/start`, { positionShared });
  }

  async function completeTrip(now) {
    if (positionShared) completedTrips.push(await advanceTrip(getDriverClient(), reservation, now));
    else await getDriverClient().post(`/reservations/${reservation.id}/complete`);
  }

  const bookingStep = { time: createdAt, run: bookTrip };
  if (cancelledAt) return [bookingStep, { time: cancelledAt, run: cancelTrip }];
  return [
    bookingStep,
    { time: getDepartureTime({ ...fields, createdAt }), run: startTrip },
    { time: getArrivalTime({ ...fields, createdAt }), run: completeTrip },
  ];
}
