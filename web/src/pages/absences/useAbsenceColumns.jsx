import { Button, Group, Text } from '@mantine/core';
import { LIMITS } from '@redlane/common/api/generated/constants';
import { describeAbsencePeriod } from '@redlane/common/format/absences';
import { useAbsenceDeletion } from '@redlane/common/hooks/useDeletion';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReservations } from '@redlane/common/queries/reservations';
import { Shuffle, Trash2 } from 'lucide-react';
import { Badge } from '../../components/Badge';
import { RowAction } from '../../components/RowAction';
import { UserAvatar } from '../../components/UserAvatar';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';

function DriverCell({ absence: { driverName } }) {
  return (
    <Group gap="md" wrap="nowrap">
      <UserAvatar name={driverName} />
      <Text fw={600} truncate>
        {driverName}
      </Text>
    </Group>
  );
}

function PeriodCell({ absence }) {
  const locale = useLocale();
  const today = locale.getDate();

  return (
    <Group gap="2px 8px">
      {describeAbsencePeriod(locale, absence)}
      {absence.fromDate <= today && today <= absence.toDate && (
        <Badge tone="warning">{locale.t('time.today')}</Badge>
      )}
    </Group>
  );
}

function DeleteButton({ absence }) {
  const { t } = useLocale();
  const { deleteRecord, isDeleting } = useAbsenceDeletion(absence, {
    ...useToast(),
    requestConfirmation: useConfirmation(),
  });

  return (
    <RowAction
      icon={Trash2}
      label={t('absences.delete', { name: absence.driverName })}
      loading={isDeleting}
      onClick={deleteRecord}
    />
  );
}

/** Returns a function that counts the trips that an absence's driver still has on its days. */
function useAffectedTripCounter() {
  const { getDate } = useLocale();
  const { data: reservations = [] } = useReservations({
    alert: 'driver_unavailable',
    limit: LIMITS.maxPageSize,
  });

  return function countAffectedTrips({ driverId, fromDate, toDate }) {
    return reservations.filter(
      (trip) =>
        trip.driverId === driverId && getDate(trip.startAt) <= toDate && getDate(trip.endAt) >= fromDate,
    ).length;
  };
}

export function useAbsenceColumns({ openAffectedTrips }) {
  const { t } = useLocale();
  const countAffectedTrips = useAffectedTripCounter();

  function renderAffectedTrips(absence) {
    const count = countAffectedTrips(absence);
    if (count === 0) return null;

    return (
      <Button
        size="xs"
        variant="default"
        c="var(--color-primary-text)"
        leftSection={<Shuffle size={14} />}
        onClick={() => openAffectedTrips({ driverId: absence.driverId })}
      >
        {t('absenceTable.reassignCount', { count })}
      </Button>
    );
  }

  return [
    {
      header: t('absence.driverId'),
      width: '26%',
      renderCell: (absence) => <DriverCell absence={absence} />,
    },
    { header: t('absenceTable.period'), renderCell: (absence) => <PeriodCell absence={absence} /> },
    { header: t('affectedTrips.title'), width: 188, renderCell: renderAffectedTrips },
    {
      header: t('table.actions'),
      width: 72,
      renderCell: (absence) => <DeleteButton absence={absence} />,
    },
  ];
}
