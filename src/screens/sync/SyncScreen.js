import { describeError } from '@redlane/common/format/errors';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { SectionList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen, useContentStyle } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useAccount, useSync } from '../../hooks/useAccount';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useIsOffline } from '../../hooks/useRuntime';
import { mergeReport } from '../../sync/reports/mergeReports';
import { hasUnsentWork } from '../../sync/reports/reportEntry';
import { ReportCard } from '../reports/ReportCard';
import { SyncStatusCard } from './SyncStatusCard';
import { QueuedReportCard, RefusedReportCard } from './UnsentReportCards';
import { UnsentTripsCard } from './UnsentTripsCard';

const SECTION_KEYS = ['attention', 'waiting', 'drafts'];

function getSectionKey({ syncState, syncError }) {
  if (syncState === 'conflict' || syncError) return 'attention';
  return syncState === 'pending' ? 'waiting' : 'drafts';
}

/** The sections that have a report, each with `data` of `{ key, entry, report }`. */
function buildSections(entries, user) {
  const items = Object.values(entries)
    .filter(hasUnsentWork)
    .map((entry) => ({ key: entry.id, entry, report: mergeReport(entry, undefined, user) }));
  return SECTION_KEYS.map((key) => ({
    key,
    data: items.filter(({ report }) => getSectionKey(report) === key),
  })).filter(({ data }) => data.length > 0);
}

function renderReport({ item: { entry, report }, section }) {
  if (section.key === 'waiting') return <QueuedReportCard report={report} entry={entry} />;
  if (report.syncError && !entry.hasConflict) return <RefusedReportCard report={report} />;
  return <ReportCard report={report} showsDate />;
}

function SyncProblems() {
  const { t } = useLocale();
  const { reports, trips, syncStore } = useSync();
  const { unreadableCount, hasStorageError: hasReportStorageError } = useStore(reports.store);
  const hasStorageError = useStore(trips.store, (state) => state.hasStorageError) || hasReportStorageError;
  const lastError = useStore(syncStore, (state) => state.lastError);
  const isOffline = useIsOffline();

  return (
    <>
      {hasStorageError && <Notice tone="danger" message={t('errors.storage_write_failed')} />}
      {lastError && !hasStorageError && !isOffline && (
        <Notice title={t('sync.retryTitle')} message={describeError(t, lastError)} />
      )}
      {unreadableCount > 0 && (
        <Notice
          title={t('sync.unreadableTitle', { count: unreadableCount })}
          message={t('sync.unreadableMessage')}
        />
      )}
    </>
  );
}

function SyncNowBar() {
  const { t } = useLocale();
  const { syncStore, syncNow } = useSync();
  const isSyncing = useStore(syncStore, (state) => state.isSyncing);

  return (
    <BottomBar>
      <Button
        icon={RefreshCw}
        label={t('sync.syncNow')}
        isBusy={isSyncing}
        isDisabled={useIsOffline()}
        onPress={syncNow}
      />
    </BottomBar>
  );
}

export function SyncScreen() {
  const { t } = useLocale();
  const { user } = useAccount();
  const { reports, trips } = useSync();
  const { entries, queuedCount } = useStore(reports.store);
  const hasUnsentTrips = useStore(trips.store, ({ unsentCount }) => unsentCount > 0);
  const sections = buildSections(entries, user);

  const header = (
    <View style={styles.header}>
      <SyncStatusCard
        isWaiting={queuedCount > 0 || hasUnsentTrips}
        needsAttention={sections[0]?.key === 'attention'}
      />
      <SyncProblems />
      <UnsentTripsCard />
    </View>
  );
  const emptyState = (
    <EmptyState scene="document" icon={Check} title={t('sync.emptyTitle')} message={t('sync.emptyMessage')} />
  );

  return (
    <Screen offlineMessage={t('sync.offlineMessage')}>
      <SectionList
        sections={sections}
        renderItem={renderReport}
        renderSectionHeader={({ section: { key, data } }) => (
          <SectionHeader
            title={t(`sync.sections.${key}`)}
            detail={String(data.length)}
            aside={key === 'drafts' && t('sync.draftsHint')}
          />
        )}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={header}
        ListEmptyComponent={hasUnsentTrips ? null : emptyState}
        refreshControl={usePullToRefresh()}
        contentContainerStyle={useContentStyle()}
      />
      <SyncNowBar />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm } });
