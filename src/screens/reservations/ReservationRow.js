import { capitalizeText, formatReservationNumber } from '@redlane/common/format/names';
import { describeWindow } from '@redlane/common/format/reservations';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { StyleSheet } from 'react-native';
import { StatusBadge } from '../../components/Badge';
import { CardSection } from '../../components/Card';
import { RouteStops } from '../../components/RouteStops';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useReservationWithQueuedActions } from '../../hooks/useReservationWithQueuedActions';

/** A reservation as one row of a Card, with its day. `onPress` gets the reservation. */
export function ReservationRow({ reservation: cachedReservation, onPress }) {
  const reservation = useReservationWithQueuedActions(cachedReservation);
  const locale = useLocale();

  return (
    <CardSection onPress={() => onPress(reservation)} style={styles.section}>
      <Row>
        <Text weight="semibold" isTabular style={styles.window}>
          {capitalizeText(describeWindow(locale, reservation))}
        </Text>
        <StatusBadge status={reservation.status} />
      </Row>
      <RouteStops
        pickup={{ address: reservation.pickupAddress, aside: formatReservationNumber(reservation) }}
        destination={{ address: reservation.destAddress }}
      />
    </CardSection>
  );
}

const styles = StyleSheet.create({ section: { gap: 6 }, window: { flex: 1 } });
