import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useDashboard } from '@redlane/common/queries/dashboard';
import { spacing } from '@redlane/common/theme';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { QueryErrorNotice } from '../../components/QueryError';
import { Screen, ScrollContent } from '../../components/Screen';
import { SkeletonRowsCard, SkeletonTripCards } from '../../components/Skeleton';
import { useAccount } from '../../hooks/useAccount';
import { useRefreshWhileVisible } from '../../hooks/useRefreshWhileVisible';
import { ReminderOffer } from '../reminders/ReminderOffer';
import { AttentionCard } from './AttentionCard';
import { DriverLeadCard, LaterTripsCard } from './DriverCards';
import { FirstStepsCard } from './FirstStepsCard';
import { FleetChartCard } from './FleetChartCard';
import { HomeHeader } from './HomeHeader';
import { HomeTiles } from './HomeTiles';
import { LatestReportsCard } from './LatestReportsCard';
import { BookAgainCard, UpcomingTripsCard } from './RequesterCards';
import { Shortcuts } from './Shortcuts';
import { useDriverAgenda } from './useDriverAgenda';

function HomeCards({ dashboardQuery }) {
  const { user, hasPrivilege } = useAccount();
  const dashboard = dashboardQuery.data;
  const isLoading = !dashboard && !dashboardQuery.error;
  const isDispatcher = hasPrivilege('reservations.assign');
  const isRequester = hasPrivilege('reservations.create') && !isDispatcher;
  const { nextTrip, laterTrips } = useDriverAgenda(dashboard);

  return (
    <>
      <QueryErrorNotice query={dashboardQuery} />
      {user.isDriver && isLoading && !nextTrip && <SkeletonTripCards cardCount={1} />}
      {(user.isDriver || nextTrip) && <DriverLeadCard nextTrip={nextTrip} isKnown={Boolean(dashboard)} />}
      {user.isDriver && nextTrip?.status === 'assigned' && <ReminderOffer />}
      <HomeTiles dashboard={dashboard} isLoading={isLoading} nextTrip={nextTrip} />
      {dashboard && isDispatcher && <FirstStepsCard vehicleCount={dashboard.fleetCounts?.total} />}
      <Shortcuts />
      {isLoading && !user.isDriver && <SkeletonRowsCard />}
      {dashboard && <AttentionCard needsAttention={dashboard.needsAttention} />}
      {dashboard?.fleetCounts?.total > 0 && <FleetChartCard fleetCounts={dashboard.fleetCounts} />}
      {!isRequester && laterTrips.length > 0 && <LaterTripsCard reservations={laterTrips} />}
      {dashboard && isRequester && <UpcomingTripsCard fromDate={dashboard.date} excludedId={nextTrip?.id} />}
      {hasPrivilege('reports.write', 'reports.viewAll') && !isDispatcher && <LatestReportsCard />}
      {isRequester && <BookAgainCard />}
    </>
  );
}

export function HomeScreen({ navigation }) {
  const { t } = useLocale();
  const { hasPrivilege } = useAccount();
  const dashboardQuery = useDashboard(useRefreshWhileVisible());

  return (
    <>
      <HomeHeader />
      <Screen query={dashboardQuery}>
        <ScrollContent style={styles.content}>
          <HomeCards dashboardQuery={dashboardQuery} />
        </ScrollContent>
        {hasPrivilege('reservations.create') && (
          <BottomBar>
            <Button
              icon={Plus}
              label={t('home.newReservation')}
              onPress={() => navigation.navigate('ReservationForm')}
            />
          </BottomBar>
        )}
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
