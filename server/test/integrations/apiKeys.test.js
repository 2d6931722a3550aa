import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/schemas/limits.js';
import { getRefusal, listItemValues } from '../accounts/fixtures.js';
import { requireSuccess } from '../support/apiClient.js';
import { bookReservation, buildReservation } from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { createKeyCaller } from './integrationFixtures.js';

async function listPrivileges(caller) {
  return (await requireSuccess(caller.get('/me'))).privileges;
}

describe('an API key', () => {
  it("acts as its creator, with its profile's privileges", async () => {
    const fixture = await createTestOrganization();
    const key = await createKeyCaller(fixture, { profileId: fixture.profileIds.Requester });

    expect((await key.get('/me')).body).toMatchObject({
      user: { id: fixture.administrator.id },
      privileges: ['reservations.create'],
    });
    expect(getRefusal(await key.get('/vehicles'))).toEqual([403, 'missing_privilege']);
  });

  it('is in no later response and in no table', async () => {
    const fixture = await createTestOrganization();
    const key = await createKeyCaller(fixture);

    const texts = [
      (await fixture.administrator.get('/api-keys')).text,
      (await fixture.administrator.get(`/api-keys/${key.id}`)).text,
      JSON.stringify(await fixture.db.queryRows(sql`SELECT api_keys::text FROM api_keys`)),
      JSON.stringify(await fixture.listEvents(key.id)),
    ];

    expect(texts.filter((text) => text.includes(key.token))).toEqual([]);
  });

  it('loses a privilege that its profile loses', async () => {
    const fixture = await createTestOrganization();
    const key = await createKeyCaller(fixture, { profileId: fixture.profileIds.Technician });

    await fixture.administrator.patch(`/profiles/${key.profileId}`, { privileges: ['reports.write'] });

    expect(await listPrivileges(key)).toEqual(['reports.write']);
  });

  it('loses a privilege that its creator loses', async () => {
    const fixture = await createTestOrganization();
    const creator = await fixture.createUser({ profile: 'Administrator' });
    const key = await createKeyCaller(fixture, { creator, profileId: fixture.profileIds.Technician });

    await fixture.administrator.patch(`/users/${creator.id}`, { profileId: fixture.profileIds.Requester });

    expect(await listPrivileges(key)).toEqual(['reservations.create']);
  });

  it('cannot have a profile that holds more than its creator', async () => {
    const { createUser, profileIds } = await createTestOrganization();
    const creator = await createUser({ privileges: ['organization.manage'] });

    const response = await creator.post('/api-keys', { name: 'Payroll', profileId: profileIds.Dispatcher });

    expect(getRefusal(response)).toEqual([403, 'privilege_not_held']);
  });

  it('shows its last use', async () => {
    const fixture = await createTestOrganization();
    const key = await createKeyCaller(fixture);
    await key.get('/me');
    fixture.clock.advanceBy({ minutes: 1 });

    await key.get('/me');

    const { body } = await fixture.administrator.get(`/api-keys/${key.id}`);
    expect([key.lastUsedAt, body.lastUsedAt]).toEqual([null, fixture.clock.now().toISOString()]);
  });

  it("outlasts its creator's session", async () => {
    const fixture = await createTestOrganization();
    const key = await createKeyCaller(fixture);

    await fixture.administrator.post('/auth/sign-out');
    fixture.clock.advanceBy({ days: 100 });

    expect((await key.get('/me')).status).toBe(200);
  });

  it('is named in the activity log and the timeline, also after its revocation', async () => {
    const fixture = await createTestOrganization();
    const { administrator } = fixture;
    const key = await createKeyCaller(fixture);
    const reservation = await bookReservation(key, { assignMode: 'manual' });
    await administrator.delete(`/api-keys/${key.id}`);

    const events = await administrator.get('/events', { recordType: 'reservation' });
    const timeline = await administrator.get(`/reservations/${reservation.id}/timeline`);

    const expectedItems = [{ actorName: 'Administrator', apiKeyName: 'Payroll' }];
    expect(events.body.items).toMatchObject(expectedItems);
    expect(timeline.body.items).toMatchObject(expectedItems);
  });

  it('shares no idempotency key with its creator', async () => {
    const fixture = await createTestOrganization();
    const key = await createKeyCaller(fixture);
    const bookTrip = (caller) =>
      requireSuccess(caller.post('/reservations', buildReservation(), { 'Idempotency-Key': 'order-1' }));
    const creatorTrip = await bookTrip(fixture.administrator);

    const keyTrip = await bookTrip(key);

    expect(keyTrip.id).not.toBe(creatorTrip.id);
    expect((await bookTrip(key)).id).toBe(keyTrip.id);
  });

  it('is hidden in the activity log without organization.manage', async () => {
    const fixture = await createTestOrganization();
    await createKeyCaller(fixture);

    const listTypes = async (user) =>
      listItemValues(await user.get('/events', { recordType: 'apiKey' }), 'type');

    expect(await listTypes(fixture.administrator)).toEqual(['apiKey.created']);
    expect(await listTypes(fixture.supervisor)).toEqual([]);
  });

  it('is refused past the limit of active keys', async () => {
    const fixture = await createTestOrganization();
    const key = await createKeyCaller(fixture);
    await fixture.db.executeStatement(sql`
      INSERT INTO api_keys (org_id, creator_id, profile_id, name, token_hash, token_suffix, created_at)
      SELECT org_id, creator_id, profile_id, name, uuid_send(gen_random_uuid()), token_suffix, created_at
      FROM api_keys, generate_series(2, ${LIMITS.maxApiKeys}) WHERE id = ${key.id}`);

    const response = await fixture.administrator.post('/api-keys', {
      name: 'Extra',
      profileId: key.profileId,
    });

    expect(getRefusal(response)).toEqual([422, 'too_many_api_keys']);
  });
});

describe("a key's profile", () => {
  async function createKeyWithOwnProfile() {
    const fixture = await createTestOrganization();
    const { administrator } = fixture;
    const profile = await requireSuccess(administrator.post('/profiles', { name: 'Export', privileges: [] }));
    return { administrator, key: await createKeyCaller(fixture, { profileId: profile.id }) };
  }

  it('cannot be deleted while the key is active', async () => {
    const { administrator, key } = await createKeyWithOwnProfile();

    const response = await administrator.delete(`/profiles/${key.profileId}`);

    expect(getRefusal(response)).toEqual([409, 'profile_in_use']);
  });

  it('can be deleted once the key is revoked, and the key stays listed', async () => {
    const { administrator, key } = await createKeyWithOwnProfile();
    await administrator.delete(`/api-keys/${key.id}`);

    await requireSuccess(administrator.delete(`/profiles/${key.profileId}`));

    const { body } = await administrator.get('/api-keys', { status: 'revoked' });
    expect(body.items).toMatchObject([{ id: key.id, profileId: null }]);
  });
});
