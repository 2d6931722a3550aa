import { once } from 'node:events';
import { createServer } from 'node:http';
import { DEMO_LOGINS } from '../../organization/users.js';

const RESPONSE_STATUSES = [204, 503, 204];

async function startReceiver() {
  const statusIterator = RESPONSE_STATUSES.values();
  const receiver = createServer((request, response) => {
    response.writeHead(statusIterator.next().value ?? 503).end();
  });
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
  return receiver;
}

/** Adds what the seed lacks: an API key, and a webhook with deliveries. Resolves to the webhook's local receiver. */
export async function seedIntegrations(sessions) {
  const client = sessions.getClient(DEMO_LOGINS.administrator);
  const profile = (await client.listAll('/profiles')).find(({ name }) => name === 'Supervisor');
  await client.post('/api-keys', { name: 'Payroll export', profileId: profile.id });

  const receiver = await startReceiver();
  const webhook = await client.post('/webhooks', {
    description: 'Billing',
    url: `http://127.0.0.1:${receiver.address().port}/redlane/events`,
    eventTypes: ['reservation.created', 'reservation.completed'],
  });
  await Promise.all(RESPONSE_STATUSES.map(() => client.post(`/webhooks/${webhook.id}/test`)));
  return receiver;
}
