import { LIMITS } from '../api/generated/constants';
import { formatReservationNumber, formatVehicleName, joinDetails, omitSharedLocality } from './names';

// `locale` comes from useLocale.

/** `icon` is one of trip, changed, removed, started, warning, late, incident, service and insurance. */
const APPEARANCES = {
  trip_assigned: { tone: 'accent', icon: 'trip' },
  trip_confirmed: { tone: 'success', icon: 'trip' },
  trip_changed: { tone: 'info', icon: 'changed' },
  trip_unassigned: { tone: 'warning', icon: 'warning' },
  trip_removed: { tone: 'neutral', icon: 'removed' },
  trip_cancelled: { tone: 'neutral', icon: 'removed' },
  trip_started: { tone: 'info', icon: 'started' },
  vehicle_needed: { tone: 'warning', icon: 'warning' },
  trip_not_started: { tone: 'danger', icon: 'late' },
  trip_overdue: { tone: 'danger', icon: 'late' },
  incident_reported: { tone: 'danger', icon: 'incident' },
  service_due: { tone: 'warning', icon: 'service' },
  insurance_due: { tone: 'warning', icon: 'insurance' },
  trips_updated: { tone: 'info', icon: 'changed' },
  trips_late: { tone: 'danger', icon: 'late' },
  vehicles_due: { tone: 'warning', icon: 'service' },
};

function getItemLabel({ reservation, report, vehicle }) {
  return reservation ? formatReservationNumber(reservation) : (report?.title ?? vehicle.plate);
}

function describeTripDetail({ t, formatTime }, { type, reservation, changes }) {
  const { plate, driverName, cancelReason, endAt } = reservation;
  switch (type) {
    case 'trip_assigned':
      return plate;
    case 'trip_changed':
      return t('notifications.changed', {
        changes: changes.map((change) => t(`notifications.changes.${change}`)).join(', '),
      });
    case 'trip_cancelled':
      return t('notifications.reason', { reason: cancelReason });
    case 'trip_overdue':
      return joinDetails(t('notifications.expectedEnd', { time: formatTime(endAt) }), driverName);
    case 'trip_removed':
      return null;
    default:
      return joinDetails(driverName, plate) || null;
  }
}

function describeItem(locale, item) {
  const { t, formatDate, formatDateTime } = locale;
  const { type, reservation, report, vehicle } = item;
  if (report) return { text: t('notifications.reportedBy', { name: report.authorName }), detail: null };
  if (vehicle) {
    const dueText = t(`notifications.dueDates.${type}`, { date: formatDate(vehicle.dueDate) });
    return { text: joinDetails(formatVehicleName(vehicle), dueText), detail: null };
  }

  const [pickup, destination] = omitSharedLocality([reservation.pickupAddress, reservation.destAddress]);
  return {
    text: joinDetails(formatDateTime(reservation.startAt), t('notifications.route', { pickup, destination })),
    detail: describeTripDetail(locale, item),
  };
}

function describeGroup({ t, formatDateTime }, { counts, items }, totalCount) {
  const labels = [...new Set(items.map(getItemLabel))].join(', ');
  const omittedCount = totalCount - items.length;
  const [{ reservation: firstTrip }] = items;
  const countTexts = counts.map(({ type, count }) => t(`notifications.counts.${type}`, { count }));
  const startText =
    firstTrip && t('notifications.firstTrip', { dateTime: formatDateTime(firstTrip.startAt) });

  return {
    text: omittedCount > 0 ? `${labels} ${t('notifications.moreItems', { count: omittedCount })}` : labels,
    detail: counts.length > 1 ? joinDetails(...countTexts) : (startText ?? null),
  };
}

/**
 * A row of the inbox. `detail` is a second line, or null. `target` is what the row opens: the record `recordId`, or
 * without one the list of `recordType` with `filters`.
 *
 * @param {import('../api/generated/schema').Notification} notification
 * @returns {{ title: string, text: string, detail: string | null, tone: string, icon: string, target: object }}
 */
export function describeNotification(locale, notification) {
  const { type, counts, items, target } = notification;
  const totalCount = counts.reduce((sum, { count }) => sum + count, 0);
  return {
    title: locale.t(`notifications.titles.${type}`, { count: totalCount, label: getItemLabel(items[0]) }),
    ...(totalCount === 1 ? describeItem(locale, items[0]) : describeGroup(locale, notification, totalCount)),
    ...APPEARANCES[type],
    target,
  };
}

/** "7", or "99+" at the count where the server stops. */
export function formatUnreadCount(count) {
  return count < LIMITS.maxUnreadCount ? String(count) : `${LIMITS.maxUnreadCount - 1}+`;
}
