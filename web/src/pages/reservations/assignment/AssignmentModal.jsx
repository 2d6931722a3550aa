import { Modal, Text } from '@mantine/core';
import { formatReservationNumber, formatRoute, joinDetails } from '@redlane/common/format/names';
import { describeWindow } from '@redlane/common/format/reservations';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useCandidates } from '@redlane/common/queries/assignment';
import { Lock } from 'lucide-react';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { useFocusRestore } from '../../../hooks/useFocusRestore';
import { AssignmentForm } from './AssignmentForm';

function describeTitle(t, reservation) {
  if (!reservation) return t('reservationActions.assign');
  const titleKey =
    reservation.status === 'assigned' ? 'assignmentSheet.reassignTitle' : 'assignmentSheet.title';
  return t(titleKey, { number: formatReservationNumber(reservation) });
}

function AssignmentContent({ reservation, onClose }) {
  const locale = useLocale();
  const { t } = locale;
  const isAssignable = reservation.allowedActions.includes('assign');
  const candidatesQuery = useCandidates(reservation.id, {}, { enabled: isAssignable });

  if (!isAssignable)
    return (
      <EmptyState
        icon={Lock}
        title={t('assignmentSheet.closedTitle')}
        message={t('errors.invalid_transition')}
      />
    );

  return (
    <>
      <Text c="var(--color-text-secondary)" mb="lg" lineClamp={2}>
        {joinDetails(
          describeWindow(locale, reservation),
          t('reservation.passengerCount', { count: reservation.passengers }),
          formatRoute(reservation),
        )}
      </Text>
      <QueryState query={candidatesQuery}>
        {(candidates) => (
          <AssignmentForm reservation={reservation} candidates={candidates} onClose={onClose} />
        )}
      </QueryState>
    </>
  );
}

export function AssignmentModal({ reservationQuery, onClose }) {
  const { t } = useLocale();
  useFocusRestore();

  return (
    <Modal
      opened
      size={880}
      title={describeTitle(t, reservationQuery.data)}
      styles={{ header: { paddingBottom: 4 } }}
      closeButtonProps={{ 'aria-label': t('actions.close') }}
      onClose={onClose}
    >
      <QueryState query={reservationQuery}>
        {(reservation) => <AssignmentContent reservation={reservation} onClose={onClose} />}
      </QueryState>
    </Modal>
  );
}
