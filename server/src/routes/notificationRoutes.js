import { defineRoute } from '../http/defineRoute.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  listNotificationsQuerySchema,
  notificationPageSchema,
  unreadCountSchema,
} from '../schemas/notifications.js';
import {
  getUnreadCount,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../services/inbox.js';

export const notificationRoutes = [
  defineRoute({
    operationId: 'listNotifications',
    method: 'get',
    path: '/notifications',
    summary: "List the caller's notifications, newest first",
    access: 'member',
    query: listNotificationsQuerySchema,
    response: notificationPageSchema,
    handler: (context, { query }) => listNotifications(context, query),
  }),
  defineRoute({
    operationId: 'getUnreadCount',
    method: 'get',
    path: '/notifications/unread-count',
    summary: "Count the caller's unread notifications",
    access: 'member',
    response: unreadCountSchema,
    handler: getUnreadCount,
  }),
  defineRoute({
    operationId: 'markAllNotificationsRead',
    method: 'post',
    path: '/notifications/read',
    summary: "Mark all of the caller's notifications as read",
    access: 'member',
    handler: markAllNotificationsRead,
  }),
  defineRoute({
    operationId: 'markNotificationRead',
    method: 'post',
    path: '/notifications/:id/read',
    summary: 'Mark a notification as read',
    access: 'member',
    params: idParamsSchema,
    handler: (context, { params }) => markNotificationRead(context, params.id),
  }),
];
