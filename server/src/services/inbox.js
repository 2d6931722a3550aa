import { NotFoundError } from '../errors/ApiError.js';
import {
  countUnreadNotifications,
  findNotification,
  findNotificationPage,
  updateReadTime,
} from '../models/inbox.js';
import { LIMITS } from '../schemas/limits.js';

/** Tells the open streams of these users, and no others, after the transaction commits. */
export function announceInboxChanges({ organization, streamOnlyEvents }, userIds) {
  for (const userId of userIds) {
    streamOnlyEvents.push({ orgId: organization.id, type: 'inbox.updated', recordId: userId, newValues: {} });
  }
}

async function markAsRead(context, notificationId) {
  const markedCount = await updateReadTime(context, notificationId);
  if (markedCount > 0) announceInboxChanges(context, [context.actor.userId]);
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
