import { buildRecordRequest } from './requests.js';

export const NOTIFICATION_CASES = {
  listNotifications: { access: 'member', caller: 'driver', outsiderBody: { items: [] } },
  getUnreadCount: { access: 'member', caller: 'driver', outsiderBody: { count: 0 } },
  markNotificationRead: {
    access: 'member',
    caller: 'driver',
    buildRequest: buildRecordRequest('notification'),
  },
  markAllNotificationsRead: { access: 'member', caller: 'driver' },
};
