import { useNavigation } from '@react-navigation/native';
import { formatReservationNumber, joinDetails } from '@redlane/common/format/names';
import { describeActualDuration, describePassengers } from '@redlane/common/format/trips';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Badge, StatusBadge } from '../../components/Badge';
import { Card, CardSection } from '../../components/Card';
import { PlateChip } from '../../components/PlateChip';
import { RouteStops } from '../../components/RouteStops';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useSync } from '../../hooks/useAccount';
import { TripButton } from './TripButton';

function describeOutcome(locale, reservation) {
  if (reservation.status !== 'completed') {
    return joinDetails(locale.t(`purposes.${reservation.purpose}`), describePassengers(reservation));
  }
  const distance = reservation.distanceKm !== null && locale.formatKilometers(reservation.distanceKm);
  return joinDetails(describeActualDuration(locale, reservation), distance);
}

/** A trip as its driver sees it. It opens the reservation. `heading` is a line above the times. */
export function TripCard({ reservation, heading, hasButton }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const { t, formatTimeRange } = locale;
  const { id, status, startAt, endAt, vehicle } = reservation;
  const isUnsent = useStore(useSync().trips.store, ({ queuedActions }) =>
    queuedActions.some((action) => action.reservation.id === id),
  );

  return (
    <Card>
      <CardSection onPress={() => navigation.navigate('ReservationDetail', { reservationId: id })}>
        {Boolean(heading) && (
          <Text variant="small" weight="semibold" color="textSecondary">
            {heading}
          </Text>
        )}
        <Row isSpread>
          <Text variant="heading" isTabular style={styles.times}>
            {formatTimeRange(startAt, endAt)}
            <Text variant="small" color="textTertiary">
              {`  ${formatReservationNumber(reservation)}`}
            </Text>
          </Text>
          <StatusBadge status={status} />
        </Row>
        <RouteStops
          pickup={{ address: reservation.pickupAddress }}
          destination={{ address: reservation.destAddress }}
        />
        <Row>
          {vehicle && <PlateChip plate={vehicle.plate} isMuted={status === 'cancelled'} />}
          <Text variant="small" color="textSecondary" numberOfLines={1} style={styles.outcome}>
            {describeOutcome(locale, reservation)}
          </Text>
          {isUnsent && <Badge tone="warning" icon={CloudUpload} label={t('myTrips.unsent')} />}
        </Row>
      </CardSection>
      {hasButton && (
        <CardSection>
          <TripButton reservation={reservation} />
        </CardSection>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ times: { flexShrink: 1 }, outcome: { flex: 1 } });
