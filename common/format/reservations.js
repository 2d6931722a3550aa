import { formatReservationNumber } from './names';

// `locale` comes from useLocale.

const ALERT_TONES = {
  overdue: 'danger',
  not_started: 'danger',
  assignment_due: 'warning',
  vehicle_unavailable: 'danger',
  driver_unavailable: 'danger',
};

/** Pickup R-1048 */
export function describeReservationTitle({ t }, reservation) {
  return `${t(`purposes.${reservation.purpose}`)} ${formatReservationNumber(reservation)}`;
}

/** Today 10:30 – 11:30 */
export function describeWindow({ getDate, formatRelativeDay, formatTimeRange }, { startAt, endAt }) {
  return `${formatRelativeDay(getDate(startAt))} ${formatTimeRange(startAt, endAt)}`;
}

/** One of the reservation's `alerts`, as `{ code, tone, title, detail }`. */
function describeAlert({ t, formatDuration }, reservation, alert, now = Date.now()) {
  const dueAt = Date.parse(alert === 'overdue' ? reservation.endAt : reservation.startAt);
  const detailKey = alert === 'assignment_due' && dueAt < now ? 'not_started' : alert;

  return {
    code: alert,
    tone: ALERT_TONES[alert],
    title: t(`reservationAlerts.${alert}`),
    detail: t(`reservationAlertDetails.${detailKey}`, {
      duration: formatDuration(Math.max(1, Math.abs(dueAt - now) / 60_000)),
      plate: reservation.vehicle?.plate,
      name: reservation.driver?.displayName,
    }),
  };
}

/** "No vehicle free" and its cause, in the shape of describeAlert. */
export function describeUnassignedCause({ t }, cause) {
  return {
    code: 'no_vehicle_free',
    tone: 'danger',
    title: t('noVehicleFree'),
    detail: t(`unassignedCauses.${cause}`),
  };
}

/** Every reason for which a reservation needs attention, most urgent first, in the shape of describeAlert. */
export function describeProblems(locale, reservation, now) {
  const { alerts, unassignedCause } = reservation;
  // A request's only alert is assignment_due, which the cause explains better.
  if (unassignedCause) return [describeUnassignedCause(locale, unassignedCause)];
  return alerts.map((alert) => describeAlert(locale, reservation, alert, now));
}

/** As describeProblems, except that a client's `user` is not told why the fleet had nothing free. */
export function describeProblemsForUser(locale, reservation, user, now) {
  if (user.clientId && reservation.status === 'requested') return [];
  return describeProblems(locale, reservation, now);
}
