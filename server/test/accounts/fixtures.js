import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { requireSuccess } from '../support/apiClient.js';
import { readCode, startMailbox } from '../support/mailbox.js';
import { createTestOrganization } from '../support/testOrganization.js';

export const NEW_PASSWORD = 'a brand new password';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** A valid body for POST /users. */
export function buildUser(profileId, overrides) {
  return { displayName: 'Ana Silva', email: generateEmail(), profileId, ...overrides };
}

export function getRefusal(response) {
  return [response.status, response.body.code];
}

export function listSortedStatuses(responses) {
  return responses.map((response) => response.status).sort();
}

export function listItemValues(response, field) {
  return response.body.items.map((item) => item[field]);
}

/** A test organization with a mailbox, and without the jobs and attempt counts of the file's earlier tests. */
export async function createMailingOrganization(options) {
  const mailbox = await startMailbox();
  const testOrganization = await createTestOrganization({ environment: mailbox.environment, ...options });
  const { db, administrator, anonymous, profileIds, runPendingJobs } = testOrganization;
  await db.executeStatement(
    sql`SELECT graphile_worker.complete_jobs(array(SELECT id FROM graphile_worker.jobs))`,
  );
  await db.executeStatement(sql`DELETE FROM rate_limits`);

  async function receiveCode() {
    await runPendingJobs();
    return readCode(mailbox.messages.at(-1));
  }

  return {
    ...testOrganization,
    mailbox,
    receiveCode,
    async inviteUser(overrides) {
      const user = await requireSuccess(
        administrator.post('/users', buildUser(profileIds.Requester, overrides)),
      );
      return { user, code: await receiveCode() };
    },
    async requestResetCode(email) {
      await requireSuccess(anonymous.post('/auth/reset', { email }));
      return receiveCode();
    },
    submitCode: (code) => anonymous.post('/auth/set-password', { code, password: NEW_PASSWORD }),
  };
}
