import sql from 'sql-template-tag';
import { requireSuccess } from '../support/apiClient.js';

/** For a webhook that never sends. */
export const UNUSED_URL = 'https://receiver.invalid/events';

/** An API client that uses a new key and also carries its fields. */
export async function createKeyCaller(testOrganization, { creator, profileId, name = 'Payroll' } = {}) {
  const { administrator, profileIds, createCaller } = testOrganization;
  const apiKey = await requireSuccess(
    (creator ?? administrator).post('/api-keys', { name, profileId: profileId ?? profileIds.Administrator }),
  );
  return { ...apiKey, ...createCaller(apiKey.token) };
}

/** A key, a webhook and a delivery. The webhook's lease never expires, so no job sends to it. */
export async function createIntegrationRecords(testOrganization, name) {
  const { administrator, db } = testOrganization;
  const webhook = await requireSuccess(
    administrator.post('/webhooks', { url: UNUSED_URL, description: name, eventTypes: ['client.created'] }),
  );
  await db.executeStatement(sql`UPDATE webhooks SET lease_expires_at = 'infinity' WHERE id = ${webhook.id}`);
  return {
    webhook,
    delivery: await requireSuccess(administrator.post(`/webhooks/${webhook.id}/test`)),
    apiKey: await createKeyCaller(testOrganization, { name }),
  };
}
