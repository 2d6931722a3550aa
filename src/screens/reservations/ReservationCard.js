import { useNavigation } from '@react-navigation/native';
import { formatReservationNumber, joinDetails } from '@redlane/common/format/names';
import { describeProblems } from '@redlane/common/format/reservations';
import { describeTripProgress } from '@redlane/common/format/tripProgress';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import CarFront from 'lucide-react-native/icons/car-front';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { StatusBadge } from '../../components/Badge';
import { Card, CardSection } from '../../components/Card';
import { CardAction, CardActions } from '../../components/CardActions';
import { PlateChip } from '../../components/PlateChip';
import { RouteStops } from '../../components/RouteStops';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { WarningStrip } from './WarningStrip';

function AssignmentFooter({ reservation: { vehicle, driver, progress, distanceKm }, onPress }) {
  const locale = useLocale();

  return (
    <CardSection onPress={onPress} style={styles.footer}>
      <PlateChip plate={vehicle.plate} />
      <Text variant="small" weight="medium" numberOfLines={1} style={styles.grow}>
        {driver.displayName}
      </Text>
      {progress && (
        <Text variant="small" weight="semibold" tone="info" isTabular style={styles.aside}>
          {describeTripProgress(locale, progress).arrival}
        </Text>
      )}
      {distanceKm !== null && (
        <Text variant="small" color="textTertiary" isTabular>
          {locale.formatKilometers(distanceKm)}
        </Text>
      )}
    </CardSection>
  );
}

function RequestActions({ reservation }) {
  const { t } = useLocale();
  const navigation = useNavigation();

  return (
    <CardActions>
      <CardAction
        icon={Pencil}
        label={t('reservationActions.edit')}
        onPress={() => navigation.navigate('ReservationForm', { reservation })}
      />
      {reservation.allowedActions.includes('assign') && (
        <CardAction
          isEmphasized
          icon={CarFront}
          label={t('reservationActions.assign')}
          onPress={() => navigation.navigate('Assignment', { reservationId: reservation.id })}
        />
      )}
    </CardActions>
  );
}

/** `onPress` gets the reservation. The card shows times only, so it belongs under a day's header. */
export const ReservationCard = memo(function ReservationCard({ reservation, onPress }) {
  const locale = useLocale();
  const { t, formatTimeRange } = locale;
  const { status, purpose, passengers, allowedActions } = reservation;
  const [problem] = describeProblems(locale, reservation);
  const openReservation = () => onPress(reservation);

  return (
    <Card>
      <CardSection onPress={openReservation}>
        <Row>
          <Text variant="heading" isTabular style={styles.grow}>
            {formatTimeRange(reservation.startAt, reservation.endAt)}
            <Text variant="small" color="textTertiary">{`  ${formatReservationNumber(reservation)}`}</Text>
          </Text>
          <StatusBadge status={status} />
        </Row>
        <RouteStops
          pickup={{
            address: reservation.pickupAddress,
            aside: reservation.clientName ?? reservation.requester.displayName,
          }}
          destination={{
            address: reservation.destAddress,
            aside: joinDetails(
              t(`purposes.${purpose}`),
              t('reservation.passengerCountShort', { count: passengers }),
            ),
          }}
        />
      </CardSection>
      {problem && <WarningStrip tone={problem.tone} text={problem.title} />}
      {reservation.vehicle && <AssignmentFooter reservation={reservation} onPress={openReservation} />}
      {status === 'requested' && allowedActions.includes('edit') && (
        <RequestActions reservation={reservation} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  aside: { maxWidth: '45%', textAlign: 'right' },
  footer: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md + 1 },
});
