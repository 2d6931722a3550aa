import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { bookReservation } from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { buildCsv, createEmptyIndex, searchLabels } from './addressFixtures.js';

const DEPOT = { name: 'North depot', address: '4 Avenue des Tilleuls, Valmont', lat: 48.9, lng: 2.35 };
const DEPOT_LABEL = 'North depot, 4 Avenue des Tilleuls, Valmont';

async function createOrganizationWithDepot(values) {
  const testOrganization = await createTestOrganization();
  await requireSuccess(testOrganization.dispatcher.post('/saved-addresses', { ...DEPOT, ...values }));
  return testOrganization;
}

describe('GET /geocode without text', () => {
  it('lists saved addresses, then each recent one once, newest first', async () => {
    const { requester } = await createOrganizationWithDepot();
    await bookReservation(requester, { pickupAddress: 'Home', destAddress: 'Airport' });
    await bookReservation(requester, { pickupAddress: '12, Rue Haute, Valmont', destAddress: 'Home' });

    expect((await requester.get('/geocode')).body.items).toMatchObject([
      { kind: 'saved', primaryText: 'North depot', secondaryText: DEPOT.address },
      { kind: 'recent', primaryText: '12, Rue Haute', secondaryText: 'Valmont' },
      { kind: 'recent', label: 'Home' },
      { kind: 'recent', label: 'Airport' },
    ]);
  });

  it("omits other users' recent addresses", async () => {
    const { requester, dispatcher } = await createTestOrganization();
    await bookReservation(requester);

    expect(await searchLabels(dispatcher, '')).toEqual([]);
  });

  it("omits another organization's saved addresses", async () => {
    await createOrganizationWithDepot();
    const { dispatcher } = await createTestOrganization();

    expect(await searchLabels(dispatcher, '')).toEqual([]);
  });

  it('does not repeat a saved address as a recent one', async () => {
    const { requester } = await createOrganizationWithDepot();
    const pickup = { pickupAddress: DEPOT_LABEL, pickupLat: DEPOT.lat, pickupLng: DEPOT.lng };
    await bookReservation(requester, { ...pickup, destAddress: 'Airport' });

    expect(await searchLabels(requester, '')).toEqual([DEPOT_LABEL, 'Airport']);
  });

  it('shortens a label to what a reservation stores', async () => {
    const { requester } = await createOrganizationWithDepot({ address: 'a'.repeat(200) });

    expect((await searchLabels(requester, ''))[0]).toHaveLength(200);
  });
});

describe('GET /geocode with text', () => {
  it.each(['nor', 'DÉPÔT', 'north dpeot', '4 av tilleuls'])('finds a saved address by "%s"', async (text) => {
    const { requester } = await createOrganizationWithDepot();

    expect(await searchLabels(requester, text)).toEqual([DEPOT_LABEL]);
  });

  it.each(['south depot', '14 avenue des tilleuls', 'nod', 'de la'])('omits it for "%s"', async (text) => {
    const { requester } = await createOrganizationWithDepot();

    expect(await searchLabels(requester, text)).toEqual([]);
  });

  it('puts saved and recent addresses before those of the index', async () => {
    const { dispatcher, requester, importContent } = await createEmptyIndex();
    await importContent(buildCsv('2.3,48.8,1,Tilleuls,Valmont,'));
    await dispatcher.post('/saved-addresses', DEPOT);
    await bookReservation(requester, { pickupAddress: 'Clinique des Tilleuls' });

    const response = await requester.get('/geocode', { q: 'tilleuls' });

    expect(response.body.items.map((item) => item.kind)).toEqual(['saved', 'recent', 'street']);
  });
});
