const KMH_PER_METER_PER_SECOND = 3.6;

/**
 * @typedef {object} Fix
 * @property {number} lat
 * @property {number} lng
 * @property {number | null} speedKmh
 * @property {number | null} headingDegrees
 * @property {number | null} accuracyMeters
 * @property {number} timestampMs On the phone's clock.
 */

/**
 * iOS gives -1 for an unknown speed or heading, and Android gives the heading 0 at rest.
 *
 * @returns {Fix}
 */
export function convertToFix({ coords, timestamp }) {
  const { latitude, longitude, speed, heading, accuracy } = coords;
  return {
    lat: latitude,
    lng: longitude,
    speedKmh: (speed ?? -1) >= 0 ? speed * KMH_PER_METER_PER_SECOND : null,
    headingDegrees: speed > 0 && (heading ?? -1) >= 0 ? Math.round(heading) : null,
    accuracyMeters: accuracy,
    timestampMs: Math.round(timestamp),
  };
}
