import { REPORT_TYPE_VALUES } from '@redlane/common/api/generated/constants';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { ListToolbar } from '../../components/ListToolbar';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRowCards } from '../../components/Skeleton';
import { useAccount, useSync } from '../../hooks/useAccount';
import { useSearchText } from '../../hooks/useSearchText';
import { ReportCard } from './ReportCard';
import { NO_FILTERS, ReportFilterButton } from './ReportFilterButton';
import { SyncNotice } from './SyncNotice';
import { useDayGroupProps } from './useDayGroupProps';
import { useMergedReports } from './usePhoneReports';
import { usePrefetchedReservations } from './useReservationChoices';

/** `onAddReport` is missing for a user who may not write one. */
function ReportListEmptyState({ onAddReport }) {
  const { t } = useLocale();
  const message = t(onAddReport ? 'reportList.empty.message' : 'reportList.empty.readOnlyMessage');

  return (
    <EmptyState
      scene="document"
      icon={onAddReport && Plus}
      title={t('reportList.empty.title')}
      message={message}
    >
      {onAddReport && <Button icon={Plus} label={t('reportList.add')} onPress={onAddReport} />}
    </EmptyState>
  );
}

function ReportToolbar({ search, type, onSelectType, filters, onChangeFilters }) {
  const { t } = useLocale();

  return (
    <ListToolbar
      search={search}
      searchPlaceholder={t('reportList.searchPlaceholder')}
      filterButton={<ReportFilterButton filters={filters} onChange={onChangeFilters} />}
    >
      {[null, ...REPORT_TYPE_VALUES].map((value) => (
        <Chip
          key={value ?? 'all'}
          label={t(value ? `reportList.types.${value}` : 'filters.all')}
          isSelected={type === value}
          onPress={() => onSelectType(value)}
        />
      ))}
    </ListToolbar>
  );
}

/** The props of Screen that make its offline banner count what will sync. */
function useOfflineBannerProps() {
  const { t, getDate, formatDay, formatTime } = useLocale();
  const { reports, syncStore } = useSync();
  const count = useStore(reports.store, (state) => state.queuedCount);
  const lastSyncAt = useStore(syncStore, (state) => state.lastSyncAt);
  const offlineMessage = count > 0 ? t('reportList.willSync', { count }) : null;
  if (lastSyncAt === null) return { offlineMessage };

  const time = getDate(lastSyncAt) === getDate() ? formatTime(lastSyncAt) : formatDay(getDate(lastSyncAt));
  return { offlineMessage, offlineAside: t('reportList.lastSync', { time }) };
}

export function ReportListScreen({ navigation, route }) {
  const { t } = useLocale();
  const canWrite = useAccount().hasPrivilege('reports.write');
  const offlineBannerProps = useOfflineBannerProps();
  const search = useSearchText();
  const [type, setType] = useState(route.params?.type ?? null);
  const [filters, setFilters] = useState(NO_FILTERS);
  const { query, reports } = useMergedReports({ ...filters, type, q: search.q });
  const isFiltered = search.q !== '' || [type, ...Object.values(filters)].some((value) => value !== null);
  const isEmpty = !isFiltered && query.data !== undefined && reports.length === 0;
  const navigateToNewReport = canWrite ? () => navigation.navigate('ReportForm') : undefined;
  const dayGroupProps = useDayGroupProps(reports, query.hasNextPage);
  usePrefetchedReservations(canWrite);

  function clearFilters() {
    search.setText('');
    setType(null);
    setFilters(NO_FILTERS);
  }

  return (
    <Screen query={query} {...offlineBannerProps}>
      <ScreenHeader
        right={
          canWrite &&
          !isEmpty && (
            <HeaderButton
              icon={Plus}
              label={t('actions.new')}
              accessibilityLabel={t('reportList.add')}
              onPress={navigateToNewReport}
            />
          )
        }
      />
      {!isEmpty && (
        <ReportToolbar
          search={search}
          type={type}
          onSelectType={setType}
          filters={filters}
          onChangeFilters={setFilters}
        />
      )}
      <PagedList
        query={query}
        skeleton={<SkeletonRowCards />}
        items={reports}
        header={<SyncNotice />}
        {...dayGroupProps}
        renderItem={({ item }) => <ReportCard report={item} />}
        emptyState={
          isFiltered ? (
            <NoMatchState scene="document" onClearFilters={clearFilters} />
          ) : (
            <ReportListEmptyState onAddReport={navigateToNewReport} />
          )
        }
      />
    </Screen>
  );
}
