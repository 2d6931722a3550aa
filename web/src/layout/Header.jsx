import { Divider, Menu, Text, Title, UnstyledButton, VisuallyHidden } from '@mantine/core';
import { getFirstName } from '@redlane/common/format/names';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { LogOut, Settings } from 'lucide-react';
import { Link, matchPath, useLocation } from 'react-router';
import { UserAvatar } from '../components/UserAvatar';
import { useAccount } from '../hooks/useAccount';
import { useRuntime } from '../hooks/useRuntime';
import { NotificationBell } from '../pages/notifications/NotificationBell';
import { NewReservationButton } from '../pages/reservations/NewReservationButton';
import { GlobalSearch } from '../pages/search/GlobalSearch';
import { SECTIONS } from '../sections';
import classes from './Header.module.css';

function AccountMenu({ now }) {
  const { t, formatGreeting } = useLocale();
  const { user } = useAccount();
  const { session } = useRuntime();

  return (
    <Menu position="bottom-end" shadow="md">
      <Menu.Target>
        <UnstyledButton className={classes.account}>
          <VisuallyHidden>{t('console.accountMenu')}</VisuallyHidden>
          <Text span c="var(--color-text-secondary)" truncate visibleFrom="xl" maw={220}>
            {formatGreeting(getFirstName(user.displayName), now)}
          </Text>
          <UserAvatar name={user.displayName} variant="ringed" />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{user.email}</Menu.Label>
        <Menu.Item component={Link} to="/settings" leftSection={<Settings size={16} />}>
          {t('sections.settings')}
        </Menu.Item>
        <Menu.Item leftSection={<LogOut size={16} />} onClick={session.signOut}>
          {t('console.signOut')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}

export function Header() {
  const { t, formatInstant } = useLocale();
  const { pathname } = useLocation();
  const now = useNow();
  const section = SECTIONS.find(({ path }) => matchPath({ path, end: path === '/' }, pathname));
  const title = section ? t(`sections.${section.name}`) : t('console.notFoundTitle');

  return (
    <header className={classes.header}>
      <title>{`${title} · ${t('appName')}`}</title>
      <div className={classes.heading}>
        <Title>{title}</Title>
        <Text c="dimmed">{formatInstant(now, 'EEEE d MMMM · HH:mm')}</Text>
      </div>
      <GlobalSearch />
      <NewReservationButton />
      <Divider orientation="vertical" my={18} color="var(--color-border)" />
      <NotificationBell />
      <AccountMenu now={now} />
    </header>
  );
}
