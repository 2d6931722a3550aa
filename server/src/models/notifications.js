import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { IS_USER_ACTIVE } from './users.js';

// An invited user's address is unconfirmed, and they can neither open a mail's link nor switch the mails off.
const SELECT_ACTIVE_USERS = sql`
  SELECT
    users.id, users.org_id, users.client_id, users.display_name, users.email, users.language,
    users.email_notifications AND users.password_hash IS NOT NULL AS receives_mail,
    profiles.privileges AS profile_privileges
  FROM users
  JOIN profiles ON profiles.id = users.profile_id
  LEFT JOIN clients ON clients.id = users.client_id
  WHERE ${IS_USER_ACTIVE}`;

/** The active users among `userIds`, and those whose profile holds one of `privileges`. */
export function findRecipients({ db, organization }, userIds, privileges) {
  return db.queryRows(
    sql`
      ${SELECT_ACTIVE_USERS} AND users.org_id = ${organization.id} AND users.id = ANY(${userIds})
      UNION
      ${SELECT_ACTIVE_USERS} AND profiles.org_id = ${organization.id} AND profiles.privileges && ${privileges}`,
    { prepare: true },
  );
}

/** Null when the notification is deleted or its user is deactivated. */
export function findNotificationRecipient(db, notificationId) {
  return db.queryRow(
    sql`${SELECT_ACTIVE_USERS} AND users.id = (SELECT user_id FROM notifications WHERE id = ${notificationId})`,
  );
}

function buildNotificationInsert(notifications) {
  return sql`
    INSERT INTO notifications (
      id, org_id, actor_id, created_at,
      user_id, client_id, audience, type, counts, items, record_type, record_id, list_filters)
    SELECT * FROM json_to_recordset(${JSON.stringify(notifications)}) AS notifications (
      id uuid, "orgId" uuid, "actorId" uuid, "createdAt" timestamptz,
      "userId" uuid, "clientId" uuid, audience text, type text, counts jsonb, items jsonb,
      "recordType" text, "recordId" uuid, "listFilters" jsonb)`;
}

/** Returns the notifications, each with its new `id`. */
export function insertNotificationsAtCommit({ db, now, actor, organization }, messages) {
  const origin = { orgId: organization.id, actorId: actor?.userId, createdAt: now };
  const notifications = messages.map((message) => ({ id: randomUUID(), ...origin, ...message }));
  db.deferInsert(buildNotificationInsert, notifications);
  return notifications;
}

/** Returns the keys that were new. It waits for a concurrent insert of the same key; the order prevents a deadlock. */
export async function insertNotificationKeys({ db, now }, keys) {
  const rows = await db.queryRows(sql`
    INSERT INTO notification_keys (key, created_at)
    SELECT key, ${now} FROM unnest(${keys}::text[]) AS key ORDER BY key
    ON CONFLICT DO NOTHING RETURNING key`);
  return new Set(rows.map(({ key }) => key));
}

export async function deleteNotificationsBefore(db, cutoff) {
  await db.executeStatement(sql`DELETE FROM notifications WHERE created_at < ${cutoff}`);
  await db.executeStatement(sql`DELETE FROM notification_keys WHERE created_at < ${cutoff}`);
}
