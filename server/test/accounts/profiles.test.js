import { describe, expect, it } from 'vitest';
import { PRIVILEGES } from '../../src/rules/privileges.js';
import { requireSuccess } from '../support/apiClient.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { getRefusal } from './fixtures.js';

describe('a profile', () => {
  it('stores each privilege once, in the standard order', async () => {
    const { administrator } = await createTestOrganization();
    const privileges = ['fleet.track', 'reservations.create', 'fleet.track'];

    const response = await administrator.post('/profiles', { name: 'Night desk', privileges });

    expect(response.body).toMatchObject({
      privileges: ['reservations.create', 'fleet.track'],
      isDefault: false,
    });
  });

  it('refuses an unknown privilege', async () => {
    const { administrator } = await createTestOrganization();

    const response = await administrator.post('/profiles', {
      name: 'Night desk',
      privileges: ['everything'],
    });

    expect(response.body.fieldErrors).toEqual({ 'privileges.0': 'invalid' });
  });

  it('refuses a name that differs only in case', async () => {
    const { administrator } = await createTestOrganization();

    const response = await administrator.post('/profiles', { name: 'DRIVER', privileges: [] });

    expect([response.status, response.body.fieldErrors]).toEqual([409, { name: 'profile_name_taken' }]);
  });

  it('counts its users', async () => {
    const { administrator, profileIds, createDriver } = await createTestOrganization();
    await Promise.all([createDriver(), createDriver()]);

    const response = await administrator.get(`/profiles/${profileIds.Driver}`);

    expect(response.body).toMatchObject({ userCount: 2, canDelete: false });
  });

  it('still marks drivers after a rename', async () => {
    const { administrator, profileIds } = await createTestOrganization();

    const response = await administrator.patch(`/profiles/${profileIds.Driver}`, { name: 'Chauffeur' });

    expect(response.body).toMatchObject({
      name: 'Chauffeur',
      marksDriver: true,
      privileges: ['reports.write'],
    });
  });

  it('can be deleted when unused', async () => {
    const { administrator, profileIds } = await createTestOrganization();

    await requireSuccess(administrator.delete(`/profiles/${profileIds.Driver}`));

    expect((await administrator.get(`/profiles/${profileIds.Driver}`)).status).toBe(404);
  });

  it('cannot be deleted while a deactivated user has it', async () => {
    const { administrator, profileIds, createDriver } = await createTestOrganization();
    await createDriver({ active: false });

    expect(getRefusal(await administrator.delete(`/profiles/${profileIds.Driver}`))).toEqual([
      409,
      'profile_in_use',
    ]);
  });
});

describe('the Administrator profile', () => {
  it('can be renamed by a form that repeats its privileges', async () => {
    const { administrator, profileIds } = await createTestOrganization();

    const response = await administrator.patch(`/profiles/${profileIds.Administrator}`, {
      name: 'Owner',
      privileges: PRIVILEGES.toReversed(),
    });

    expect(response.body).toMatchObject({ name: 'Owner', isAdministrator: true });
  });

  it('keeps its privileges and cannot be deleted', async () => {
    const { administrator, profileIds } = await createTestOrganization();
    const url = `/profiles/${profileIds.Administrator}`;
    const expectedRefusal = [409, 'administrator_profile_locked'];

    expect(getRefusal(await administrator.patch(url, { privileges: PRIVILEGES.slice(1) }))).toEqual(
      expectedRefusal,
    );
    expect(getRefusal(await administrator.delete(url))).toEqual(expectedRefusal);
  });
});
