import { formatReservationNumber, formatVehicleName, joinDetails } from './names';
import { describeProblems } from './reservations';
import { describeVehicleWarnings } from './vehicles';

// `locale` comes from useLocale. A row of "Needs attention" is `{ code, icon, tone, title, detail }`.

const DRIVER_CAUSES = ['drivers_booked', 'drivers_absent', 'no_drivers'];
const ICON_NAMES = {
  overdue: 'late',
  not_started: 'late',
  assignment_due: 'late',
  vehicle_unavailable: 'vehicle',
  driver_unavailable: 'driver',
  no_vehicle_free: 'warning',
  no_driver_free: 'warning',
  insurance_expired: 'insurance',
  insurance_due: 'insurance',
  service_overdue: 'service',
  service_due: 'service',
};

/** "10:30 pickup has no vehicle", with "R-1050 · Starts in 49 min". */
export function describeReservationAttention(locale, reservation, now) {
  const { t, getDate, formatRelativeDay, formatTime } = locale;
  const { startAt, purpose, passengers, unassignedCause } = reservation;
  const [problem] = describeProblems(locale, reservation, now);
  const code = DRIVER_CAUSES.includes(unassignedCause) ? 'no_driver_free' : problem.code;
  const date = getDate(startAt);

  return {
    code,
    icon: ICON_NAMES[code],
    tone: problem.tone,
    title: t(`attention.titles.${code}`, {
      time: formatTime(startAt),
      purpose: t(`attention.purposes.${purpose}`),
    }),
    detail: joinDetails(
      formatReservationNumber(reservation),
      date !== getDate(now) && formatRelativeDay(date),
      unassignedCause ? t('reservation.passengerCount', { count: passengers }) : problem.detail,
    ),
  };
}

/** "Insurance expires in 5 days", with "SAX 2258 · Toyota Proace" and the vehicle's other warning. */
export function describeVehicleAttention(locale, vehicle) {
  const [{ code, tone, title }, otherWarning] = describeVehicleWarnings(locale, vehicle);
  return {
    code,
    icon: ICON_NAMES[code],
    tone,
    title,
    detail: joinDetails(vehicle.plate, formatVehicleName(vehicle), otherWarning?.title),
  };
}

/** At most `rowCount` of the dashboard's `needsAttention`: trips first, with one row kept for a vehicle. */
export function selectAttentionRecords({ reservations, vehicles }, rowCount) {
  // The server counts and reads in two statements, and a trip may be dealt with in between.
  const selectedReservations = reservations
    .filter(({ alerts, unassignedCause }) => alerts.length > 0 || unassignedCause)
    .slice(0, vehicles.length > 0 ? rowCount - 1 : rowCount);
  return {
    reservations: selectedReservations,
    vehicles: vehicles.slice(0, rowCount - selectedReservations.length),
  };
}
