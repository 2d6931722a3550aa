import { getReservationFormValues } from '../schemas/reservations';

/** A form value is a primitive or an address. */
function isSameValue(first, second) {
  const listParts = (value) => (value?.label === undefined ? [value] : [value.label, value.lat, value.lng]);
  return JSON.stringify(listParts(first)) === JSON.stringify(listParts(second));
}

/**
 * A three-way merge after a version conflict. A field that the user left as in `baseReservation` takes the value of
 * `currentReservation`; one that the user changed keeps its typed value.
 *
 * @returns {{ values: object, changes: { name: string, isContested: boolean }[] }} `changes` is what the other person
 *   changed. A contested field is one that both changed, to different values.
 */
export function mergeReservationEdits({ baseReservation, currentReservation, typedValues }) {
  const baseValues = getReservationFormValues(baseReservation);
  const currentValues = getReservationFormValues(currentReservation);
  const values = { ...typedValues };
  const changes = [];

  for (const [name, currentValue] of Object.entries(currentValues)) {
    if (isSameValue(baseValues[name], currentValue)) continue;
    const isEdited = !isSameValue(baseValues[name], typedValues[name]);
    if (!isEdited) values[name] = currentValue;
    changes.push({ name, isContested: isEdited && !isSameValue(typedValues[name], currentValue) });
  }
  for (const name of ['status', 'vehicleId', 'driverId']) {
    if (baseReservation[name] !== currentReservation[name]) changes.push({ name, isContested: false });
  }
  return { values, changes };
}

const RESERVATION_FIELDS_BY_FORM_FIELD = { pickup: 'pickupAddress', destination: 'destAddress' };

function formatFieldValue({ t, formatDateTime }, reservation, field) {
  const textsByField = {
    purpose: t(`purposes.${reservation.purpose}`),
    status: t(`status.${reservation.status}`),
    assignMode: t(`assignModes.${reservation.assignMode}`),
    startAt: formatDateTime(reservation.startAt),
    endAt: formatDateTime(reservation.endAt),
    clientId: reservation.clientName,
    requesterId: reservation.requester.displayName,
    vehicleId: reservation.vehicle?.plate,
    driverId: reservation.driver?.displayName,
  };
  return (field in textsByField ? textsByField[field] : reservation[field]) || t('form.none');
}

/** One of mergeReservationEdits' `changes`, such as "Passengers changed to 4". `locale` comes from useLocale. */
export function describeConflictChange(locale, currentReservation, { name, isContested }) {
  const field = RESERVATION_FIELDS_BY_FORM_FIELD[name] ?? name;
  return locale.t(isContested ? 'reservationConflict.contested' : 'reservationConflict.adopted', {
    field: locale.t(`reservation.fields.${field}`),
    value: formatFieldValue(locale, currentReservation, field),
  });
}
