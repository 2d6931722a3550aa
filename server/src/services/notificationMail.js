import { subHours } from 'date-fns/subHours';
import { buildNotificationMail } from '../mail/notificationMail.js';
import { sendMail } from '../mail/transport.js';
import { findNotification } from '../models/inbox.js';
import { findNotificationRecipient } from '../models/notifications.js';
import { findOrganization } from '../models/organizations.js';
import { getEffectivePrivileges } from '../rules/privileges.js';

// After a longer SMTP outage the mail would be out of date. It stays in the inbox.
const MAX_MAIL_DELAY_HOURS = 24;

/** Reads the notification as its recipient would now, since their access or preference may have changed. */
export async function sendNotificationMail(context, { notificationId }) {
  const { db, now, config } = context;
  const recipient = await findNotificationRecipient(db, notificationId);
  if (!recipient?.receivesMail) return;

  const { id: userId, clientId, profilePrivileges } = recipient;
  const actor = { userId, clientId, privileges: getEffectivePrivileges(profilePrivileges, clientId) };
  const organization = await findOrganization(db, recipient.orgId);
  const notification = await findNotification({ ...context, actor, organization }, notificationId);
  if (!notification || notification.createdAt < subHours(now, MAX_MAIL_DELAY_HOURS)) return;

  await sendMail(config, buildNotificationMail({ notification, recipient, organization }, config.publicUrl));
}
