import { requireSuccess } from './apiClient.js';
import { buildReservation, buildWindow } from './reservationFixtures.js';

/** A valid body for POST /reservation-series: 09:00 to 10:00, from Monday 18 to Friday 22 January 2027. */
export function buildSeries(overrides) {
  return buildReservation({
    ...buildWindow('09:00', '10:00', '2027-01-18'),
    weekdays: [1, 2, 3, 4, 5],
    endDate: '2027-01-22',
    ...overrides,
  });
}

export function bookSeries(caller, overrides) {
  return requireSuccess(caller.post('/reservation-series', buildSeries(overrides)));
}

export async function listOccurrences(caller, series) {
  const page = await requireSuccess(caller.get('/reservations', { seriesId: series.id }));
  return page.items;
}
