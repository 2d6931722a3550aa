import { Anchor, Group, Text } from '@mantine/core';
import { formatVehicleName, joinDetails } from '@redlane/common/format/names';
import { describeWindow } from '@redlane/common/format/reservations';
import { describeActualDuration, describePassengers, describeStops } from '@redlane/common/format/trips';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Clock } from 'lucide-react';
import { Link } from 'react-router';
import { PlateChip } from '../../../components/Badge';
import { DetailList, DetailRow, DetailSection } from '../../../components/DetailPanel';
import { ReservationMap } from '../../../components/map/ReservationMap';
import { TripReplay } from '../../../components/map/TripReplay';
import { Notice } from '../../../components/Notice';
import { RouteStops } from '../../../components/RouteStops';
import { UserAvatar } from '../../../components/UserAvatar';
import { useAccount } from '../../../hooks/useAccount';
import { LinkedReports } from '../../reports/LinkedReports';
import { SeriesLink } from '../series/SeriesLink';
import { useProblems } from '../useProblems';
import { Timeline } from './Timeline';
import { TrackingLinkSection } from './TrackingLinkSection';

function ReservationNotices({ reservation }) {
  const { t } = useLocale();
  const problems = useProblems()(reservation);

  if (reservation.status === 'requested' && problems.length === 0)
    return <Notice role="status" icon={Clock} message={t('reservationDetail.awaitingDispatcher')} />;
  return problems.map(({ code, tone, title, detail }) => (
    // A status, because an alert would be read out again each time its duration changes.
    <Notice key={code} role="status" tone={tone} title={title} message={detail} />
  ));
}

function PhoneLink({ contact: { phone, displayName } }) {
  const { t } = useLocale();
  if (!phone) return null;

  return (
    <Anchor
      href={`tel:${phone}`}
      display="block"
      w="fit-content"
      fw={500}
      title={t('reservationDetail.call', { name: displayName })}
    >
      {phone}
    </Anchor>
  );
}

function DriverAndVehicle({ reservation: { driver, vehicle } }) {
  const { t } = useLocale();
  const canOpenFleet = useAccount().hasPrivilege('fleet.manage', 'fleet.track', 'reservations.assign');
  const vehicleDetails = joinDetails(
    formatVehicleName(vehicle),
    t('fleet.seatCount', { count: vehicle.seats }),
  );
  const plateChip = <PlateChip plate={vehicle.plate} />;

  return (
    <Group gap="md" wrap="nowrap">
      <UserAvatar name={driver.displayName} />
      <Text component="div" flex={1} miw={0}>
        <Text fw={600} truncate>
          {driver.displayName}
        </Text>
        <Text c="dimmed" truncate title={vehicleDetails}>
          {vehicleDetails}
        </Text>
        <PhoneLink contact={driver} />
      </Text>
      {canOpenFleet ? <Link to={`/fleet/${vehicle.id}`}>{plateChip}</Link> : plateChip}
    </Group>
  );
}

function ReservationFacts({ reservation }) {
  const locale = useLocale();
  const { t, formatKilometers, formatTimeRange } = locale;
  const { user } = useAccount();
  const { requester, clientName, notes, assignMode, startedAt, completedAt, distanceKm } = reservation;
  const isStaff = !user.clientId;

  return (
    <DetailList>
      <DetailRow label={t('reservationDetail.bookedTime')}>{describeWindow(locale, reservation)}</DetailRow>
      {completedAt && (
        <DetailRow label={t('reservationDetail.actualTime')}>
          {joinDetails(formatTimeRange(startedAt, completedAt), describeActualDuration(locale, reservation))}
        </DetailRow>
      )}
      {distanceKm !== null && (
        <DetailRow label={t('reservationDetail.distance')}>{formatKilometers(distanceKm)}</DetailRow>
      )}
      {isStaff && clientName && <DetailRow label={t('reservation.fields.clientId')}>{clientName}</DetailRow>}
      <DetailRow label={t('reservation.fields.passengers')}>
        {describePassengers(reservation)}
        {requester.id !== user.id && <PhoneLink contact={requester} />}
      </DetailRow>
      {isStaff && (
        <DetailRow label={t('reservation.fields.assignMode')}>{t(`assignModes.${assignMode}`)}</DetailRow>
      )}
      {notes && (
        <DetailRow label={t('reservation.fields.notes')}>
          <span style={{ whiteSpace: 'pre-line' }}>{notes}</span>
        </DetailRow>
      )}
    </DetailList>
  );
}

export function ReservationDetails({ reservation }) {
  const locale = useLocale();
  const TripMap = reservation.status === 'completed' ? TripReplay : ReservationMap;

  return (
    <>
      <ReservationNotices reservation={reservation} />
      <TripMap reservation={reservation} />
      <RouteStops {...describeStops(locale, reservation)} />
      {reservation.series && <SeriesLink reservation={reservation} />}
      {reservation.vehicle && (
        <DetailSection>
          <DriverAndVehicle reservation={reservation} />
        </DetailSection>
      )}
      <DetailSection>
        <ReservationFacts reservation={reservation} />
      </DetailSection>
      <TrackingLinkSection reservation={reservation} />
      <DetailSection>
        <Timeline reservation={reservation} />
      </DetailSection>
      <LinkedReports reservationId={reservation.id} />
    </>
  );
}
