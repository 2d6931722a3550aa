import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Route from 'lucide-react-native/icons/route';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useSync } from '../../hooks/useAccount';
import { SyncBadge } from '../reports/SyncBadge';

export function UnsentTripsCard() {
  const { t } = useLocale();
  const { unsentCount } = useStore(useSync().trips.store);
  if (unsentCount === 0) return null;

  return (
    <>
      <SectionHeader title={t('sync.sections.trips')} />
      <Card>
        <ListRow
          leading={<IconTile icon={Route} />}
          title={t('sync.tripUpdates', { count: unsentCount })}
          subtitle={t('sync.tripUpdatesDetail')}
          trailing={<SyncBadge syncState="pending" />}
        />
      </Card>
    </>
  );
}
