import { DEMO_LOGINS } from '../organization/users.js';

const LONG_ADDRESS_SUFFIX = ', Centre logistique international, bâtiment B, quai de livraison 12';

/** Appends `suffix` to `field` in every record. */
async function extendField(client, path, field, suffix) {
  for (const record of await client.listAll(path)) {
    await client.patch(`${path}/${record.id}`, { [field]: record[field] + suffix });
  }
}

async function extendReportTitles(client) {
  for (const { id } of await client.listAll('/reports')) {
    const report = await client.get(`/reports/${id}`);
    const title = `${report.title} après le contrôle trimestriel des installations du site principal`;
    await client.put(`/reports/${id}`, { ...report, title });
  }
}

async function extendTripAddresses(client) {
  const reservations = await client.listAll('/reservations', { status: 'open' });
  for (const reservation of reservations.filter(({ allowedActions }) => allowedActions.includes('edit'))) {
    await client.patch(`/reservations/${reservation.id}`, {
      version: reservation.version,
      pickupAddress: reservation.pickupAddress + LONG_ADDRESS_SUFFIX,
      pickupLat: reservation.pickupLat,
      pickupLng: reservation.pickupLng,
    });
  }
}

/** Lengthens the demo organization's names, titles and addresses, through the API. */
export async function addLongNames(sessions) {
  const client = sessions.getClient(DEMO_LOGINS.administrator);
  const { organization } = await client.get('/me');

  await client.patch(`/orgs/${organization.id}`, {
    name: `${organization.name} et Logistique Internationale`,
  });
  await extendField(client, '/users', 'displayName', ' de Villeneuve-Saint-Hippolyte');
  await extendField(client, '/clients', 'name', ' Recherche et Développement International');
  await extendField(client, '/vehicles', 'model', ' Grand Confort châssis extra-long');
  await extendField(client, '/saved-addresses', 'name', ', entrée des visiteurs et des livraisons');
  await extendReportTitles(client);
  await extendTripAddresses(client);
}
