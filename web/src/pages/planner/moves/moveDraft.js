import { convertToDurationMs, MS_PER_MINUTE } from '../timeline/timeScale';

/**
 * A move that the user has not dropped yet.
 *
 * @typedef {object} MoveDraft
 * @property {object} trip As it was when picked up, so that a concurrent change causes a version conflict.
 * @property {string | null | undefined} rowId The target vehicle or driver; null for the tray, undefined for neither.
 * @property {number} shiftMs Added to the trip's window.
 * @property {boolean} [isKeyboard]
 */

const STEP_MS = 5 * MS_PER_MINUTE;
const LARGE_STEP_MS = 60 * MS_PER_MINUTE;
const ROW_DELTAS = { ArrowUp: -1, ArrowDown: 1, PageUp: -10, PageDown: 10 };
const TIME_DIRECTIONS = { ArrowLeft: -1, ArrowRight: 1 };

/** The shift for a horizontal drag of `pixelCount`. On the way to another row, one step is taken for imprecision. */
export function getPointerShiftMs(pixelCount, isOtherRow) {
  const stepCount = Math.round(convertToDurationMs(pixelCount) / STEP_MS);
  return isOtherRow && Math.abs(stepCount) <= 1 ? 0 : stepCount * STEP_MS;
}

/** The draft after an arrow or page key, or null for any other key. The trip stays within reach of `day`. */
export function getDraftAfterKey(draft, { key, shiftKey }, rows, day) {
  if (key in ROW_DELTAS) {
    const rowIndex = rows.findIndex(({ id }) => id === draft.rowId) + ROW_DELTAS[key];
    return { ...draft, rowId: rows[Math.min(Math.max(rowIndex, 0), rows.length - 1)]?.id };
  }
  if (!(key in TIME_DIRECTIONS)) return null;

  const shiftMs = draft.shiftMs + TIME_DIRECTIONS[key] * (shiftKey ? LARGE_STEP_MS : STEP_MS);
  const { startAt, endAt } = draft.trip;
  const touchesDay = Date.parse(endAt) + shiftMs > day.startMs && Date.parse(startAt) + shiftMs < day.endMs;
  return touchesDay ? { ...draft, shiftMs } : draft;
}

export function getDraftWindow({ trip, shiftMs }) {
  const shiftInstant = (instant) => new Date(Date.parse(instant) + shiftMs).toISOString();
  return { startAt: shiftInstant(trip.startAt), endAt: shiftInstant(trip.endAt) };
}
