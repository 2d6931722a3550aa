import sql from 'sql-template-tag';
import { describe, it } from 'vitest';
import { listItemValues } from '../accounts/fixtures.js';
import { startReceiver } from '../integrations/webhookFixtures.js';
import { requireSuccess } from '../support/apiClient.js';
import { startMailbox } from '../support/mailbox.js';
import { buildVehicle } from '../support/vehicleFixtures.js';
import {
  backdateHeartbeats,
  backdateJobLocks,
  createProcessFixture,
  listRecipients,
  pollValue,
  SUITE_OPTIONS,
} from './fixtures.js';

const ENVIRONMENT = { WEBHOOK_ALLOWED_ADDRESSES: '127.0.0.1' };
const WEBHOOK_SLOT_COUNT = 8;

/** A process with one delivery for each webhook. `handleFirstAttempt` gets its response, and any repeat gets a 204. */
async function startDeliveries(webhookCount, handleFirstAttempt) {
  const fixture = await createProcessFixture({ environment: ENVIRONMENT });
  const [mailbox, receiver] = await Promise.all([startMailbox(), startReceiver()]);
  receiver.respond = (response) => {
    const isFirstAttempt = receiver.requests.length <= webhookCount;
    return isFirstAttempt ? handleFirstAttempt(response) : response.writeHead(204).end();
  };
  const server = await fixture.startProcess({ ...ENVIRONMENT, ...mailbox.environment });
  const caller = server.createCaller(fixture.administrator);

  const webhooks = [];
  while (webhooks.length < webhookCount) {
    const values = { url: `${receiver.url}/${webhooks.length}`, eventTypes: ['vehicle.created'] };
    webhooks.push(await requireSuccess(caller.post('/webhooks', values)));
  }
  await requireSuccess(caller.post('/vehicles', buildVehicle()));
  await pollValue(() => receiver.requests.length).toBeGreaterThanOrEqual(webhookCount);
  return { ...fixture, mailbox, server, caller, webhooks };
}

async function waitForDeliveries({ administrator, webhooks }) {
  for (const { id } of webhooks) {
    const listStatuses = async () =>
      listItemValues(await administrator.get(`/webhooks/${id}/deliveries`), 'status');
    await pollValue(listStatuses).toEqual(['succeeded']);
  }
}

describe('a webhook receiver', SUITE_OPTIONS, () => {
  it('that drops the connection gets the event again', async () => {
    const fixture = await startDeliveries(1, (response) => response.destroy());

    await waitForDeliveries(fixture);
  });

  it('that fills every slot without answering blocks no request and no other worker group', async () => {
    const heldResponses = [];
    const fixture = await startDeliveries(WEBHOOK_SLOT_COUNT, (response) => heldResponses.push(response));
    const { caller, mailbox, inviteUser, createDayPlan, waitForDayPlan } = fixture;

    const user = await inviteUser(caller);
    await pollValue(() => listRecipients(mailbox)).toEqual([user.email]);
    await waitForDayPlan(await createDayPlan(caller));
    for (const response of heldResponses) response.writeHead(204).end();

    await waitForDeliveries(fixture);
  });

  it('gets the event from another process when its sender is killed', async () => {
    const fixture = await startDeliveries(1, () => {});
    const { db, server, startProcess } = fixture;

    await server.stop('SIGKILL');
    await backdateJobLocks(db);
    await backdateHeartbeats(db);
    await db.executeStatement(
      sql`UPDATE webhooks SET lease_expires_at = lease_expires_at - interval '1 minute'`,
    );
    await startProcess(ENVIRONMENT);

    await waitForDeliveries(fixture);
  });
});
