import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { z } from 'zod';
import { LIMITS } from '../api/generated/constants';
import { createPickedAddressSchema } from './addresses';
import { createOptionalTextSchema, createRequiredChoiceSchema, createRequiredTextSchema } from './fields';

const START_STEP_MS = 15 * 60_000;
const DEFAULT_WINDOW_MINUTES = 60;

function createStartSchema(t, storedStartAt) {
  const isStartAccepted = (startAt) =>
    Date.parse(startAt) === Date.parse(storedStartAt) ||
    addMinutes(startAt, LIMITS.pastStartToleranceMinutes) >= Date.now();
  return createRequiredChoiceSchema(t).refine(isStartAccepted, t('fieldErrors.start_in_past'));
}

function createPassengersSchema(t) {
  const range = { min: 1, max: LIMITS.maxSeats - 1 };
  const message = t('validation.range', range);
  return z.number(message).min(range.min, message).max(range.max, message);
}

function createWindowCheck(t, code, isValid) {
  return z.refine(({ startAt, endAt }) => isValid(new Date(startAt), new Date(endAt)), {
    path: ['endAt'],
    message: t(`fieldErrors.${code}`),
    // Also while another field is invalid, so that every error shows at once.
    when: ({ value }) => Boolean(value.startAt && value.endAt),
  });
}

function buildReservationBody({ pickup, destination, ...values }) {
  return {
    ...values,
    pickupAddress: pickup.label,
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    destAddress: destination.label,
    destLat: destination.lat,
    destLng: destination.lng,
  };
}

/**
 * Parses the form's values to the body of POST /reservations; an edit adds `version`.
 *
 * @param {{ startAt: string }} [editedReservation] Its start stays valid after it has passed.
 */
export function createReservationFormSchema(t, editedReservation) {
  return z
    .object({
      purpose: createRequiredChoiceSchema(t),
      clientId: z.string().nullable(),
      requesterId: z.string().nullable(),
      pickup: createPickedAddressSchema(t),
      destination: createPickedAddressSchema(t),
      startAt: createStartSchema(t, editedReservation?.startAt),
      endAt: createRequiredChoiceSchema(t),
      passengers: createPassengersSchema(t),
      assignMode: createRequiredChoiceSchema(t),
      notes: createOptionalTextSchema(t, LIMITS.maxNotesLength),
    })
    .check(
      createWindowCheck(t, 'end_before_start', (startAt, endAt) => endAt > startAt),
      createWindowCheck(
        t,
        'window_too_long',
        (startAt, endAt) => endAt <= addHours(startAt, LIMITS.maxReservationHours),
      ),
    )
    .transform(buildReservationBody);
}

/** A window that starts at the next quarter of an hour. */
function buildNextWindow(now, durationMinutes) {
  const startAt = new Date((Math.floor(now / START_STEP_MS) + 1) * START_STEP_MS);
  return { startAt: startAt.toISOString(), endAt: addMinutes(startAt, durationMinutes).toISOString() };
}

export function getNewReservationFormValues(now = Date.now()) {
  return {
    purpose: 'pickup',
    clientId: null,
    requesterId: null,
    pickup: null,
    destination: null,
    ...buildNextWindow(now, DEFAULT_WINDOW_MINUTES),
    passengers: 1,
    assignMode: 'auto',
    notes: '',
  };
}

export function getReservationFormValues(reservation) {
  const { purpose, clientId, requesterId, startAt, endAt, passengers, assignMode, notes } = reservation;
  return {
    purpose,
    clientId,
    requesterId,
    pickup: { label: reservation.pickupAddress, lat: reservation.pickupLat, lng: reservation.pickupLng },
    destination: { label: reservation.destAddress, lat: reservation.destLat, lng: reservation.destLng },
    startAt,
    endAt,
    passengers,
    assignMode,
    notes,
  };
}

/** "Book again": the same trip, starting soon. It stays its requester's only when the user `canBookForOthers`. */
export function getRebookingFormValues(reservation, { canBookForOthers, now = Date.now() }) {
  return {
    ...getReservationFormValues(reservation),
    ...buildNextWindow(now, differenceInMinutes(reservation.endAt, reservation.startAt)),
    requesterId: canBookForOthers ? reservation.requesterId : null,
  };
}

/** Parses the form's values to the body of POST /reservations/:id/cancel, without `version`. */
export function createCancelFormSchema(t) {
  return z.object({ reason: createRequiredTextSchema(t, LIMITS.maxNotesLength) });
}
