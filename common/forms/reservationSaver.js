import { createReservation, updateReservation } from '../api/reservations';

/**
 * Saves one reservation form, however many attempts it takes. It creates until a reservation exists, then edits.
 *
 * Attempts share an idempotency key until one is known to be stored, so the server stores at most one of them.
 * `idempotency_key_reused` means that it stored an earlier one, with other values. Repeating that attempt returns
 * its reservation, to which the current values are then applied as an edit.
 *
 * @param {object} [initialReservation] The reservation that the form edits.
 * @param {() => string} createId
 */
export function createReservationSaver(initialReservation, createId) {
  let baseReservation = initialReservation;
  let idempotencyKey = createId();
  let unansweredAttempts = [];

  function setBaseReservation(reservation) {
    baseReservation = reservation;
    idempotencyKey = createId();
    unansweredAttempts = [];
  }

  function sendAttempt(client, values) {
    if (!baseReservation) return createReservation(client, values, idempotencyKey);
    const { id, version } = baseReservation;
    return updateReservation(client, id, { ...values, version }, idempotencyKey);
  }

  async function replayStoredAttempt(client, [values, ...otherAttempts]) {
    try {
      return await sendAttempt(client, values);
    } catch (error) {
      if (error.isRetryable || otherAttempts.length === 0) throw error;
      return replayStoredAttempt(client, otherAttempts);
    }
  }

  async function saveReservation(client, values) {
    try {
      return await sendAttempt(client, values);
    } catch (error) {
      if (error.isRetryable) unansweredAttempts.push(values);
      if (error.code !== 'idempotency_key_reused') throw error;
    }
    setBaseReservation(await replayStoredAttempt(client, unansweredAttempts));
    return saveReservation(client, values);
  }

  return { saveReservation, setBaseReservation, getBaseReservation: () => baseReservation };
}
