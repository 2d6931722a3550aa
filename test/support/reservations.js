import { addMinutes } from 'date-fns/addMinutes';

export const PICKUP = { address: 'Gare de Lyon', lat: 48.8443, lng: 2.3743 };
export const DESTINATION = { address: 'Tour Eiffel', lat: 48.8584, lng: 2.2945 };

function buildReservation({ startsInMinutes = 120, ...values } = {}) {
  const startAt = addMinutes(new Date(), startsInMinutes);
  return {
    purpose: 'pickup',
    pickupAddress: PICKUP.address,
    pickupLat: PICKUP.lat,
    pickupLng: PICKUP.lng,
    destAddress: DESTINATION.address,
    destLat: DESTINATION.lat,
    destLng: DESTINATION.lng,
    startAt,
    endAt: addMinutes(startAt, 60),
    passengers: 2,
    assignMode: 'auto',
    ...values,
  };
}

/** Books a one-hour pickup as `user`, with automatic assignment. */
export function createReservation(user, values) {
  return user.api.post('/reservations', buildReservation(values));
}

/** 09:00 to 10:00 in Paris, or at `hour`, on a day of January 2040. The 2nd is a Monday. */
export function buildJanuaryWindow(day, hour = 9) {
  const formatInstant = (localHour) => new Date(Date.UTC(2040, 0, day, localHour - 1)).toISOString();
  return { startAt: formatInstant(hour), endAt: formatInstant(hour + 1) };
}

/** Books the same pickup from Monday 2 to Friday 6 January 2040. */
export function createSeries(user) {
  const recurrence = { weekdays: [1, 2, 3, 4, 5], endDate: '2040-01-06' };
  return user.api.post('/reservation-series', buildReservation({ ...buildJanuaryWindow(2), ...recurrence }));
}
