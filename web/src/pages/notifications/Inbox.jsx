import { ActionIcon, Button, Center, Group, Title } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
} from '@redlane/common/queries/notifications';
import { Bell, CheckCheck, Settings } from 'lucide-react';
import { useRef, useState } from 'react';
import { Link } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { QueryState, SkeletonRows } from '../../components/QueryState';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { useToast } from '../../hooks/useToast';
import { NotificationRow } from './NotificationRow';
import classes from './notifications.module.css';

const PAGE_SIZE = 20;

function EmptyInbox({ isUnreadOnly }) {
  const { t } = useLocale();
  if (isUnreadOnly) {
    return (
      <EmptyState
        icon={CheckCheck}
        title={t('notifications.allReadTitle')}
        message={t('notifications.allReadMessage')}
      />
    );
  }
  return (
    <EmptyState icon={Bell} title={t('notifications.emptyTitle')} message={t('notifications.emptyMessage')} />
  );
}

function NotificationList({ isUnreadOnly, onMarkRead, onNavigate }) {
  const query = useNotifications({ unread: isUnreadOnly || null, limit: PAGE_SIZE });

  function renderNotifications(notifications) {
    if (notifications.length === 0) return <EmptyInbox isUnreadOnly={isUnreadOnly} />;
    return (
      <>
        <ul className={classes.list}>
          {notifications.map((notification) => (
            <NotificationRow
              key={notification.id}
              notification={notification}
              onMarkRead={onMarkRead}
              onNavigate={onNavigate}
            />
          ))}
        </ul>
        {query.hasNextPage && (
          <Center pb="md" pt="sm">
            <ShowMoreButton query={query} />
          </Center>
        )}
      </>
    );
  }

  return (
    <QueryState query={query} skeleton={<SkeletonRows rowCount={4} />}>
      {renderNotifications}
    </QueryState>
  );
}

export function Inbox({ hasUnread, onNavigate }) {
  const { t } = useLocale();
  const { showError } = useToast();
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const markMutation = useMarkNotificationRead();
  const markAllMutation = useMarkAllNotificationsRead();
  const bodyRef = useRef(null);
  const filterOptions = [
    { value: false, label: t('notifications.all') },
    { value: true, label: t('notifications.unread') },
  ];

  // The button that marks disappears afterwards, and the focus must stay in the dialog for Escape to close it.
  function markAsRead(mutation, notificationId) {
    bodyRef.current.focus({ preventScroll: true });
    mutation.mutateAsync(notificationId).catch(showError);
  }

  return (
    <>
      <div className={classes.header}>
        <Group justify="space-between">
          <Title order={2}>{t('notifications.title')}</Title>
          <ActionIcon
            component={Link}
            to="/settings"
            variant="subtle"
            color="gray"
            aria-label={t('notifications.settings')}
            onClick={onNavigate}
          >
            <Settings size={18} aria-hidden />
          </ActionIcon>
        </Group>
        <Group justify="space-between" wrap="nowrap" gap="sm">
          <FilterChips
            label={t('notifications.title')}
            options={filterOptions}
            value={isUnreadOnly}
            onChange={setIsUnreadOnly}
          />
          {hasUnread && (
            <Button
              size="xs"
              variant="default"
              loading={markAllMutation.isPending}
              onClick={() => markAsRead(markAllMutation)}
            >
              {t('notifications.markAllRead')}
            </Button>
          )}
        </Group>
      </div>
      <div ref={bodyRef} tabIndex={-1} data-autofocus className={classes.body}>
        <NotificationList
          isUnreadOnly={isUnreadOnly}
          onMarkRead={(notificationId) => markAsRead(markMutation, notificationId)}
          onNavigate={onNavigate}
        />
      </div>
    </>
  );
}
