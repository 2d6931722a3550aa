import { useNavigation } from '@react-navigation/native';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useSync } from '../../hooks/useAccount';
import { useCanOpenScreen } from '../../hooks/useCanOpenScreen';
import { describeNextTrip, describeTodayCounts, describeUnsentReports } from './describeTiles';
import { Tile } from './Tile';

function TodayTile({ counts, isLoading }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const isDispatcher = useAccount().hasPrivilege('reservations.assign');

  return (
    <Tile
      isPrimary
      title={locale.t('home.tiles.today')}
      count={counts && counts.total - counts.cancelled}
      note={counts && describeTodayCounts(locale, counts, isDispatcher)}
      isLoading={isLoading}
      onPress={() => navigation.navigate('ReservationList', { date: locale.getDate() })}
    />
  );
}

function RunningTripsTile({ counts, isLoading }) {
  const { t } = useLocale();
  const navigation = useNavigation();

  return (
    <Tile
      title={t('home.tiles.running')}
      count={counts?.in_progress}
      note={counts && t('home.tiles.runningNow')}
      isLoading={isLoading}
      onPress={() => navigation.navigate('ReservationList', { status: 'in_progress' })}
    />
  );
}

function MyTripsTile({ myTrips, nextTrip, ...tileProps }) {
  const locale = useLocale();
  const navigation = useNavigation();

  return (
    <Tile
      title={locale.t('home.tiles.myTrips')}
      count={myTrips?.todayCount}
      note={myTrips && describeNextTrip(locale, nextTrip)}
      onPress={() => navigation.navigate('MyTrips')}
      {...tileProps}
    />
  );
}

function PendingReportsTile({ unsentCount }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const { reports, syncStore } = useSync();
  const queuedCount = useStore(reports.store, (state) => state.queuedCount);
  const isSyncing = useStore(syncStore, (state) => state.isSyncing);

  return (
    <Tile
      title={locale.t('home.tiles.pendingReports')}
      count={unsentCount}
      note={describeUnsentReports(locale, { unsentCount, queuedCount, isSyncing })}
      onPress={() => navigation.navigate(unsentCount > 0 ? 'Sync' : 'ReportList')}
    />
  );
}

function FleetTile({ counts, isLoading }) {
  const { t } = useLocale();
  const navigation = useNavigation();

  return (
    <Tile
      title={t('home.tiles.fleet')}
      count={counts?.available}
      total={counts?.total}
      note={counts && t('home.tiles.available')}
      isLoading={isLoading}
      onPress={() => navigation.navigate('VehicleList')}
    />
  );
}

export function HomeTiles({ dashboard, isLoading, nextTrip }) {
  const { getDate } = useLocale();
  const { user, hasPrivilege } = useAccount();
  const unsentCount = useStore(useSync().reports.store, (state) => state.unsentCount);
  const hasFleet = useCanOpenScreen()('VehicleList');
  const hasReservations = hasPrivilege('reservations.create', 'reservations.viewAll', 'reservations.assign');
  const hasReports = hasPrivilege('reports.write') || unsentCount > 0;
  // The trips in progress complete an odd row.
  const isTileCountOdd =
    [hasReservations, user.isDriver, hasReports, hasFleet].filter(Boolean).length % 2 === 1;
  // A copy that was cached on an earlier day says nothing about today.
  const { todayCounts, myTrips } = dashboard?.date === getDate() ? dashboard : {};

  return (
    <View style={styles.grid}>
      {hasReservations && <TodayTile counts={todayCounts} isLoading={isLoading} />}
      {hasReservations && isTileCountOdd && <RunningTripsTile counts={todayCounts} isLoading={isLoading} />}
      {user.isDriver && (
        <MyTripsTile
          myTrips={myTrips}
          nextTrip={nextTrip}
          isPrimary={!hasReservations}
          isLoading={isLoading}
        />
      )}
      {hasReports && <PendingReportsTile unsentCount={unsentCount} />}
      {hasFleet && <FleetTile counts={dashboard?.fleetCounts} isLoading={isLoading} />}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
