import { Button, Group, Modal, Stack } from '@mantine/core';
import { describeError } from '@redlane/common/format/errors';
import { describeAffectedTrips } from '@redlane/common/format/reassignment';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useAffectedReservations, useReassignReservations } from '@redlane/common/queries/assignment';
import { Check, Shuffle } from 'lucide-react';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryState, SkeletonRows } from '../../components/QueryState';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { useFocusRestore } from '../../hooks/useFocusRestore';
import { ReservationRow } from '../reservations/ReservationRow';
import { ReassignmentResult } from './ReassignmentResult';

function AffectedTripList({ resource, query }) {
  const locale = useLocale();
  const { t } = locale;

  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={Check}
        title={t('affectedTrips.emptyTitle')}
        message={t('affectedTrips.emptyMessage')}
      />
    );
  }

  return (
    <>
      <Notice
        title={describeAffectedTrips(locale, resource, query)}
        message={t('affectedTrips.explanation')}
      />
      <Stack gap="xs" mah="45dvh" mx={-12} px={12} py={4} style={{ overflowY: 'auto' }}>
        {query.data.map((reservation) => (
          <ReservationRow key={reservation.id} reservation={reservation} />
        ))}
        <ShowMoreButton query={query} />
      </Stack>
    </>
  );
}

/** Open while mounted. `resource` is `{ vehicleId }` or `{ driverId }`. */
export function AffectedTripsDialog({ resource, onClose }) {
  const { t } = useLocale();
  const query = useAffectedReservations(resource);
  const mutation = useReassignReservations();
  const canReassign = !mutation.data && query.data?.length > 0;
  useFocusRestore();

  return (
    <Modal
      opened
      size="lg"
      title={t('affectedTrips.title')}
      onClose={onClose}
      closeButtonProps={{ 'aria-label': t('actions.close') }}
    >
      <Stack gap="lg">
        {mutation.data ? (
          <ReassignmentResult reassignment={mutation.data} />
        ) : (
          <QueryState query={query} skeleton={<SkeletonRows rowCount={3} />}>
            {() => <AffectedTripList resource={resource} query={query} />}
          </QueryState>
        )}
        {mutation.error && <Notice tone="danger" message={describeError(t, mutation.error)} />}
        <Group justify="flex-end" gap="sm">
          <Button variant="default" onClick={onClose}>
            {t(canReassign ? 'affectedTrips.later' : 'actions.done')}
          </Button>
          {canReassign && (
            <Button
              leftSection={<Shuffle size={16} />}
              loading={mutation.isPending}
              onClick={() => mutation.mutate(resource)}
            >
              {t('affectedTrips.reassignAll')}
            </Button>
          )}
        </Group>
      </Stack>
    </Modal>
  );
}
