import sql from 'sql-template-tag';
import { listAudiences } from '../rules/notifications/audiences.js';
import { buildPage } from './pages.js';
import { buildReservationScope } from './reservations.js';
import { joinConditions } from './sqlFragments.js';

/** The caller's own notifications, without those sent under a privilege or a client that they no longer have. */
function buildNotificationScope({ actor }) {
  return joinConditions([
    sql`notifications.user_id = ${actor.userId}`,
    sql`notifications.audience = ANY(${listAudiences(actor)})`,
    actor.clientId && sql`notifications.client_id = ${actor.clientId}`,
  ]);
}

/** A trip can pass to another driver or requester, and the target is then the list. */
function buildNotificationSelect(context) {
  return sql`
    SELECT
      id, sequence_number, type, counts, items, created_at, read_at,
      (SELECT display_name FROM users WHERE users.id = notifications.actor_id) AS actor_name,
      json_build_object(
        'recordType', record_type,
        'recordId', CASE record_type
          WHEN 'reservation' THEN (
            SELECT reservations.id FROM reservations
            WHERE reservations.id = notifications.record_id AND ${buildReservationScope(context)})
          ELSE record_id
        END,
        'filters', list_filters
      ) AS target
    FROM notifications`;
}

export async function findNotificationPage(context, { unread, cursor, limit }) {
  const condition = joinConditions([
    buildNotificationScope(context),
    unread && sql`read_at IS NULL`,
    cursor && sql`sequence_number < ${cursor[0]}`,
  ]);
  const rows = await context.db.queryRows(
    sql`${buildNotificationSelect(context)} WHERE ${condition} ORDER BY sequence_number DESC LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (notification) => [notification.sequenceNumber]);
}

export function findNotification(context, notificationId) {
  return context.db.queryRow(
    sql`${buildNotificationSelect(context)} WHERE id = ${notificationId} AND ${buildNotificationScope(context)}`,
  );
}

/** ORDER BY makes PostgreSQL stop at `maxCount`, where a bitmap scan would first collect every unread row. */
export async function countUnreadNotifications(context, maxCount) {
  const { count } = await context.db.queryRow(sql`
    SELECT count(*) FROM (
      SELECT FROM notifications WHERE ${buildNotificationScope(context)} AND read_at IS NULL
      ORDER BY sequence_number DESC LIMIT ${maxCount}
    ) AS unread_notifications`);
  return count;
}

/** Marks one notification, or all without `notificationId`. Returns the count of those that were unread. */
export function updateReadTime(context, notificationId) {
  const condition = joinConditions([
    buildNotificationScope(context),
    sql`read_at IS NULL`,
    notificationId && sql`id = ${notificationId}`,
  ]);
  return context.db.executeStatement(
    sql`UPDATE notifications SET read_at = ${context.now} WHERE ${condition}`,
  );
}
