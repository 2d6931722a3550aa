import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { radii, spacing } from '@redlane/common/theme';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card, CardSection } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useSync } from '../../hooks/useAccount';
import { countQueuedRequests } from '../../sync/reports/reportEntry';
import { createStyles } from '../../theme/ThemeProvider';

const STATUS_TILES = {
  syncing: { icon: RefreshCw, tone: 'info' },
  waiting: { icon: Clock, tone: 'warning' },
  attention: { icon: TriangleAlert, tone: 'danger' },
  done: { icon: Check, tone: 'success' },
};

function getStatus({ isSyncing, isWaiting, needsAttention }) {
  if (isWaiting && isSyncing) return 'syncing';
  if (needsAttention) return 'attention';
  return isWaiting ? 'waiting' : 'done';
}

function SyncProgress({ sentCount, totalCount }) {
  const { t } = useLocale();
  const styles = useStyles();

  return (
    <CardSection>
      <View
        accessible
        role="progressbar"
        aria-label={t('sync.title')}
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={sentCount}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${(100 * sentCount) / totalCount}%` }]} />
      </View>
      <Text variant="small" color="textSecondary" isTabular>
        {t('sync.progress', { sentCount, totalCount })}
      </Text>
    </CardSection>
  );
}

export function SyncStatusCard({ isWaiting, needsAttention }) {
  const { t, formatDateTime } = useLocale();
  const { reports, syncStore } = useSync();
  const { isSyncing, lastSyncAt } = useStore(syncStore);
  const { entries, answeredRequestCount } = useStore(reports.store);
  const status = getStatus({ isSyncing, isWaiting, needsAttention });
  const totalCount = Object.values(entries).reduce(
    (count, entry) => count + countQueuedRequests(entry),
    answeredRequestCount,
  );

  return (
    <Card>
      <ListRow
        leading={<IconTile {...STATUS_TILES[status]} />}
        title={t(`sync.status.${status}`)}
        subtitle={
          lastSyncAt ? t('sync.lastSync', { time: formatDateTime(lastSyncAt) }) : t('sync.neverSynced')
        }
      />
      {status === 'syncing' && totalCount > 0 && (
        <SyncProgress sentCount={answeredRequestCount} totalCount={totalCount} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.fillPressed,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: colors.track },
}));
