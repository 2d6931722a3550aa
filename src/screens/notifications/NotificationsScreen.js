import { formatUnreadCount } from '@redlane/common/format/notifications';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '@redlane/common/queries/notifications';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { ListToolbar } from '../../components/ListToolbar';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRowCards } from '../../components/Skeleton';
import { useRefreshWhileVisible } from '../../hooks/useRefreshWhileVisible';
import { useIsOffline } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { NotificationCard } from './NotificationCard';

/** The props of Screen that say why nothing can be marked as read. The data's age then moves beside the title. */
function useOfflineBannerProps({ dataUpdatedAt }, hasUnread) {
  const { t, formatAge } = useLocale();
  const now = useNow();
  if (!hasUnread || !dataUpdatedAt) return {};
  return {
    offlineMessage: t('inbox.offline'),
    offlineAside: t('inbox.updated', { age: formatAge(dataUpdatedAt, now) }),
  };
}

export function NotificationsScreen() {
  const { t, getDate } = useLocale();
  const { showSuccess, showError } = useToast();
  const isOffline = useIsOffline();
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const queryOptions = useRefreshWhileVisible();
  const query = useNotifications({ unread: isUnreadOnly || null }, queryOptions);
  const { data: unreadCount = 0 } = useUnreadCount(queryOptions);
  const readAllMutation = useMarkAllNotificationsRead();
  const hasUnread = unreadCount > 0;
  const offlineBannerProps = useOfflineBannerProps(query, hasUnread);

  function markAllRead() {
    if (readAllMutation.isPending) return;
    readAllMutation.mutate(undefined, {
      onSuccess: () => showSuccess(t('inbox.allMarkedRead')),
      onError: showError,
    });
  }

  return (
    <Screen query={query} {...offlineBannerProps}>
      <ScreenHeader
        right={
          hasUnread &&
          !isOffline && (
            <HeaderButton
              icon={CheckCheck}
              label={t('inbox.markAllReadShort')}
              accessibilityLabel={t('notifications.markAllRead')}
              onPress={markAllRead}
            />
          )
        }
      />
      <ListToolbar>
        <Chip
          label={t('notifications.all')}
          isSelected={!isUnreadOnly}
          onPress={() => setIsUnreadOnly(false)}
        />
        <Chip
          label={t('notifications.unread')}
          count={hasUnread ? formatUnreadCount(unreadCount) : undefined}
          isSelected={isUnreadOnly}
          onPress={() => setIsUnreadOnly(true)}
        />
      </ListToolbar>
      <PagedList
        query={query}
        skeleton={<SkeletonRowCards />}
        getItemDate={({ createdAt }) => getDate(createdAt)}
        renderItem={({ item }) => <NotificationCard notification={item} />}
        emptyState={
          <EmptyState
            scene="document"
            icon={isUnreadOnly ? Check : Bell}
            title={t(isUnreadOnly ? 'notifications.allReadTitle' : 'notifications.emptyTitle')}
            message={t(isUnreadOnly ? 'notifications.allReadMessage' : 'notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
