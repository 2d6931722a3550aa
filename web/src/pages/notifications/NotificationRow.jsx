import { Text, Tooltip, UnstyledButton, VisuallyHidden } from '@mantine/core';
import { joinDetails } from '@redlane/common/format/names';
import { describeNotification } from '@redlane/common/format/notifications';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import {
  CalendarClock,
  CalendarX,
  CarFront,
  Clock,
  Navigation,
  ShieldAlert,
  Siren,
  TriangleAlert,
  Wrench,
} from 'lucide-react';
import { Link } from 'react-router';
import { IconTile } from '../../components/Badge';
import classes from './notifications.module.css';

const ICONS = {
  trip: CarFront,
  changed: CalendarClock,
  removed: CalendarX,
  started: Navigation,
  warning: TriangleAlert,
  late: Clock,
  incident: Siren,
  service: Wrench,
  insurance: ShieldAlert,
};
const SECTION_PATHS = { reservation: '/reservations', report: '/reports', vehicle: '/fleet' };

function buildTargetUrl({ recordType, recordId, filters }) {
  const path = SECTION_PATHS[recordType];
  return recordId ? `${path}/${recordId}` : `${path}?${new URLSearchParams(filters)}`;
}

export function NotificationRow({ notification, onMarkRead, onNavigate }) {
  const locale = useLocale();
  const { t, formatAge } = locale;
  const now = useNow();
  const { title, text, detail, tone, icon, target } = describeNotification(locale, notification);
  const { id, readAt, createdAt, actorName } = notification;
  const isUnread = readAt === null;

  function openTarget() {
    if (isUnread) onMarkRead(id);
    onNavigate();
  }

  return (
    <li className={classes.row}>
      <Link to={buildTargetUrl(target)} className={classes.link} onClick={openTarget}>
        <IconTile icon={ICONS[icon]} tone={tone} />
        <div className={classes.rowText}>
          <Text fw={isUnread ? 600 : 400} lineClamp={2}>
            {isUnread && <VisuallyHidden>{`${t('notifications.unread')} `}</VisuallyHidden>}
            {title}
          </Text>
          <Text c="var(--color-text-secondary)" lineClamp={2}>
            {text}
          </Text>
          {detail && (
            <Text c="var(--color-text-secondary)" lineClamp={2}>
              {detail}
            </Text>
          )}
          <Text size="xs" c="var(--color-text-secondary)" mt={2} truncate>
            {joinDetails(formatAge(createdAt, now), target.recordType !== 'report' && actorName)}
          </Text>
        </div>
      </Link>
      {isUnread && (
        <Tooltip label={t('notifications.markRead')} position="left">
          <UnstyledButton
            aria-label={t('notifications.markRead')}
            className={classes.unreadDot}
            onClick={() => onMarkRead(id)}
          />
        </Tooltip>
      )}
    </li>
  );
}
