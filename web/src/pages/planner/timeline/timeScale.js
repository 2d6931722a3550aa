export const MS_PER_MINUTE = 60_000;
export const HOUR_WIDTH = 96;
export const ROW_HEIGHT = 45;
export const AXIS_HEIGHT = 36;
export const LABEL_WIDTH = 148;

const MS_PER_HOUR = 60 * MS_PER_MINUTE;
const MIN_BLOCK_WIDTH = 12;

// `day` is `{ startMs, endMs }`. Offsets count elapsed time, so a day of 23 or 25 hours needs no special case.

function convertToPixels(durationMs) {
  return (durationMs / MS_PER_HOUR) * HOUR_WIDTH;
}

export function convertToDurationMs(pixelCount) {
  return (pixelCount / HOUR_WIDTH) * MS_PER_HOUR;
}

/** Pixels from the start of `day`. An instant of another day is clamped to the nearest edge. */
export function getOffset(day, instantMs) {
  return convertToPixels(Math.min(Math.max(instantMs, day.startMs), day.endMs) - day.startMs);
}

export function getSpanStyle(day, startMs, endMs) {
  const left = getOffset(day, startMs);
  return { left, width: Math.max(getOffset(day, endMs) - left, MIN_BLOCK_WIDTH) };
}

export function listHourStarts({ startMs, endMs }) {
  const hourCount = Math.ceil((endMs - startMs) / MS_PER_HOUR);
  return Array.from({ length: hourCount }, (_, index) => startMs + index * MS_PER_HOUR);
}
