import sql from 'sql-template-tag';
import { onTestFinished } from 'vitest';
import { buildTaskList } from '../../src/jobs/runner.js';
import { requireSuccess } from '../support/apiClient.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { listenAsReceiver } from './receiver.js';

export async function startReceiver() {
  const receiver = await listenAsReceiver();
  onTestFinished(receiver.close);
  return receiver;
}

/** An organization with a webhook to a new receiver, and without the webhooks of the file's earlier tests. */
export async function createWebhookOrganization({ eventTypes = ['vehicle.created'], ...options } = {}) {
  const testOrganization = await createTestOrganization({
    environment: { WEBHOOK_ALLOWED_ADDRESSES: '127.0.0.1' },
    ...options,
  });
  const { administrator, db, dependencies, runPendingJobs } = testOrganization;
  await db.executeStatement(sql`DELETE FROM webhooks`);
  const receiver = await startReceiver();
  const createWebhook = (values) =>
    requireSuccess(administrator.post('/webhooks', { eventTypes, ...values }));
  const webhook = await createWebhook({ url: receiver.url });
  const webhookPath = `/webhooks/${webhook.id}`;
  const tasks = buildTaskList(dependencies);

  return {
    ...testOrganization,
    receiver,
    webhook,
    webhookPath,
    tasks,
    createWebhook,
    listDeliveries: async (query) =>
      (await requireSuccess(administrator.get(`${webhookPath}/deliveries`, query))).items,
    /** Jobs are scheduled on the database's clock, so those that the test's clock has made due are queued again. */
    async runDueDeliveries() {
      await tasks.recoverWebhookBatches();
      await runPendingJobs();
    },
  };
}
