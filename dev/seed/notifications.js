import { DEMO_LOGINS } from '../organization/users.js';

const UNREAD_COUNT_PER_USER = 3;

/** The replayed history and the simulator would otherwise fill the mailbox with notification mails. */
export function disableNotificationMails({ databaseClient }) {
  return databaseClient.query('UPDATE users SET email_notifications = false');
}

/** The demo driver has few trips, so their mails show the feature at a readable rate. */
export function enableDemoDriverMails({ sessions }) {
  return sessions.getClient(DEMO_LOGINS.driver).patch('/me', { emailNotifications: true });
}

export function markOlderNotificationsRead({ databaseClient }) {
  return databaseClient.query(
    `UPDATE notifications SET read_at = created_at
    FROM (
      SELECT id, row_number() OVER (PARTITION BY user_id ORDER BY sequence_number DESC) AS rank FROM notifications
    ) AS ranks
    WHERE ranks.id = notifications.id AND ranks.rank > $1`,
    [UNREAD_COUNT_PER_USER],
  );
}
