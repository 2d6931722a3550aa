import { Button, Group, Stack, Text } from '@mantine/core';
import { formatReservationNumber, joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { canChooseClient } from '@redlane/common/queries/reservationFilters';
import { Plus, TriangleAlert } from 'lucide-react';
import { Link, useLocation } from 'react-router';
import { PlateChip, StatusBadge } from '../../components/Badge';
import { StackedCell } from '../../components/DataTable';
import { RouteStops } from '../../components/RouteStops';
import { useAccount } from '../../hooks/useAccount';
import { buildReservationUrl } from './reservationUrl';
import { SeriesMark } from './series/SeriesMark';
import { useProblems } from './useProblems';

function TimeCell({ reservation, filterDate }) {
  const { getDate, formatRelativeDay, formatTimeRange } = useLocale();
  const date = getDate(reservation.startAt);

  return (
    <StackedCell
      primary={
        <>
          {formatTimeRange(reservation.startAt, reservation.endAt)}
          {reservation.seriesId && <SeriesMark />}
        </>
      }
      secondary={joinDetails(
        date !== filterDate && formatRelativeDay(date),
        formatReservationNumber(reservation),
      )}
    />
  );
}

function AssignmentCell({ reservation }) {
  const { t } = useLocale();
  const location = useLocation();
  const { vehicle, driver, allowedActions } = reservation;

  if (vehicle)
    return <StackedCell primary={<PlateChip plate={vehicle.plate} />} secondary={driver?.displayName} />;
  if (!allowedActions.includes('assign'))
    return <Text c="var(--color-text-secondary)">{t('reservationTable.notAssigned')}</Text>;
  return (
    <Button
      component={Link}
      to={buildReservationUrl(location, reservation, { isAssigning: true })}
      size="xs"
      variant="default"
      leftSection={<Plus size={14} />}
      aria-label={t('assignmentSheet.title', { number: formatReservationNumber(reservation) })}
    >
      {t('reservationActions.assign')}
    </Button>
  );
}

function StatusCell({ status, problem }) {
  return (
    <Stack gap={2} align="flex-start">
      <StatusBadge status={status} />
      {problem && (
        <Group gap="xs" maw="100%" wrap="nowrap" c={`var(--tone-${problem.tone}-text)`}>
          <TriangleAlert size={12} style={{ flex: 'none' }} aria-hidden />
          <Text size="xs" fw={500} lineClamp={2} lh={1.15} title={joinDetails(problem.title, problem.detail)}>
            {problem.title}
          </Text>
        </Group>
      )}
    </Stack>
  );
}

/** Whom the trip is for: its client, else its requester, and nobody in a list of the user's own trips. */
function buildPartyColumn(t, account) {
  const describePurpose = ({ purpose }) => t(`purposes.${purpose}`);
  const describePassengers = ({ passengers }) => t('reservation.passengerCount', { count: passengers });
  const seesOthers =
    account.user.isDriver || account.hasPrivilege('reservations.assign', 'reservations.viewAll');
  const hasClients = canChooseClient(account);

  if (!seesOthers && !hasClients) {
    return {
      header: t('reservationTable.trip'),
      renderCell: (trip) => (
        <StackedCell primary={describePurpose(trip)} secondary={describePassengers(trip)} />
      ),
    };
  }
  return {
    header: t(hasClients ? 'reservation.fields.clientId' : 'reservation.fields.requesterId'),
    renderCell: (trip) => (
      <StackedCell
        primary={(hasClients && trip.clientName) || trip.requester.displayName}
        secondary={joinDetails(describePurpose(trip), describePassengers(trip))}
      />
    ),
  };
}

/** A row names its day unless it is `filterDate`. */
export function useReservationColumns({ date: filterDate, month }) {
  const { t } = useLocale();
  const account = useAccount();
  const listProblems = useProblems();
  // A month can be of another year, which its rows then name.
  const datedTimeWidth = month ? 184 : 152;

  return [
    {
      header: t('reservationTable.time'),
      width: filterDate ? 132 : datedTimeWidth,
      renderCell: (reservation) => <TimeCell reservation={reservation} filterDate={filterDate} />,
    },
    {
      header: t('reservationForm.route'),
      renderCell: ({ pickupAddress, destAddress }) => (
        <RouteStops isCompact pickup={{ address: pickupAddress }} destination={{ address: destAddress }} />
      ),
    },
    { ...buildPartyColumn(t, account), width: '20%' },
    {
      header: t('reservationTable.assignment'),
      width: '17%',
      renderCell: (reservation) => <AssignmentCell reservation={reservation} />,
    },
    {
      header: t('reservation.fields.status'),
      width: '17%',
      renderCell: (reservation) => (
        <StatusCell status={reservation.status} problem={listProblems(reservation)[0]} />
      ),
    },
  ];
}
