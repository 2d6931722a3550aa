import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { buildUser, listItemValues } from './fixtures.js';

describe('POST /users', () => {
  it('adds an invited user and records it', async () => {
    const { administrator, profileIds, listEvents } = await createTestOrganization();
    const values = buildUser(profileIds.Requester, { phone: '06 12 34 56 78' });

    const response = await administrator.post('/users', values);

    expect(response.body).toMatchObject({ ...values, status: 'invited', isDriver: false, canEdit: true });
    expect(await listEvents(response.body.id)).toMatchObject([
      { type: 'user.invited', actorId: administrator.id },
    ]);
  });

  it('refuses an address that differs only in case', async () => {
    const { administrator, profileIds } = await createTestOrganization();
    await requireSuccess(
      administrator.post('/users', buildUser(profileIds.Requester, { email: 'Ana@Example.com' })),
    );

    const response = await administrator.post(
      '/users',
      buildUser(profileIds.Requester, { email: 'ANA@EXAMPLE.COM' }),
    );

    expect([response.status, response.body.fieldErrors]).toEqual([409, { email: 'email_taken' }]);
  });

  it.each([
    [undefined, true],
    [false, false],
  ])('with the Driver profile and isDriver %s, stores %s', async (isDriver, expectedValue) => {
    const { administrator, profileIds } = await createTestOrganization();

    const response = await administrator.post('/users', buildUser(profileIds.Driver, { isDriver }));

    expect(response.body.isDriver).toBe(expectedValue);
  });

  it.each([
    ['displayName', 'x'.repeat(201)],
    ['displayName', ' '],
    ['email', 'ana@'],
    ['phone', 'call me'],
    ['profileId', 'Driver'],
  ])('names an invalid %s', async (field, value) => {
    const { administrator, profileIds } = await createTestOrganization();

    const response = await administrator.post('/users', buildUser(profileIds.Requester, { [field]: value }));

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([422, [field]]);
  });

  it('refuses a deactivated client', async () => {
    const { administrator, profileIds } = await createTestOrganization({ mode: 'b2b' });
    const client = await requireSuccess(administrator.post('/clients', { name: 'Acme', active: false }));

    const response = await administrator.post(
      '/users',
      buildUser(profileIds.Requester, { clientId: client.id }),
    );

    expect(response.body.fieldErrors).toEqual({ clientId: 'client_deactivated' });
  });
});

describe('PATCH /users/:id', () => {
  it('changes only the given fields and records both values', async () => {
    const { administrator, createUser, listEvents } = await createTestOrganization();
    const user = await createUser({ displayName: 'Ana', phone: '0612' });

    const response = await administrator.patch(`/users/${user.id}`, { phone: '' });

    expect(response.body).toMatchObject({ displayName: 'Ana', phone: null });
    expect(await listEvents(user.id)).toMatchObject([
      { type: 'user.updated', previousValues: { phone: '0612' }, newValues: { phone: null } },
    ]);
  });

  it('records nothing when nothing changes', async () => {
    const { administrator, requester, listEvents } = await createTestOrganization();

    await requireSuccess(administrator.patch(`/users/${requester.id}`, { active: true }));

    expect(await listEvents(requester.id)).toEqual([]);
  });

  it("refuses to make a driver a client's user", async () => {
    const { administrator, createClient, createDriver } = await createTestOrganization({ mode: 'b2b' });
    const [client, driver] = [await createClient('Acme'), await createDriver()];

    const response = await administrator.patch(`/users/${driver.id}`, { clientId: client.id });

    expect(response.body.fieldErrors).toEqual({ isDriver: 'client_user_cannot_drive' });
  });
});

describe('GET /users', () => {
  it('pages by name, ignoring case and accents, through equal names', async () => {
    const { administrator, profileIds, createDriver } = await createTestOrganization();
    for (const displayName of ['Zoé', 'élodie', 'Eva', 'Eva', 'Bob']) await createDriver({ displayName });
    const query = { profileId: profileIds.Driver, limit: 3 };

    const firstPage = await administrator.get('/users', query);
    const lastPage = await administrator.get('/users', { ...query, cursor: firstPage.body.nextCursor });

    expect(listItemValues(firstPage, 'displayName')).toEqual(['Bob', 'élodie', 'Eva']);
    expect(listItemValues(lastPage, 'displayName')).toEqual(['Eva', 'Zoé']);
    expect(lastPage.body.nextCursor).toBeNull();
  });

  it.each([
    [{ q: 'HELENE' }, { displayName: 'Hélène Roy' }],
    [{ q: 'depot.example' }, { email: 'roy@depot.example' }],
    [{ status: 'deactivated' }, { active: false }],
    [{ status: 'invited' }, { passwordHash: null }],
    [{ isDriver: true }, { isDriver: true }],
  ])('filters by %o', async (query, values) => {
    const { administrator, createUser } = await createTestOrganization();
    const user = await createUser(values);

    expect(listItemValues(await administrator.get('/users', query), 'id')).toEqual([user.id]);
  });

  it('filters by client', async () => {
    const { administrator, createClient, createUser } = await createTestOrganization({ mode: 'b2b' });
    const { id: clientId } = await createClient('Acme');
    const user = await createUser({ clientId });

    expect(listItemValues(await administrator.get('/users', { clientId }), 'id')).toEqual([user.id]);
  });
});

describe('GET /people', () => {
  it('lists the active drivers, without contact details', async () => {
    const { supervisor, createDriver } = await createTestOrganization();
    const driver = await createDriver({ displayName: 'Marc' });
    await createDriver({ active: false });

    const response = await supervisor.get('/people', { isDriver: true, active: true });

    expect(response.body.items).toEqual([
      { id: driver.id, displayName: 'Marc', isDriver: true, clientId: null, clientName: null, active: true },
    ]);
  });

  it('does not search e-mail addresses', async () => {
    const { dispatcher, requester } = await createTestOrganization();

    expect((await dispatcher.get('/people', { q: requester.email })).body.items).toEqual([]);
  });

  it("counts a deactivated client's users as inactive", async () => {
    const { administrator, createClient, createUser } = await createTestOrganization({ mode: 'b2b' });
    const client = await createClient('Acme');
    const user = await createUser({ clientId: client.id });

    await requireSuccess(administrator.patch(`/clients/${client.id}`, { active: false }));

    expect(listItemValues(await administrator.get('/people', { active: false }), 'id')).toEqual([user.id]);
  });

  it("shows a client's user only that client's people", async () => {
    const { createClient, createUser } = await createTestOrganization({ mode: 'b2b' });
    const coordinator = await createUser({ profile: 'Supervisor', clientId: (await createClient('X')).id });
    await createUser({ clientId: (await createClient('Y')).id });

    expect(listItemValues(await coordinator.get('/people'), 'id')).toEqual([coordinator.id]);
  });
});
