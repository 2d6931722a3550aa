import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { getRefusal, listItemValues } from './fixtures.js';

describe('a client', () => {
  it('is created active', async () => {
    const { administrator } = await createTestOrganization({ mode: 'b2b' });

    const response = await administrator.post('/clients', { name: 'Acme', contactLabel: 'Front desk' });

    expect(response.body).toMatchObject({
      name: 'Acme',
      contactLabel: 'Front desk',
      active: true,
      userCount: 0,
    });
  });

  it('cannot be created in internal mode', async () => {
    const { administrator } = await createTestOrganization();

    expect(getRefusal(await administrator.post('/clients', { name: 'Acme' }))).toEqual([
      409,
      'b2b_mode_required',
    ]);
  });

  it('cannot be reactivated in internal mode', async () => {
    const { administrator, organization } = await createTestOrganization({ mode: 'b2b' });
    const client = await requireSuccess(administrator.post('/clients', { name: 'Acme', active: false }));
    await requireSuccess(administrator.patch(`/orgs/${organization.id}`, { mode: 'internal' }));

    const response = await administrator.patch(`/clients/${client.id}`, { active: true });

    expect(getRefusal(response)).toEqual([409, 'b2b_mode_required']);
  });

  it('refuses a name that differs only in case', async () => {
    const { administrator, createClient } = await createTestOrganization({ mode: 'b2b' });
    await createClient('Acme');

    expect((await administrator.post('/clients', { name: 'ACME' })).body.fieldErrors).toEqual({
      name: 'client_name_taken',
    });
  });

  it('counts the users whom its deactivation would sign out', async () => {
    const { administrator, createClient, createUser } = await createTestOrganization({ mode: 'b2b' });
    const { id: clientId } = await createClient('Acme');
    await Promise.all([createUser({ clientId }), createUser({ clientId, active: false })]);

    expect((await administrator.get(`/clients/${clientId}`)).body.userCount).toBe(1);
  });
});

describe('GET /clients', () => {
  it('filters by text and active flag, for a dispatcher', async () => {
    const { administrator, dispatcher, createClient } = await createTestOrganization({ mode: 'b2b' });
    await Promise.all([createClient('Hôtel du Parc'), createClient('Acme')]);
    await requireSuccess(administrator.post('/clients', { name: 'Hotel Central', active: false }));

    const response = await dispatcher.get('/clients', { q: 'hotel', active: true });

    expect(listItemValues(response, 'name')).toEqual(['Hôtel du Parc']);
  });

  it("shows a client's user only their own client", async () => {
    const { createClient, createUser } = await createTestOrganization({ mode: 'b2b' });
    const [ownClient] = await Promise.all([createClient('X'), createClient('Y')]);
    const user = await createUser({ clientId: ownClient.id });

    expect(listItemValues(await user.get('/clients'), 'name')).toEqual(['X']);
  });
});
