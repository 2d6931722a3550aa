import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReservationCounts, useReservations } from '@redlane/common/queries/reservations';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { ListToolbar } from '../../components/ListToolbar';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonTripCards } from '../../components/Skeleton';
import { useAccount } from '../../hooks/useAccount';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { REFRESH_INTERVAL_MS } from '../../hooks/useRefreshWhileVisible';
import { ActiveFilters } from './ActiveFilters';
import { ReservationCard } from './ReservationCard';
import { ReservationFilterButton } from './ReservationFilterButton';
import { useReservationFilters } from './useReservationFilters';

/** The key of each chip's label, by its `status` filter. A search selects `all`, so that chip must be in view. */
const STATUS_LABEL_KEYS = {
  all: 'filters.all',
  open: 'reservationList.open',
  requested: 'status.requested',
  in_progress: 'status.in_progress',
  assigned: 'status.assigned',
  completed: 'status.completed',
  cancelled: 'status.cancelled',
};

function StatusChips({ listFilters: { status, setStatus, query } }) {
  const { t } = useLocale();
  const counts = useReservationCounts(query).data;

  return Object.entries(STATUS_LABEL_KEYS).map(([value, labelKey]) => (
    <Chip
      key={value}
      label={t(labelKey)}
      count={counts?.[value === 'all' ? 'total' : value]}
      isSelected={value === status}
      onPress={() => setStatus(value)}
    />
  ));
}

/** `onCreate` is missing for a user who may not book. */
function ListEmptyState({ hasHistory, onCreate }) {
  const { t } = useLocale();
  const firstMessageKey = onCreate ? 'reservationList.emptyMessage' : 'reservationList.emptyReadOnlyMessage';

  return (
    <EmptyState
      scene="route"
      icon={onCreate && Plus}
      title={t(hasHistory ? 'reservationList.noneOpenTitle' : 'reservationList.emptyTitle')}
      message={t(hasHistory ? 'reservationList.noneOpenMessage' : firstMessageKey)}
    >
      {onCreate && <Button icon={Plus} label={t('reservationActions.create')} onPress={onCreate} />}
    </EmptyState>
  );
}

export function ReservationListScreen({ navigation, route }) {
  const { t, getDate } = useLocale();
  const canCreate = useAccount().hasPrivilege('reservations.create');
  const isVisible = useIsScreenVisible();
  const listFilters = useReservationFilters(route.params);
  const { search, isFiltered, clearFilters } = listFilters;
  const reservationsQuery = useReservations(listFilters.query, {
    // A refresh fetches every loaded page again, so only a list of one page follows the trips by itself.
    refetchInterval: ({ state }) => isVisible && state.data?.pages.length === 1 && REFRESH_INTERVAL_MS,
  });
  const isEmpty = !isFiltered && reservationsQuery.data?.length === 0;
  const historyQuery = useReservations({ order: 'desc', limit: 1 }, { enabled: isEmpty });
  const hasHistory = historyQuery.data?.length > 0;
  const navigateToForm = canCreate ? () => navigation.navigate('ReservationForm') : undefined;

  const navigateToDetail = useCallback(
    (reservation) => navigation.navigate('ReservationDetail', { reservationId: reservation.id }),
    [navigation],
  );

  return (
    <Screen query={reservationsQuery}>
      <ScreenHeader
        right={
          canCreate &&
          !isEmpty && (
            <HeaderButton
              icon={Plus}
              label={t('actions.new')}
              accessibilityLabel={t('reservationActions.create')}
              onPress={navigateToForm}
            />
          )
        }
      />
      <ListToolbar
        search={search}
        searchPlaceholder={t('reservationList.searchPlaceholder')}
        filterButton={<ReservationFilterButton listFilters={listFilters} />}
      >
        <StatusChips listFilters={listFilters} />
      </ListToolbar>
      <ActiveFilters listFilters={listFilters} firstMatch={reservationsQuery.data?.[0]} />
      <PagedList
        query={reservationsQuery}
        skeleton={<SkeletonTripCards />}
        getItemDate={(reservation) => getDate(reservation.startAt)}
        renderItem={({ item }) => <ReservationCard reservation={item} onPress={navigateToDetail} />}
        emptyState={
          isFiltered ? (
            <NoMatchState scene="route" onClearFilters={clearFilters} />
          ) : (
            <ListEmptyState hasHistory={hasHistory} onCreate={navigateToForm} />
          )
        }
      />
    </Screen>
  );
}
