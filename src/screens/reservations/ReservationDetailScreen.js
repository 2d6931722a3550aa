import { describeProblemsForUser } from '@redlane/common/format/reservations';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { POSITION_POLL_INTERVAL_MS } from '@redlane/common/queries/positions';
import { useReservation } from '@redlane/common/queries/reservations';
import { spacing } from '@redlane/common/theme';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet } from 'react-native';
import { ReservationMap } from '../../components/map/ReservationMap';
import { SkeletonBlock, SkeletonCards, SkeletonTripCards } from '../../components/Skeleton';
import { useServerNow } from '../../hooks/useServerNow';
import { Notice } from '../../components/Notice';
import { QueryErrorNotice } from '../../components/QueryError';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useReservationWithQueuedActions } from '../../hooks/useReservationWithQueuedActions';
import { useIsOffline } from '../../hooks/useRuntime';
import { LinkedReports } from '../reports/LinkedReports';
import { DetailMenu } from './DetailMenu';
import { DriverCard } from './DriverCard';
import { FactsCard } from './FactsCard';
import { MainActionBar } from './MainActionBar';
import { SeriesCard } from './SeriesCard';
import { SummaryCard } from './SummaryCard';
import { TimelineCard } from './TimelineCard';
import { TrackingLinkCard } from './TrackingLinkCard';

const MAP_HEIGHT = 204;
const MAP_OVERLAP = spacing.lg;
const MAP_PADDING = { top: 0, right: 0, bottom: MAP_OVERLAP, left: 0 };

function ReservationNotices({ reservation, now }) {
  const locale = useLocale();
  const { t } = locale;
  const isOffline = useIsOffline();
  const { user } = useAccount();
  const problems = describeProblemsForUser(locale, reservation, user, now);

  return (
    <>
      {problems.map(({ code, tone, title, detail }) => (
        <Notice key={code} tone={tone} title={title} message={detail} />
      ))}
      {reservation.status === 'requested' && problems.length === 0 && (
        <Notice icon={Clock} message={t('reservationDetail.awaitingDispatcher')} />
      )}
      {isOffline && reservation.allowedActions.includes('cancel') && (
        <Notice tone="info" icon={CloudOff} message={t('reservationDetail.offline')} />
      )}
    </>
  );
}

function ReservationContent({ query, refetchInterval }) {
  const reservation = useReservationWithQueuedActions(query.data);
  const now = useServerNow();

  return (
    <>
      <DetailMenu reservation={reservation} />
      <ScrollContent style={styles.content}>
        <ReservationMap reservation={reservation} padding={MAP_PADDING} style={styles.map} />
        <SummaryCard reservation={reservation} now={now} />
        <QueryErrorNotice query={query} />
        <ReservationNotices reservation={reservation} now={now} />
        {reservation.vehicle && <DriverCard reservation={reservation} />}
        {reservation.series && <SeriesCard reservation={reservation} />}
        <TimelineCard reservation={reservation} refetchInterval={refetchInterval} />
        <TrackingLinkCard reservation={reservation} refetchInterval={refetchInterval} />
        <FactsCard reservation={reservation} />
        <LinkedReports reservationId={reservation.id} />
      </ScrollContent>
      <MainActionBar reservation={reservation} />
    </>
  );
}

function ReservationSkeleton() {
  return (
    <>
      <SkeletonBlock height={MAP_HEIGHT} style={[styles.map, styles.mapSkeleton]} />
      <SkeletonTripCards cardCount={1} />
      <SkeletonCards cardCount={1} lineCount={4} />
    </>
  );
}

export function ReservationDetailScreen({ route }) {
  const refetchInterval = useIsScreenVisible() && POSITION_POLL_INTERVAL_MS;
  const reservationQuery = useReservation(route.params.reservationId, { refetchInterval });

  return (
    <Screen query={reservationQuery}>
      <QueryState query={reservationQuery} skeleton={<ReservationSkeleton />}>
        {() => <ReservationContent query={reservationQuery} refetchInterval={refetchInterval} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  // The map reaches the screen's edges, and the first card overlaps it.
  map: { height: MAP_HEIGHT, marginHorizontal: -spacing.lg, marginBottom: -MAP_OVERLAP - spacing.sm },
  mapSkeleton: { marginTop: -spacing.md, borderRadius: 0 },
});
