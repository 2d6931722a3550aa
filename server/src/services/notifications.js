import { subDays } from 'date-fns/subDays';
import { enqueueJobs } from '../models/jobs.js';
import {
  deleteNotificationsBefore,
  findRecipients,
  insertNotificationKeys,
  insertNotificationsAtCommit,
} from '../models/notifications.js';
import { STAFF_AUDIENCES } from '../rules/notifications/audiences.js';
import { buildMessages } from '../rules/notifications/messages.js';
import { buildIncidentNotice, listNewIncidents, listTripNotices } from '../rules/notifications/notices.js';
import { getEffectivePrivileges } from '../rules/privileges.js';
import { LIMITS } from '../schemas/limits.js';
import { announceInboxChanges } from './inbox.js';

// A lower number runs first, so that an invite or a password reset never waits behind a day plan's mails.
const MAIL_JOB_PRIORITY = 10;

function isRequesterNoticeOf(actor, { userId, record }) {
  return Boolean(actor) && userId === actor.userId && record.driverId !== userId;
}

async function findNoticeRecipients(context, notices) {
  const userIds = new Set(notices.map(({ userId }) => userId).filter(Boolean));
  const privileges = new Set(notices.flatMap(({ audience }) => STAFF_AUDIENCES[audience]?.privilege ?? []));
  const users = await findRecipients(context, [...userIds], [...privileges]);
  return users.map((user) => ({
    ...user,
    privileges: getEffectivePrivileges(user.profilePrivileges, user.clientId),
  }));
}

async function queueMails(db, notifications, recipients) {
  const mailedUserIds = new Set(recipients.filter(({ receivesMail }) => receivesMail).map(({ id }) => id));
  const payloads = notifications
    .filter(({ userId }) => mailedUserIds.has(userId))
    .map(({ id }) => ({ notificationId: id }));
  if (payloads.length === 0) return;
  await enqueueJobs(db, 'sendNotificationMail', payloads, { priority: MAIL_JOB_PRIORITY });
}

/** Gives each person whom the notices concern one message, except the actor. Needs a transaction. */
async function sendNotices(context, allNotices) {
  const { actor } = context;
  const notices = allNotices.filter((notice) => !isRequesterNoticeOf(actor, notice));
  if (notices.length === 0) return;
  const users = await findNoticeRecipients(context, notices);
  // A key's creator has not seen what the outside system did, so they hear of it as a driver or a dispatcher.
  const recipients = users.filter(({ id }) => id !== actor?.userId || actor.apiKeyId);
  const messages = buildMessages(notices, recipients, context.organization.timeZone);
  if (messages.length === 0) return;

  const notifications = insertNotificationsAtCommit(context, messages);
  await queueMails(context.db, notifications, recipients);
  announceInboxChanges(
    context,
    messages.map(({ userId }) => userId),
  );
}

/** As sendNotices, for those whose `key` no transaction has announced yet. */
export async function sendNoticesOnce(context, notices) {
  if (notices.length === 0) return;
  const newKeys = await insertNotificationKeys(
    context,
    notices.map(({ key }) => key),
  );
  await sendNotices(
    context,
    notices.filter(({ key }) => newKeys.has(key)),
  );
}

/** An event consumer. An automatic assignment counts as the action of the user whose request caused it. */
export async function notifyOfEvents(context, events) {
  await sendNotices(context, listTripNotices(events));
  await sendNoticesOnce(context, listNewIncidents(events).map(buildIncidentNotice));
}

export async function deleteExpiredNotifications({ db, now }) {
  await deleteNotificationsBefore(db, subDays(now, LIMITS.notificationRetentionDays));
}
