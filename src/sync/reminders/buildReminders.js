import { formatReservationNumber, formatRoute, joinDetails } from '@redlane/common/format/names';
import { describePassengers } from '@redlane/common/format/trips';

const LEAD_TIME_MS = 30 * 60_000;

function buildReminder({ t, formatTime }, reservation, clockOffsetMs) {
  const { id, startAt, vehicle } = reservation;
  const route = formatRoute(reservation);

  return {
    // With the time in the id, a moved trip also withdraws a reminder that is already shown.
    id: `${id}:${Date.parse(startAt)}`,
    reservationId: id,
    remindAtMs: Date.parse(startAt) - LEAD_TIME_MS - clockOffsetMs,
    // The title names the time, because a reminder may be read long after its delivery.
    title: t('reminders.title', { number: formatReservationNumber(reservation), time: formatTime(startAt) }),
    body: `${route}\n${joinDetails(vehicle?.plate, describePassengers(reservation))}`,
  };
}

/** One reminder for each trip that has not started, in the order of `reservations`. `remindAtMs` is on the phone's clock. */
export function buildReminders(locale, reservations, clockOffsetMs) {
  return reservations
    .filter(({ status }) => status === 'assigned')
    .map((reservation) => buildReminder(locale, reservation, clockOffsetMs));
}
