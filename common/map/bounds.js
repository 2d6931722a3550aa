// About 900 m, so that a single point is shown with its neighbourhood.
export const MIN_SPAN_DEGREES = 0.008;
// Markers and their labels extend past their point.
const MARGIN_RATIO = 0.18;
const MAX_LATITUDE = 85;
const MAX_LONGITUDE = 180;

function getRange(values) {
  return values.reduce(
    ([min, max], value) => [Math.min(min, value), Math.max(max, value)],
    [Infinity, -Infinity],
  );
}

function widenRange([min, max], limit) {
  const center = (min + max) / 2;
  const halfSpan = Math.max((max - min) * (0.5 + MARGIN_RATIO), MIN_SPAN_DEGREES / 2);
  return [center - halfSpan, center + halfSpan].map((value) => Math.min(Math.max(value, -limit), limit));
}

/** The `{ west, south, east, north }` that shows every `{ lat, lng }` with a margin. Null without points. */
export function getBoundsAround(points) {
  if (points.length === 0) return null;
  const [south, north] = widenRange(getRange(points.map(({ lat }) => lat)), MAX_LATITUDE);
  const [west, east] = widenRange(getRange(points.map(({ lng }) => lng)), MAX_LONGITUDE);
  return { west, south, east, north };
}
