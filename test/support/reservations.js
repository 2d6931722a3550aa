import { addMinutes } from 'date-fns/addMinutes';

export const PICKUP = { address: 'Gare de Lyon', lat: 48.8443, lng: 2.3743 };
export const DESTINATION = { address: 'Tour Eiffel', lat: 48.8584, lng: 2.2945 };

/** Books a one-hour pickup as `user`, with automatic assignment. */
export function createReservation(user, { startsInMinutes = 120, ...values } = {}) {
  const startAt = addMinutes(new Date(), startsInMinutes);
  return user.api.post('/reservations', {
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
  });
}
