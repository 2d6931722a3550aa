/**
 * @typedef {object} Geocoder
 * @property {(query: { text: string, near: { lat: number, lng: number } | null, limit: number }) => Promise<object[]>} search
 *   Resolves to items of GET /geocode (see `buildResult`), best first.
 */

/** @returns {Geocoder} */
export function createIndexGeocoder() {
  return { search: async () => [] };
}
