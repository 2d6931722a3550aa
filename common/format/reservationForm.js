import { describeConflictChange } from '../forms/reservationConflict';
import { formatReservationNumber, joinDetails } from './names';

// `locale` comes from useLocale.

/** The sentences under the start and end: the travel estimate, and the time zone when it is not the device's. */
export function describeWindowHint(locale, { estimate, isEndSuggested }, deviceTimeZone) {
  const { t, timeZone, formatDuration, formatKilometers } = locale;
  const city = timeZone.split('/').at(-1).replaceAll('_', ' ');
  const sentences = [
    estimate &&
      t('reservationForm.estimate', {
        duration: formatDuration(Math.max(1, estimate.durationMinutes)),
        distance: formatKilometers(estimate.distanceKm),
      }),
    isEndSuggested && t('reservationForm.endSuggested'),
    deviceTimeZone !== timeZone && t('reservationForm.timeZone', { city }),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** useReservationForm's `conflict`: a line for each change, then what to do next. */
export function describeConflict(locale, { currentReservation, changes }) {
  const isEditable = currentReservation.allowedActions.includes('edit');
  return [
    ...changes.map((change) => describeConflictChange(locale, currentReservation, change)),
    locale.t(isEditable ? 'reservationConflict.review' : 'errors.invalid_transition'),
  ].join('\n');
}

/** `recurrence` is useReservationForm's. */
export function describeSubmitAction({ t }, isNew, { occurrences }) {
  if (occurrences) return t('series.create', { count: occurrences.count });
  return t(isNew ? 'reservationForm.create' : 'actions.save');
}

/** The confirmation of a creation (`isNew`) or an edit, as `{ title, detail }`. */
export function describeSavedReservation({ t }, reservation, isNew) {
  const number = formatReservationNumber(reservation);
  return {
    title: t(isNew ? 'reservationForm.created' : 'reservationForm.saved', { number }),
    detail: joinDetails(reservation.vehicle?.plate, reservation.driver?.displayName),
  };
}

export function listAssignModeOptions({ t }, canAssign) {
  const manualHint = t(canAssign ? 'reservationForm.manualHint' : 'reservationForm.manualRequesterHint');
  return [
    { value: 'auto', label: t('assignModes.auto'), description: t('reservationForm.autoHint') },
    { value: 'manual', label: t('assignModes.manual'), description: manualHint },
  ];
}
