import { sendNotificationMail } from '../services/notificationMail.js';
import { deleteExpiredNotifications } from '../services/notifications.js';
import { notifyOfDueDates, notifyOfLateTrips } from '../services/reminders.js';

export const notificationJobs = [
  { name: 'sendNotificationMail', workerGroup: 'mail', handler: sendNotificationMail },
  { name: 'notifyOfLateTrips', schedule: '* * * * *', handler: notifyOfLateTrips },
  { name: 'notifyOfDueDates', schedule: '0 * * * *', handler: notifyOfDueDates },
  { name: 'deleteExpiredNotifications', schedule: '37 3 * * *', handler: deleteExpiredNotifications },
];
