import { requireSuccess } from './apiClient.js';
import { createTestOrganization } from './testOrganization.js';

const KM_PER_LATITUDE_DEGREE = 111.195;

export const PICKUP = { lat: 48.85, lng: 2.35 };
export const DESTINATION = { lat: 48.9, lng: 2.35 };

export function getPositionNorthOfPickup(distanceKm) {
  return { lat: PICKUP.lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng: PICKUP.lng };
}

/** A window from Paris winter times such as '09:00', on the test clock's date by default. */
export function buildWindow(startTime, endTime, date = '2027-01-12') {
  const formatInstant = (time) => new Date(`${date}T${time}+01:00`).toISOString();
  return { startAt: formatInstant(startTime), endAt: formatInstant(endTime) };
}

/** A valid body for POST /reservations: automatic, from 09:00 to 10:00, one hour after the test clock's start. */
export function buildReservation(overrides) {
  return {
    purpose: 'pickup',
    pickupAddress: '12 Rue Saint-Jacques, Paris',
    pickupLat: PICKUP.lat,
    pickupLng: PICKUP.lng,
    destAddress: 'Porte de Clignancourt, Paris',
    destLat: DESTINATION.lat,
    destLng: DESTINATION.lng,
    ...buildWindow('09:00', '10:00'),
    passengers: 2,
    assignMode: 'auto',
    ...overrides,
  };
}

export function bookReservation(caller, overrides) {
  return requireSuccess(caller.post('/reservations', buildReservation(overrides)));
}

/** A test organization with one `vehicle`, one `driver` and the `reservation` that its requester booked on them. */
export async function createAssignedReservation(overrides, organizationOptions) {
  const testOrganization = await createTestOrganization(organizationOptions);
  const vehicle = await testOrganization.createVehicle();
  const driver = await testOrganization.createDriver();
  const reservation = await bookReservation(testOrganization.requester, overrides);
  return { ...testOrganization, vehicle, driver, reservation };
}

/** Posts an action such as 'cancel' with the version that `reservation` carries. */
export function postAction(caller, reservation, action, body) {
  return caller.post(`/reservations/${reservation.id}/${action}`, { version: reservation.version, ...body });
}

export function reloadReservation(caller, reservation) {
  return requireSuccess(caller.get(`/reservations/${reservation.id}`));
}

export function editReservation(caller, reservation, changes) {
  return caller.patch(`/reservations/${reservation.id}`, { version: reservation.version, ...changes });
}
