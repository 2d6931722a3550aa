import { buildInviteMail, buildResetMail } from '../mail/passwordMails.js';
import { sendMail } from '../mail/transport.js';
import { enqueueJob, enqueueJobs } from '../models/jobs.js';
import { findOrganization } from '../models/organizations.js';
import { deletePasswordCode } from '../models/passwordCodes.js';
import { findCredentials, findUser, lockCredentials } from '../models/users.js';
import { hashCode } from '../rules/secrets.js';
import { issuePasswordCode } from './passwordCodes.js';
import { runWriteTransaction } from './transactions.js';

const BULK_MAIL_PRIORITY = 10;

// A queued job holds no code: the job issues one as it sends, so no plain code is ever in the database.
// Its key replaces a mail to the same recipient that is still waiting.

export async function queueInviteMail({ db, actor }, userId) {
  await enqueueJob(db, 'sendInviteMail', { userId, inviterId: actor.userId }, { jobKey: `invite:${userId}` });
}

/** Thousands of invites take a while to send, and must not delay anyone's reset mail. */
export async function queueBulkInviteMails({ db, actor }, userIds) {
  const payloads = userIds.map((userId) => ({ userId, inviterId: actor.userId }));
  await enqueueJobs(db, 'sendInviteMail', payloads, { priority: BULK_MAIL_PRIORITY });
}

export async function queueResetMail(db, email) {
  await enqueueJob(db, 'sendResetMail', { email }, { jobKey: `reset:${email}` });
}

/**
 * Returns the user with a new code, or null when they are deactivated or `isRecipient` rejects them.
 * The lock ties the code to the address as it is now: a later change of address revokes it.
 */
function issueRecipientCode(context, userId, purpose, isRecipient) {
  return runWriteTransaction(context, async (transactionContext) => {
    const { isActive } = await lockCredentials(transactionContext.db, userId);
    const user = await findUser(transactionContext.db, userId);
    if (!isActive || !isRecipient(user)) return null;
    return { user, ...(await issuePasswordCode(transactionContext, userId, purpose)) };
  });
}

async function sendCodeMail({ db, config }, code, mail) {
  try {
    await sendMail(config, mail);
  } catch (error) {
    // The job's next attempt issues its own code.
    await deletePasswordCode(db, hashCode(code));
    throw error;
  }
}

/** Returns `{ user, code, url }`, or null when `email` names no active account. */
export async function issueResetCode(context, email) {
  const credentials = await findCredentials(context.db, email);
  if (!credentials) return null;
  return issueRecipientCode(context, credentials.userId, 'reset', (user) => user.email === email);
}

export async function sendInviteMail(context, { userId, inviterId }) {
  const invite = await issueRecipientCode(context, userId, 'invite', (user) => user.status === 'invited');
  if (!invite) return;

  const inviter = await findUser(context.db, inviterId);
  const organization = await findOrganization(context.db, inviter.orgId);
  await sendCodeMail(context, invite.code, buildInviteMail({ ...invite, inviter, organization }));
}

export async function sendResetMail(context, { email }) {
  const reset = await issueResetCode(context, email);
  if (reset) await sendCodeMail(context, reset.code, buildResetMail(reset));
}
