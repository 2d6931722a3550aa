import { ApiError } from '../api/ApiError';
import { createReservation, updateReservation } from '../api/reservations';
import { createSeries, updateFollowingOccurrences } from '../api/series';

/** An edit cannot give a stored series other weekdays or another end date. */
function assertSameRecurrence(series, { weekdays, endDate }) {
  if (series.endDate === endDate && series.weekdays.join() === weekdays.join()) return;
  throw new ApiError(409, {
    code: 'series_already_booked',
    message: `An earlier attempt stored weekdays ${series.weekdays} and endDate ${series.endDate}`,
  });
}

async function sendSeriesRequest(client, baseReservation, values, recurrence, idempotencyKey) {
  if (!baseReservation) return createSeries(client, { ...values, ...recurrence }, idempotencyKey);
  const { id, version, series } = baseReservation;
  if (recurrence) assertSameRecurrence(series, recurrence);
  return updateFollowingOccurrences(client, id, { ...values, version }, idempotencyKey);
}

function sendSingleRequest(client, baseReservation, values, idempotencyKey) {
  if (!baseReservation) return createReservation(client, values, idempotencyKey);
  const { id, version } = baseReservation;
  return updateReservation(client, id, { ...values, version }, idempotencyKey);
}

/**
 * Saves one reservation form, however many attempts it takes. It creates until a reservation exists, then edits.
 *
 * Attempts share an idempotency key until one is known to be stored, so the server stores at most one of them.
 * `idempotency_key_reused` means that it stored an earlier one, with other values. Repeating that attempt returns
 * its reservation, to which the current values are then applied as an edit.
 *
 * `saveReservation` resolves to `{ reservation, seriesResult }`. Only values with a `recurrence`, or with the `scope`
 * 'following', give a `seriesResult`.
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

  async function sendAttempt(client, { recurrence, scope, ...values }) {
    if (!recurrence && scope !== 'following') {
      return { reservation: await sendSingleRequest(client, baseReservation, values, idempotencyKey) };
    }
    const seriesResult = await sendSeriesRequest(client, baseReservation, values, recurrence, idempotencyKey);
    return { reservation: seriesResult.reservation, seriesResult };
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
    const { reservation } = await replayStoredAttempt(client, unansweredAttempts);
    setBaseReservation(reservation);
    return saveReservation(client, values);
  }

  return { saveReservation, setBaseReservation, getBaseReservation: () => baseReservation };
}
