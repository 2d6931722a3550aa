import { useNavigation } from '@react-navigation/native';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Clock from 'lucide-react-native/icons/clock';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { useSync } from '../../hooks/useAccount';
import { useIsOffline } from '../../hooks/useRuntime';

/** Leads to the Sync screen when the queue has a problem that no report's card shows. */
export function SyncNotice() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { reports, syncStore } = useSync();
  const { queuedCount, unreadableCount, hasStorageError } = useStore(reports.store);
  const hasFailed = useStore(syncStore, ({ lastError }) => lastError !== null);
  const isOffline = useIsOffline();
  const action = { actionLabel: t('reportList.viewSync'), onAction: () => navigation.navigate('Sync') };

  if (hasStorageError) return <Notice tone="danger" message={t('errors.storage_write_failed')} {...action} />;
  if (hasFailed && queuedCount > 0 && !isOffline) {
    return <Notice icon={Clock} message={t('reportList.waiting', { count: queuedCount })} {...action} />;
  }
  if (unreadableCount === 0) return null;
  return <Notice message={t('sync.unreadableTitle', { count: unreadableCount })} {...action} />;
}
