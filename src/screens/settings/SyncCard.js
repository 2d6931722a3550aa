import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { CardAction, CardActions } from '../../components/CardActions';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useSync } from '../../hooks/useAccount';
import { useIsOffline, useRuntime } from '../../hooks/useRuntime';

const selectUnsentCount = ({ unsentCount }) => unsentCount;

export function SyncCard() {
  const { t, formatDateTime } = useLocale();
  const navigation = useNavigation();
  const { session } = useRuntime();
  const { reports, trips, syncStore, syncNow } = useSync();
  const { isSyncing, lastSyncAt } = useStore(syncStore);
  const unsentCount = useStore(reports.store, selectUnsentCount) + useStore(trips.store, selectUnsentCount);
  const isOffline = useIsOffline();
  const hasUnsentWork = unsentCount > 0;

  function syncAndRefreshAccount() {
    syncNow();
    session.refreshAccount();
  }

  return (
    <Card>
      <ListRow
        leading={
          <IconTile
            icon={hasUnsentWork ? CloudUpload : CloudCheck}
            tone={hasUnsentWork ? 'warning' : 'success'}
          />
        }
        title={joinDetails(
          t('sync.title'),
          hasUnsentWork && t('settings.unsentCount', { count: unsentCount }),
        )}
        subtitle={
          lastSyncAt ? t('sync.lastSync', { time: formatDateTime(lastSyncAt) }) : t('sync.neverSynced')
        }
        onPress={() => navigation.navigate('Sync')}
      />
      <CardActions>
        <CardAction
          icon={RefreshCw}
          label={t('sync.syncNow')}
          isBusy={isSyncing}
          isDisabled={isOffline}
          onPress={syncAndRefreshAccount}
        />
      </CardActions>
    </Card>
  );
}
