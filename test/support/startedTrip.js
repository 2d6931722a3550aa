import { createTestOrganization } from './organization';
import { createReservation, PICKUP } from './reservations';

/** A requester's trip, started by its driver in the vehicle "TS 1", which was parked at the pickup. */
export async function createStartedTrip({ positionShared = true } = {}) {
  const organization = await createTestOrganization();
  const driver = await organization.createUser('Driver', {
    displayName: 'Marco Silva',
    phone: '+33 6 12 34 56 78',
  });
  const requester = await organization.createUser('Requester');
  await organization.createVehicle({ position: PICKUP });
  const { id: reservationId } = await createReservation(requester, { startsInMinutes: 10 });
  await driver.api.post(`/reservations/${reservationId}/start`, { positionShared });

  /** Sends a ping for each point, 15 s apart, the last one now. */
  function sendPings(points) {
    const pings = points.map(({ lat, lng }, index) => {
      const recordedAt = new Date(Date.now() - (points.length - 1 - index) * 15_000);
      return { reservationId, lat, lng, speedKmh: 38, recordedAt };
    });
    return driver.api.post('/positions', { pings });
  }

  return { ...organization, driver, requester, reservationId, sendPings };
}
