import { useMutation, useQuery } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import {
  getUnreadCount,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../api/notifications';
import { usePagedQuery } from './usePagedQuery';

/** @param {{ unread?: true | null, limit?: number }} [filters] */
export function useNotifications(filters, options) {
  return usePagedQuery(['notifications'], listNotifications, filters, options);
}

/** `data` is the count, which formatUnreadCount turns into a badge's text. */
export function useUnreadCount(options) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['unreadCount'],
    queryFn: () => getUnreadCount(client),
    select: ({ count }) => count,
    ...options,
  });
}

/** The mutation takes the notification's id. */
export function useMarkNotificationRead() {
  const client = useApiClient();
  return useMutation({ mutationFn: (notificationId) => markNotificationRead(client, notificationId) });
}

export function useMarkAllNotificationsRead() {
  const client = useApiClient();
  return useMutation({ mutationFn: () => markAllNotificationsRead(client) });
}
