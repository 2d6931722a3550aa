import { formatReservationNumber } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useSync } from '../../hooks/useAccount';
import { SyncBadge } from '../reports/SyncBadge';

const ACTION_ICONS = { start: Play, end: Flag };

function QueuedActionRow({ action: { type, reservation, occurredAt, isBlocked } }) {
  const { t, formatDateTime } = useLocale();

  return (
    <ListRow
      leading={<IconTile icon={ACTION_ICONS[type]} />}
      title={t(`sync.tripActions.${type}`, { number: formatReservationNumber(reservation) })}
      subtitle={isBlocked ? t('sync.tripBlocked') : formatDateTime(occurredAt)}
      trailing={<SyncBadge syncState="pending" />}
    />
  );
}

export function UnsentTripsCard() {
  const { t, formatNumber } = useLocale();
  const { queuedActions, pingCount } = useStore(useSync().trips.store);
  if (queuedActions.length === 0 && pingCount === 0) return null;

  return (
    <>
      <SectionHeader title={t('sync.sections.trips')} />
      <Card>
        {queuedActions.map((action) => (
          <QueuedActionRow key={action.id} action={action} />
        ))}
        {pingCount > 0 && (
          <ListRow
            leading={<IconTile icon={MapPin} />}
            title={t('sync.pingCount', { count: pingCount, formattedCount: formatNumber(pingCount) })}
            trailing={<SyncBadge syncState="pending" />}
          />
        )}
      </Card>
    </>
  );
}
