import { Anchor, Group, Stack, Text } from '@mantine/core';
import { describeAffectedTrips } from '@redlane/common/format/reassignment';
import { describeVehicleWarnings } from '@redlane/common/format/vehicles';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useAffectedReservations } from '@redlane/common/queries/assignment';
import { useReservations } from '@redlane/common/queries/reservations';
import { Link } from 'react-router';
import { Badge, PlateChip } from '../../components/Badge';
import { DetailList, DetailRow, DetailSection } from '../../components/DetailPanel';
import { VehicleMap } from '../../components/map/VehicleMap';
import { Notice } from '../../components/Notice';
import { QueryState, SkeletonRows } from '../../components/QueryState';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { ReservationRow } from '../reservations/ReservationRow';

const UPCOMING_PAGE_SIZE = 5;

export function AffectedTripsNotice({ vehicleId, openAffectedTrips }) {
  const locale = useLocale();
  const query = useAffectedReservations({ vehicleId });
  if (!query.data?.length) return null;

  return (
    <Notice
      tone="danger"
      title={describeAffectedTrips(locale, { vehicleId }, query)}
      actionLabel={locale.t('affectedTrips.review')}
      onAction={() => openAffectedTrips({ vehicleId })}
    />
  );
}

/** The server leaves out the coordinates for a user without fleet.track. */
export function VehicleLocation({ vehicle }) {
  const { t, formatAge } = useLocale();
  const now = useNow();
  const { id, lastLat, lastSeenAt } = vehicle;

  if (!lastSeenAt) {
    return (
      <div>
        <Text fw={600}>{t('fleet.neverSeen')}</Text>
        <Text c="dimmed">{t('vehicleDetail.noPositionDetail')}</Text>
      </div>
    );
  }

  if (lastLat === null)
    return <Text c="dimmed">{t('fleet.lastSeen', { age: formatAge(lastSeenAt, now) })}</Text>;

  return (
    <Stack gap="sm">
      <VehicleMap vehicle={vehicle} />
      <Anchor component={Link} to={`/map/${id}`} w="fit-content">
        {t('vehicleDetail.showOnMap')}
      </Anchor>
    </Stack>
  );
}

function DueDateRow({ vehicle, fieldName }) {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const date = vehicle[fieldName];
  const warning = describeVehicleWarnings(locale, vehicle).find((item) => item.fieldName === fieldName);

  return (
    <DetailRow label={t(`vehicle.${fieldName}`)}>
      <Group gap="2px 8px">
        {date ? formatDate(date) : t('form.notSet')}
        {warning && <Badge tone={warning.tone}>{warning.title}</Badge>}
      </Group>
    </DetailRow>
  );
}

export function VehicleFacts({ vehicle }) {
  const { t, formatKilometers } = useLocale();

  return (
    <DetailSection>
      <DetailList>
        <DetailRow label={t('vehicle.plate')}>
          <PlateChip plate={vehicle.plate} />
        </DetailRow>
        <DetailRow label={t('vehicle.year')}>{vehicle.year}</DetailRow>
        <DetailRow label={t('vehicle.fuel')}>{t(`fuel.${vehicle.fuel}`)}</DetailRow>
        <DetailRow label={t('vehicle.seats')}>{t('vehicleDetail.seats', { count: vehicle.seats })}</DetailRow>
        <DetailRow label={t('vehicle.mileageKm')}>{formatKilometers(vehicle.mileageKm)}</DetailRow>
        <DueDateRow vehicle={vehicle} fieldName="nextServiceDate" />
        <DueDateRow vehicle={vehicle} fieldName="insuranceExpiry" />
      </DetailList>
    </DetailSection>
  );
}

export function UpcomingReservations({ vehicleId }) {
  const { t } = useLocale();
  const query = useReservations({ vehicleId, status: 'open', limit: UPCOMING_PAGE_SIZE });

  function renderReservations(reservations) {
    if (reservations.length === 0) return <Text c="dimmed">{t('vehicleDetail.noUpcomingDetail')}</Text>;
    return reservations.map((reservation) => (
      <ReservationRow key={reservation.id} reservation={reservation} />
    ));
  }

  return (
    <DetailSection title={t('vehicleDetail.upcoming')}>
      <QueryState query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {renderReservations}
      </QueryState>
      <ShowMoreButton query={query} />
    </DetailSection>
  );
}
