import { NotFoundError } from '../errors/ApiError.js';
import {
  countUnreadNotifications,
  findNotification,
  findNotificationPage,
  updateReadTime,
} from '../models/inbox.js';
import { sendLiveMessages } from '../models/liveMessages.js';
import { LIMITS } from '../schemas/limits.js';

/** Tells the open streams of these users, and no others, when the transaction commits. */
export async function announceInboxChanges({ db, organization }, userIds) {
  const message = { kind: 'record', orgId: organization.id, type: 'inbox.updated', states: [{}] };
  await sendLiveMessages(
    db,
    userIds.map((userId) => ({ ...message, recordId: userId })),
  );
}

async function markAsRead(context, notificationId) {
  const markedCount = await updateReadTime(context, notificationId);
  if (markedCount > 0) await announceInboxChanges(context, [context.actor.userId]);
}

export async function listNotifications(context, query) {
  const page = await findNotificationPage(context, query);
  return { ...page, items: page.items.map(({ sequenceNumber, ...notification }) => notification) };
}

export async function getUnreadCount(context) {
  return { count: await countUnreadNotifications(context, LIMITS.maxUnreadCount) };
}

export async function markNotificationRead(context, notificationId) {
  if (!(await findNotification(context, notificationId))) {
    throw new NotFoundError('notification', notificationId);
  }
  await markAsRead(context, notificationId);
}

export async function markAllNotificationsRead(context) {
  await markAsRead(context);
}
