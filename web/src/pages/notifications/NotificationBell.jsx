import { Popover, UnstyledButton } from '@mantine/core';
import { formatUnreadCount } from '@redlane/common/format/notifications';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useUnreadCount } from '@redlane/common/queries/notifications';
import { Bell } from 'lucide-react';
import { lazy, Suspense, useState } from 'react';
import { SkeletonRows } from '../../components/QueryState';
import classes from './notifications.module.css';

const Inbox = lazy(async () => ({ default: (await import('./Inbox')).Inbox }));

export function NotificationBell() {
  const { t } = useLocale();
  const { data: unreadCount = 0 } = useUnreadCount();
  const [isOpen, setIsOpen] = useState(false);
  const label =
    unreadCount > 0 ? t('notifications.unreadLabel', { count: unreadCount }) : t('notifications.title');

  return (
    <Popover
      opened={isOpen}
      onChange={setIsOpen}
      position="bottom-end"
      shadow="lg"
      radius={12}
      trapFocus
      returnFocus
    >
      <Popover.Target>
        <UnstyledButton aria-label={label} className={classes.bell} onClick={() => setIsOpen(!isOpen)}>
          <Bell size={20} aria-hidden />
          {unreadCount > 0 && <span className={classes.unreadCount}>{formatUnreadCount(unreadCount)}</span>}
        </UnstyledButton>
      </Popover.Target>
      <Popover.Dropdown className={classes.inbox}>
        <Suspense fallback={<SkeletonRows rowCount={4} />}>
          <Inbox hasUnread={unreadCount > 0} onNavigate={() => setIsOpen(false)} />
        </Suspense>
      </Popover.Dropdown>
    </Popover>
  );
}
