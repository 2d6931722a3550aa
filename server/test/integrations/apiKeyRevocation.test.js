import { describe, expect, it } from 'vitest';
import { buildUser, getRefusal } from '../accounts/fixtures.js';
import { OPERATIONS, callOperation } from '../access/operations.js';
import { captureEvents, openStream, serveTestApp } from '../console/streamClient.js';
import { requireSuccess } from '../support/apiClient.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { createKeyCaller } from './integrationFixtures.js';

const SESSION_OPERATION_IDS = [
  'signOut',
  'changePassword',
  'updateAccount',
  'createOrganization',
  'createApiKey',
  'revokeApiKey',
];

async function createColleagueKey(options) {
  const fixture = await createTestOrganization(options);
  const creator = await fixture.createUser({ profile: 'Administrator' });
  return { ...fixture, creator, key: await createKeyCaller(fixture, { creator }) };
}

describe('a key ends', () => {
  it('with its revocation', async () => {
    const { administrator, key } = await createColleagueKey();

    await requireSuccess(administrator.delete(`/api-keys/${key.id}`));

    expect(getRefusal(await key.get('/me'))).toEqual([401, 'api_key_revoked']);
  });

  it('once, however often it is revoked', async () => {
    const { administrator, key, listEvents } = await createColleagueKey();

    await requireSuccess(administrator.delete(`/api-keys/${key.id}`));
    await requireSuccess(administrator.delete(`/api-keys/${key.id}`));

    expect((await listEvents(key.id)).map(({ type }) => type)).toEqual(['apiKey.created', 'apiKey.revoked']);
  });

  it("with its creator's deactivation, and stays ended after reactivation", async () => {
    const { administrator, creator, key } = await createColleagueKey();

    await requireSuccess(administrator.patch(`/users/${creator.id}`, { active: false }));
    await requireSuccess(administrator.patch(`/users/${creator.id}`, { active: true }));

    expect(getRefusal(await key.get('/me'))).toEqual([401, 'api_key_revoked']);
  });

  it("with the deactivation of its creator's client", async () => {
    const { administrator, creator, key, createClient } = await createColleagueKey({ mode: 'b2b' });
    const client = await createClient('Nortec');
    await requireSuccess(administrator.patch(`/users/${creator.id}`, { clientId: client.id }));

    await requireSuccess(administrator.patch(`/clients/${client.id}`, { active: false }));
    await requireSuccess(administrator.patch(`/clients/${client.id}`, { active: true }));

    expect(getRefusal(await key.get('/me'))).toEqual([401, 'api_key_revoked']);
  });

  it("not with another user's deactivation", async () => {
    const { administrator, requester, key } = await createColleagueKey();

    await requireSuccess(administrator.patch(`/users/${requester.id}`, { active: false }));

    expect((await key.get('/me')).status).toBe(200);
  });
});

describe("a key's stream", () => {
  it('carries changes', async () => {
    const fixture = await createColleagueKey();

    const [events] = await captureEvents(fixture, [fixture.key], fixture.createVehicle);

    expect(events).toMatchObject([{ type: 'vehicle.created' }]);
  });

  it('ends with its revocation', async () => {
    const fixture = await createColleagueKey();
    const stream = await openStream(await serveTestApp(fixture), fixture.key);

    await requireSuccess(fixture.administrator.delete(`/api-keys/${fixture.key.id}`));

    expect(await stream.readEventsUntil()).toEqual([]);
  });
});

describe('a key with every privilege', () => {
  it("is refused the keys and its creator's account", async () => {
    const { key, requester, profileIds } = await createColleagueKey();
    const request = { params: { id: requester.id }, body: buildUser(profileIds.Requester) };

    for (const operationId of SESSION_OPERATION_IDS) {
      const operation = OPERATIONS.find((candidate) => candidate.operationId === operationId);
      const response = await callOperation(key, operation, request);
      expect(getRefusal(response), operationId).toEqual([403, 'session_required']);
    }
  });

  it('can add a user', async () => {
    const { key, profileIds } = await createColleagueKey();

    expect((await key.post('/users', buildUser(profileIds.Requester))).status).toBe(201);
  });

  it('cannot edit its creator', async () => {
    const { key, creator } = await createColleagueKey();

    const response = await key.patch(`/users/${creator.id}`, { displayName: 'Renamed' });

    expect(getRefusal(response)).toEqual([403, 'session_required']);
  });
});
