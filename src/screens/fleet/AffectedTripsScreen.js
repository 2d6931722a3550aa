import { useNavigation } from '@react-navigation/native';
import { describeError } from '@redlane/common/format/errors';
import { describeAffectedTrips } from '@redlane/common/format/reassignment';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useAffectedReservations, useReassignReservations } from '@redlane/common/queries/assignment';
import Check from 'lucide-react-native/icons/check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { QueryErrorState } from '../../components/QueryError';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SkeletonTripCards } from '../../components/Skeleton';
import { useDevice, useIsOffline } from '../../hooks/useRuntime';
import { ReservationCard } from '../reservations/ReservationCard';
import { ReassignmentResult } from './ReassignmentResult';

/** A cached empty list predates the change that leads here, so only a fresh answer counts. */
function NoAffectedTripState({ query }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  if (query.error) return <QueryErrorState query={query} />;
  if (!query.isFetchedAfterMount) return <SkeletonTripCards />;

  return (
    <EmptyState
      scene="route"
      icon={Check}
      title={t('affectedTrips.emptyTitle')}
      message={t('affectedTrips.emptyMessage')}
    >
      <Button variant="secondary" label={t('actions.goBack')} onPress={navigation.goBack} />
    </EmptyState>
  );
}

function AffectedTripList({ resource, query }) {
  const locale = useLocale();
  const { t, getDate } = locale;
  const navigation = useNavigation();
  const openReservation = useCallback(
    ({ id }) => navigation.navigate('ReservationDetail', { reservationId: id }),
    [navigation],
  );

  return (
    <PagedList
      query={query}
      skeleton={<SkeletonTripCards />}
      header={
        query.data?.length > 0 && (
          <Notice
            title={describeAffectedTrips(locale, resource, query)}
            message={t('affectedTrips.explanation')}
          />
        )
      }
      getItemDate={({ startAt }) => getDate(startAt)}
      renderItem={({ item }) => <ReservationCard reservation={item} onPress={openReservation} />}
      emptyState={<NoAffectedTripState query={query} />}
    />
  );
}

/** Leaves out the unresolved trips that have been dealt with since, once a complete list of affected trips says so. */
function omitResolvedTrips(
  { data: reassignment, submittedAt },
  { data: reservations, dataUpdatedAt, hasNextPage },
) {
  if (dataUpdatedAt < submittedAt || hasNextPage) return reassignment;
  const affectedIds = new Set(reservations.map(({ id }) => id));
  return {
    ...reassignment,
    unresolved: reassignment.unresolved.filter(({ reservation }) => affectedIds.has(reservation.id)),
  };
}

/** `route.params` is `{ vehicleId }` or `{ driverId }`. */
export function AffectedTripsScreen({ navigation, route: { params: resource } }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const isOffline = useIsOffline();
  const query = useAffectedReservations(resource);
  const mutation = useReassignReservations();

  if (mutation.data) {
    return (
      <Screen query={query}>
        <ReassignmentResult reassignment={omitResolvedTrips(mutation, query)} />
        <BottomBar>
          <Button label={t('actions.done')} onPress={navigation.goBack} />
        </BottomBar>
      </Screen>
    );
  }

  return (
    <Screen offlineMessage={t('affectedTrips.needsConnection')}>
      <AffectedTripList resource={resource} query={query} />
      {query.data?.length > 0 && (
        <BottomBar>
          {mutation.error && <Notice isAnnounced tone="danger" message={describeError(t, mutation.error)} />}
          <Row>
            <Button variant="secondary" label={t('affectedTrips.later')} onPress={navigation.goBack} />
            <Button
              icon={Shuffle}
              label={t('affectedTrips.reassignAll')}
              isBusy={mutation.isPending}
              isDisabled={isOffline}
              onPress={() => mutation.mutate(resource, { onSuccess: () => haptics.signalSuccess() })}
              style={styles.mainButton}
            />
          </Row>
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ mainButton: { flex: 1 } });
