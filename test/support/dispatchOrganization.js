import { createTestOrganization } from './organization';
import { DESTINATION, PICKUP } from './reservations';

/** An organization with a dispatcher, the driver Marco Silva, and both stops as saved addresses. */
export async function createDispatchOrganization(options) {
  const organization = await createTestOrganization(options);
  const [dispatcher, driver] = await Promise.all([
    organization.createUser('Dispatcher', { displayName: 'Nora Keller' }),
    organization.createUser('Driver', { displayName: 'Marco Silva', phone: '+33 6 12 34 56 78' }),
  ]);
  for (const stop of [PICKUP, DESTINATION]) {
    await organization.administrator.api.post('/saved-addresses', { name: stop.address, ...stop });
  }
  return { ...organization, dispatcher, driver };
}

export async function listReservations(user) {
  return (await user.api.get('/reservations')).items;
}
