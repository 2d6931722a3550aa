import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createContext } from '../../src/context.js';
import { unlockAbandonedJobs } from '../../src/services/jobRecovery.js';
import { startMailbox } from '../support/mailbox.js';
import {
  backdateHeartbeats,
  backdateJobLocks,
  createProcessFixture,
  listJobs,
  listRecipients,
  lockTable,
  pollValue,
  SUITE_OPTIONS,
  terminateBlockedQueries,
  waitForBlockedQuery,
} from './fixtures.js';
import { startTcpProxy } from './tcpProxy.js';

/** A process that is in the middle of the job of `dayPlan` until `unlockTable` is called. */
async function startBlockedDayPlan() {
  const fixture = await createProcessFixture();
  const dayPlan = await fixture.createDayPlan();
  const unlockTable = await lockTable(fixture.database, 'absences');
  const server = await fixture.startProcess();
  await waitForBlockedQuery(fixture.db);
  return { ...fixture, dayPlan, server, unlockTable };
}

describe('a job', SUITE_OPTIONS, () => {
  it('of a killed process runs on another process', async () => {
    const { db, dayPlan, server, unlockTable, startProcess, waitForDayPlan } = await startBlockedDayPlan();

    await server.stop('SIGKILL');
    await unlockTable();
    await backdateJobLocks(db);
    await backdateHeartbeats(db);
    await startProcess();

    await waitForDayPlan(dayPlan);
  });

  it('stays locked for as long as its process runs it', async () => {
    const { db, dependencies } = await startBlockedDayPlan();
    const countHeartbeats = () => db.executeStatement(sql`SELECT FROM job_heartbeats`);
    await pollValue(countHeartbeats).toBe(1);

    await backdateJobLocks(db);
    await unlockAbandonedJobs(createContext(dependencies));

    expect(await listJobs(db, 'solveDayPlan')).toMatchObject([{ lockedBy: expect.any(String), attempts: 1 }]);
  });

  it('is retried when it loses its connection', async () => {
    const { db, dayPlan, unlockTable, waitForDayPlan } = await startBlockedDayPlan();

    await terminateBlockedQueries(db);
    await unlockTable();

    await waitForDayPlan(dayPlan);
  });

  it('runs when the reply that hands it to a worker is lost', async () => {
    const { db, database, startProcess, inviteUser } = await createProcessFixture();
    const mailbox = await startMailbox();
    const proxy = await startTcpProxy(database.url);
    const user = await inviteUser();
    // The reply is the job's row, with the user's id in its payload.
    proxy.dropNextReply({ replyText: user.id });

    await startProcess({ DATABASE_URL: proxy.url, ...mailbox.environment });
    await pollValue(() => listJobs(db, 'sendInviteMail')).toMatchObject([{ lockedBy: expect.any(String) }]);
    await backdateJobLocks(db);

    await pollValue(() => listRecipients(mailbox)).toEqual([user.email]);
  });

  it('whose outcome cannot be stored ends neither its process nor its worker group', async () => {
    const { database, startProcess, inviteUser } = await createProcessFixture();
    const mailbox = await startMailbox();
    const proxy = await startTcpProxy(database.url);
    await inviteUser();
    const dropPromise = proxy.dropNextReply({ requestText: 'complete_job' });

    await startProcess({ DATABASE_URL: proxy.url, ...mailbox.environment });
    await dropPromise;
    const nextUser = await inviteUser();

    await pollValue(() => listRecipients(mailbox)).toContain(nextUser.email);
  });

  it('whose scheduled time passed while no process ran is backfilled', async () => {
    const { db, requester, startProcess } = await createProcessFixture();
    await db.executeStatement(
      sql`UPDATE sessions SET last_used_at = now() - interval '1 year' WHERE user_id = ${requester.id}`,
    );
    await db.executeStatement(sql`
      INSERT INTO graphile_worker._private_known_crontabs (identifier, known_since)
      VALUES ('deleteExpiredCredentials', now() - interval '2 days')`);

    await startProcess();

    await pollValue(() => db.queryRows(sql`SELECT FROM sessions WHERE user_id = ${requester.id}`)).toEqual(
      [],
    );
  });
});
