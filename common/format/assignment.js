import { countDaysBetween } from './calendar';
import { joinDetails } from './names';

// `locale` comes from useLocale.

const DUE_DATE_FIELDS = { insurance_due: 'insuranceExpiry', service_due: 'nextServiceDate' };
const PASSED_DATE_WARNINGS = { insurance_due: 'insurance_expired', service_due: 'service_overdue' };

/** One of the `warnings` of a vehicle or of a candidate, such as "Insurance expires in 5 days". */
export function describeWarning({ t, getDate }, candidate, warning) {
  const dueDateField = DUE_DATE_FIELDS[warning];
  if (!dueDateField) return t(`warnings.${warning}`);
  const dayCount = countDaysBetween(getDate(), candidate[dueDateField]);
  // A cached warning can outlive its date.
  if (dayCount < 0) return t(`warnings.${PASSED_DATE_WARNINGS[warning]}`);
  return dayCount === 0 ? t(`warnings.${warning}_today`) : t(`warnings.${warning}`, { count: dayCount });
}

/** Why `vehicle` is the suggestion. It lacks a position only when every free vehicle does, and mileage then decides. */
export function describeVehicleSuggestion({ t }, { distanceKm }) {
  return t(distanceKm === null ? 'assignmentSheet.suggestedWithoutPosition' : 'assignmentSheet.suggested');
}

/** The time, with its day when that is not the day on which `reservation` starts. */
function formatTimeNear({ getDate, formatDay, formatTime }, instant, reservation) {
  const date = getDate(instant);
  const time = formatTime(instant);
  return date === getDate(reservation.startAt) ? time : `${time} (${formatDay(date)})`;
}

/** @param {'vehicle' | 'driver'} candidateType */
export function describeUnavailableReason(locale, candidateType, candidate, reservation) {
  const { unavailableReason, bookedUntil, absentUntil } = candidate;
  return locale.t(`${candidateType}UnavailableReasons.${unavailableReason}`, {
    time: bookedUntil && formatTimeNear(locale, bookedUntil, reservation),
    date: absentUntil && locale.formatDay(absentUntil),
  });
}

/** An available driver's day: "2 h booked that day · Free until 13:00". */
export function describeDriverSchedule(locale, { bookedMinutes, freeUntil }, reservation) {
  const { t, getDate, formatDuration, formatTime } = locale;
  const hasNextTripThatDay = freeUntil && getDate(freeUntil) === getDate(reservation.endAt);
  return joinDetails(
    bookedMinutes === 0
      ? t('assignmentSheet.noOtherTrip')
      : t('assignmentSheet.bookedThatDay', { duration: formatDuration(bookedMinutes) }),
    hasNextTripThatDay && t('assignmentSheet.freeUntil', { time: formatTime(freeUntil) }),
  );
}
