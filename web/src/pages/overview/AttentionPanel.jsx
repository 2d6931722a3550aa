import { Button, Group } from '@mantine/core';
import {
  describeReservationAttention,
  describeVehicleAttention,
  selectAttentionRecords,
} from '@redlane/common/format/attention';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { CarFront, Check, Clock, ShieldAlert, TriangleAlert, UserX, Wrench } from 'lucide-react';
import { Link } from 'react-router';
import { Badge, IconTile } from '../../components/Badge';
import { Panel } from '../../components/Panel';
import { QueryState, SkeletonRows } from '../../components/QueryState';
import { useAccount } from '../../hooks/useAccount';
import { PanelLink, PanelMessage, PanelRow } from './PanelParts';

const ROW_COUNT = 5;
// A late trip needs a look or a call. Every other problem needs a vehicle or a driver.
const LATE_CODES = ['overdue', 'not_started'];
const ICONS = {
  late: Clock,
  vehicle: CarFront,
  driver: UserX,
  warning: TriangleAlert,
  insurance: ShieldAlert,
  service: Wrench,
};

function AttentionRow({ problem: { icon, tone, title, detail }, action, to }) {
  const actionLabel = useLocale().t(`overview.actions.${action}`);

  return (
    <PanelRow leading={<IconTile icon={ICONS[icon]} tone={tone} />} title={title} detail={detail}>
      <Button
        component={Link}
        to={to}
        aria-label={`${actionLabel}: ${title}`}
        variant="default"
        size="xs"
        fz="sm"
        miw={68}
        px="sm"
        flex="none"
      >
        {actionLabel}
      </Button>
    </PanelRow>
  );
}

function ReservationRow({ reservation }) {
  const problem = describeReservationAttention(useLocale(), reservation, useNow());
  const url = `/reservations/${reservation.id}`;

  if (LATE_CODES.includes(problem.code) || !reservation.allowedActions.includes('assign')) {
    return <AttentionRow problem={problem} action="view" to={url} />;
  }
  return (
    <AttentionRow
      problem={problem}
      action={reservation.vehicleId ? 'reassign' : 'assign'}
      to={`${url}?assign=1`}
    />
  );
}

function VehicleRow({ vehicle }) {
  const problem = describeVehicleAttention(useLocale(), vehicle);
  const action = useAccount().hasPrivilege('fleet.manage') ? 'update' : 'view';
  return <AttentionRow problem={problem} action={action} to={`/fleet/${vehicle.id}`} />;
}

/** Links to the lists that hold more than the rows show. */
function OverflowLinks({ needsAttention, shownRecords }) {
  const { t } = useLocale();
  const hasMoreTrips = needsAttention.reservationCount > shownRecords.reservations.length;
  const hasMoreVehicles = needsAttention.vehicleCount > shownRecords.vehicles.length;
  if (!hasMoreTrips && !hasMoreVehicles)
    return shownRecords.reservations.length > 0 && t('overview.mostUrgentFirst');

  return (
    <Group gap="md">
      {hasMoreTrips && <PanelLink to="/reservations?needsAttention=true">{t('attention.trips')}</PanelLink>}
      {hasMoreVehicles && <PanelLink to="/fleet?hasWarnings=true">{t('attention.vehicles')}</PanelLink>}
    </Group>
  );
}

export function AttentionPanel({ query }) {
  const { t } = useLocale();
  const needsAttention = query.data?.needsAttention;
  const totalCount = needsAttention ? needsAttention.reservationCount + needsAttention.vehicleCount : 0;
  const shownRecords = needsAttention && selectAttentionRecords(needsAttention, ROW_COUNT);

  function renderRows() {
    if (totalCount === 0) {
      return (
        <PanelMessage
          icon={Check}
          tone="success"
          title={t('attention.allClear')}
          message={t('attention.allClearDetail')}
        />
      );
    }
    return [
      ...shownRecords.reservations.map((reservation) => (
        <ReservationRow key={reservation.id} reservation={reservation} />
      )),
      ...shownRecords.vehicles.map((vehicle) => <VehicleRow key={vehicle.id} vehicle={vehicle} />),
    ];
  }

  return (
    <Panel
      title={t('attention.title')}
      detail={totalCount > 0 && <Badge>{totalCount}</Badge>}
      aside={needsAttention && <OverflowLinks needsAttention={needsAttention} shownRecords={shownRecords} />}
    >
      <QueryState query={query} skeleton={<SkeletonRows rowCount={ROW_COUNT} />}>
        {renderRows}
      </QueryState>
    </Panel>
  );
}
