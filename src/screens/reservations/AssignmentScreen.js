import { formatReservationNumber, joinDetails } from '@redlane/common/format/names';
import { describeWindow } from '@redlane/common/format/reservations';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useCandidates } from '@redlane/common/queries/assignment';
import { useReservation } from '@redlane/common/queries/reservations';
import Lock from 'lucide-react-native/icons/lock';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { SheetHeader } from '../../components/Sheet';
import { SkeletonRowCards } from '../../components/Skeleton';
import { createStyles } from '../../theme/ThemeProvider';
import { AssignmentForm } from './AssignmentForm';

function describeHeader(locale, reservation) {
  const { t } = locale;
  if (!reservation) return { title: t('reservationActions.assign') };
  const titleKey =
    reservation.status === 'assigned' ? 'assignmentSheet.reassignTitle' : 'assignmentSheet.title';
  return {
    title: t(titleKey, { number: formatReservationNumber(reservation) }),
    subtitle: joinDetails(
      describeWindow(locale, reservation),
      t('reservation.passengerCount', { count: reservation.passengers }),
    ),
  };
}

function AssignmentContent({ reservation, onClose }) {
  const { t } = useLocale();
  const isAssignable = reservation.allowedActions.includes('assign');
  const candidatesQuery = useCandidates(reservation.id, {}, { enabled: isAssignable });

  if (!isAssignable) {
    return (
      <ScrollContent>
        <EmptyState
          scene="van"
          icon={Lock}
          title={t('assignmentSheet.closedTitle')}
          message={t('errors.invalid_transition')}
        >
          <Button variant="secondary" label={t('actions.goBack')} onPress={onClose} />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <QueryState query={candidatesQuery} skeleton={<SkeletonRowCards isRound />}>
      {(candidates) => <AssignmentForm reservation={reservation} candidates={candidates} />}
    </QueryState>
  );
}

export function AssignmentScreen({ navigation, route }) {
  const locale = useLocale();
  const styles = useStyles();
  const reservationQuery = useReservation(route.params.reservationId);

  return (
    <Screen offlineMessage={locale.t('assignmentSheet.needsConnection')} style={styles.sheet}>
      <SheetHeader {...describeHeader(locale, reservationQuery.data)} onClose={navigation.goBack} />
      <QueryState query={reservationQuery} skeleton={<SkeletonRowCards isRound />}>
        {(reservation) => <AssignmentContent reservation={reservation} onClose={navigation.goBack} />}
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({ sheet: { backgroundColor: colors.card } }));
