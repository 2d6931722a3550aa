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

/** The smallest `{ west, south, east, north }` that holds every `{ lat, lng }`. */
export function getBoundsOf(points) {
  const [south, north] = getRange(points.map(({ lat }) => lat));
  const [west, east] = getRange(points.map(({ lng }) => lng));
  return { west, south, east, north };
}

/** The bounds for a map to show `points` with a margin. Null without points. */
export function getBoundsAround(points) {
  if (points.length === 0) return null;
  const bounds = getBoundsOf(points);
  const [south, north] = widenRange([bounds.south, bounds.north], MAX_LATITUDE);
  const [west, east] = widenRange([bounds.west, bounds.east], MAX_LONGITUDE);
  return { west, south, east, north };
}

export function getCorners({ west, south, east, north }) {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

export function isWithinBounds({ lat, lng }, { west, south, east, north }) {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
