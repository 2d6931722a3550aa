/** @import { NotificationPage, UnreadCount, operations } from './generated/schema' */

/**
 * @param {operations['listNotifications']['parameters']['query']} query
 * @returns {Promise<NotificationPage>}
 */
export function listNotifications(client, query) {
  return client.get('/notifications', { params: query });
}

/** @returns {Promise<UnreadCount>} */
export function getUnreadCount(client) {
  return client.get('/notifications/unread-count');
}

export function markNotificationRead(client, notificationId) {
  return client.post(`/notifications/${notificationId}/read`);
}

export function markAllNotificationsRead(client) {
  return client.post('/notifications/read');
}
