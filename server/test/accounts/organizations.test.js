import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { getRefusal } from './fixtures.js';

async function createSettingsTest(options) {
  const testOrganization = await createTestOrganization(options);
  const { administrator, organization } = testOrganization;
  return {
    ...testOrganization,
    editSettings: (changes) => administrator.patch(`/orgs/${organization.id}`, changes),
  };
}

describe('PATCH /orgs/:id', () => {
  it('changes the settings for every member', async () => {
    const { requester, editSettings } = await createSettingsTest();
    const settings = {
      name: 'Acme',
      mode: 'b2b',
      timeZone: 'America/New_York',
      averageSpeedKmh: 45,
      positionRetentionDays: 30,
    };

    await requireSuccess(editSettings(settings));

    expect((await requester.get('/me')).body.organization).toMatchObject(settings);
  });

  it.each([
    ['europe/paris', 'Europe/Paris'],
    ['Asia/Kolkata', 'Asia/Kolkata'],
    ['Etc/GMT+3', 'Etc/GMT+3'],
    ['utc', 'UTC'],
  ])('stores the time zone %s as %s', async (timeZone, expectedName) => {
    const { editSettings } = await createSettingsTest();

    expect((await editSettings({ timeZone })).body.timeZone).toBe(expectedName);
  });

  it.each([
    ['timeZone', '+01:00'],
    ['timeZone', 'Europe/Atlantis'],
    ['timeZone', 'CET'],
    ['timeZone', 'BST'],
    ['timeZone', 'UTC+3'],
    ['timeZone', 'SystemV/EST5EDT'],
    ['averageSpeedKmh', 0],
    ['positionRetentionDays', 3651],
  ])('refuses the %s %s', async (field, value) => {
    const { editSettings } = await createSettingsTest();

    const response = await editSettings({ [field]: value });

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([422, [field]]);
  });

  it('refuses internal mode while a client is active', async () => {
    const { createClient, editSettings } = await createSettingsTest({ mode: 'b2b' });
    await createClient('Acme');

    expect(getRefusal(await editSettings({ mode: 'internal' }))).toEqual([409, 'active_clients_exist']);
  });

  it('accepts either internal mode or a new client when both arrive at once', async () => {
    const { administrator, editSettings } = await createSettingsTest({ mode: 'b2b' });

    const responses = await Promise.all([
      editSettings({ mode: 'internal' }),
      administrator.post('/clients', { name: 'Acme' }),
    ]);

    expect(responses.filter((response) => response.status === 409)).toHaveLength(1);
  });
});
