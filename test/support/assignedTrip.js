import { createTestOrganization } from './organization';
import { createReservation, PICKUP } from './reservations';

/** A requester's trip in 10 minutes, assigned to `driver` and the vehicle "TS 1", which is parked at the pickup. */
export async function createAssignedTrip(reservationValues) {
  const organization = await createTestOrganization();
  const { administrator, createUser, createVehicle } = organization;
  const driver = await createUser('Driver', { displayName: 'Marco Silva' });
  const requester = await createUser('Requester', { displayName: 'Clara Weiss', phone: '+33 6 98 76 54 32' });
  const vehicle = await createVehicle({ position: PICKUP });
  const reservation = await createReservation(requester, { startsInMinutes: 10, ...reservationValues });

  const fetchReservation = (id = reservation.id) => administrator.api.get(`/reservations/${id}`);

  return {
    ...organization,
    driver,
    requester,
    vehicle,
    reservation,
    fetchReservation,
    fetchVehicle: () => administrator.api.get(`/vehicles/${vehicle.id}`),
    fetchTrack: () => administrator.api.get(`/reservations/${reservation.id}/track`),
    /** Takes an action such as `cancel` as a dispatcher, on the reservation's current version. */
    async postAction(action, values) {
      const { version } = await fetchReservation();
      return administrator.api.post(`/reservations/${reservation.id}/${action}`, { version, ...values });
    },
  };
}
