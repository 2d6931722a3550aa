import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/schemas/limits.js';
import { requireSuccess } from '../support/apiClient.js';
import { createTestOrganization } from '../support/testOrganization.js';

const DEPOT = { name: 'North depot', address: '4 Rue des Tilleuls, Valmont', lat: 48.9, lng: 2.35 };

function saveAddress(dispatcher, values) {
  return requireSuccess(dispatcher.post('/saved-addresses', { ...DEPOT, ...values }));
}

function listNames(response) {
  return response.body.items.map((savedAddress) => savedAddress.name);
}

describe('POST /saved-addresses', () => {
  it('stores an address for a client', async () => {
    const { dispatcher, createClient } = await createTestOrganization({ mode: 'b2b' });
    const client = await createClient('Acme');

    const response = await dispatcher.post('/saved-addresses', { ...DEPOT, clientId: client.id });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ ...DEPOT, clientId: client.id, clientName: 'Acme' });
  });

  it('refuses a name that differs only in case', async () => {
    const { dispatcher } = await createTestOrganization();
    await saveAddress(dispatcher);

    const response = await dispatcher.post('/saved-addresses', { ...DEPOT, name: 'NORTH DEPOT' });

    expect(response.body.fieldErrors).toEqual({ name: 'saved_address_name_taken' });
  });

  it('accepts the same name for another client', async () => {
    const { dispatcher, createClient } = await createTestOrganization({ mode: 'b2b' });
    await saveAddress(dispatcher);
    const client = await createClient('Acme');

    const response = await dispatcher.post('/saved-addresses', { ...DEPOT, clientId: client.id });

    expect(response.status).toBe(201);
  });

  it("refuses another organization's client", async () => {
    const { dispatcher } = await createTestOrganization({ mode: 'b2b' });
    const foreignClient = await (await createTestOrganization({ mode: 'b2b' })).createClient('Acme');

    const response = await dispatcher.post('/saved-addresses', { ...DEPOT, clientId: foreignClient.id });

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors).toHaveProperty('clientId');
  });

  it('refuses an address past the limit', async () => {
    const { dispatcher, db, organization } = await createTestOrganization();
    await db.executeStatement(sql`
      INSERT INTO saved_addresses (org_id, name, address, lat, lng)
      SELECT ${organization.id}, number, number, 1, 1
      FROM generate_series(1, ${LIMITS.maxSavedAddresses}::integer) AS number`);

    const response = await dispatcher.post('/saved-addresses', DEPOT);

    expect(response.body.code).toBe('too_many_saved_addresses');
  });
});

describe('GET /saved-addresses', () => {
  it('pages by name', async () => {
    const { dispatcher, requester } = await createTestOrganization();
    for (const name of ['Zoo', 'airport', 'École']) await saveAddress(dispatcher, { name });

    const firstPage = await requester.get('/saved-addresses', { limit: 2 });
    const secondPage = await requester.get('/saved-addresses', { cursor: firstPage.body.nextCursor });

    expect([listNames(firstPage), listNames(secondPage)]).toEqual([['airport', 'École'], ['Zoo']]);
  });

  it('filters by text', async () => {
    const { dispatcher } = await createTestOrganization();
    for (const name of ['Zoo', 'École']) await saveAddress(dispatcher, { name });

    expect(listNames(await dispatcher.get('/saved-addresses', { q: 'ecole' }))).toEqual(['École']);
  });

  it("shows a client user only their client's addresses", async () => {
    const { dispatcher, createClient, createUser } = await createTestOrganization({ mode: 'b2b' });
    const [ownClient, otherClient] = [await createClient('Acme'), await createClient('Borel')];
    await saveAddress(dispatcher, { name: 'Own site', clientId: ownClient.id });
    await saveAddress(dispatcher, { name: 'Other site', clientId: otherClient.id });
    await saveAddress(dispatcher, { name: 'Depot' });
    const clientUser = await createUser({ clientId: ownClient.id });

    expect(listNames(await clientUser.get('/saved-addresses'))).toEqual(['Own site']);
    expect((await clientUser.get('/geocode')).body.items).toMatchObject([{ primaryText: 'Own site' }]);
  });
});

describe('changing a saved address', () => {
  it('records creation, edit and deletion', async () => {
    const { dispatcher, listEvents } = await createTestOrganization();
    const { id } = await saveAddress(dispatcher);

    await dispatcher.patch(`/saved-addresses/${id}`, { name: 'South depot' });
    await dispatcher.delete(`/saved-addresses/${id}`);

    expect(await listEvents(id)).toMatchObject([
      { type: 'savedAddress.created' },
      { type: 'savedAddress.updated', newValues: { name: 'South depot' } },
      { type: 'savedAddress.deleted' },
    ]);
    expect((await dispatcher.get(`/saved-addresses/${id}`)).status).toBe(404);
  });

  it.each(['patch', 'delete'])('needs reservations.assign to %s', async (method) => {
    const { dispatcher, requester } = await createTestOrganization();
    const { id } = await saveAddress(dispatcher);

    expect((await requester[method](`/saved-addresses/${id}`)).status).toBe(403);
  });

  it.each(['get', 'patch', 'delete'])('answers 404 to a %s from another organization', async (method) => {
    const { id } = await saveAddress((await createTestOrganization()).dispatcher);
    const { dispatcher } = await createTestOrganization();

    expect((await dispatcher[method](`/saved-addresses/${id}`)).status).toBe(404);
  });
});
