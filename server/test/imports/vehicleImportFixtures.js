import { buildReservation } from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { postFile } from './importFixtures.js';

export async function createFleetOrganization(options) {
  const testOrganization = await createTestOrganization(options);
  const { dispatcher, administrator } = testOrganization;
  return {
    ...testOrganization,
    importVehicles: (file, query) => postFile(dispatcher, 'vehicles', file, query),
    listVehicles: async () => (await dispatcher.get('/vehicles')).body.items,
    async downloadFile(path, query) {
      const response = await administrator.get(path, query);
      return query.format === 'csv' ? Buffer.from(response.text) : response.body;
    },
  };
}

export async function bookTrip({ dispatcher, createDriver }, overrides) {
  await createDriver();
  return (await dispatcher.post('/reservations', buildReservation({ assignMode: 'auto', ...overrides })))
    .body;
}
