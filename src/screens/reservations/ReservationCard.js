import { useNavigation } from '@react-navigation/native';
import { formatReservationNumber } from '@redlane/common/format/names';
import { describeProblemsForUser } from '@redlane/common/format/reservations';
import { describeTripProgress } from '@redlane/common/format/tripProgress';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import CarFront from 'lucide-react-native/icons/car-front';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../components/Badge';
import { Card, CardSection } from '../../components/Card';
import { CardAction, CardActions } from '../../components/CardActions';
import { PlateChip } from '../../components/PlateChip';
import { RouteStops } from '../../components/RouteStops';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useReservationWithQueuedActions } from '../../hooks/useReservationWithQueuedActions';
import { useTheme } from '../../theme/ThemeProvider';
import { WarningStrip } from './WarningStrip';

function SeriesMark() {
  const { t } = useLocale();
  const { colors } = useTheme();

  return (
    <View role="img" aria-label={t('series.recurring')}>
      <Repeat size={14} color={colors.textTertiary} />
    </View>
  );
}

function CardRoute({ reservation }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { pickupAddress, destAddress, clientName, requester, purpose, passengers } = reservation;

  return (
    <Row>
      <View style={styles.grow}>
        <RouteStops pickup={{ address: pickupAddress }} destination={{ address: destAddress }} />
      </View>
      <View style={styles.facts}>
        <Text variant="small" color="textTertiary" numberOfLines={1}>
          {clientName ?? requester.displayName}
        </Text>
        <Row gap={spacing.xs}>
          <Text variant="small" color="textTertiary" numberOfLines={1} style={styles.shrink}>
            {`${t(`purposes.${purpose}`)} ·`}
          </Text>
          <Users size={14} color={colors.textTertiary} />
          <Text
            aria-label={t('reservation.passengerCount', { count: passengers })}
            variant="small"
            color="textTertiary"
            isTabular
          >
            {passengers}
          </Text>
        </Row>
      </View>
    </Row>
  );
}

function AssignmentFooter({ reservation: { vehicle, driver, progress, distanceKm }, onPress }) {
  const locale = useLocale();

  return (
    <CardSection onPress={onPress} style={styles.footer}>
      <PlateChip plate={vehicle.plate} />
      <Text variant="small" weight="medium" numberOfLines={1} style={styles.grow}>
        {driver.displayName}
      </Text>
      {progress && (
        <Text variant="small" weight="semibold" tone="info" style={styles.aside}>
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
export const ReservationCard = memo(function ReservationCard({ reservation: cachedReservation, onPress }) {
  const reservation = useReservationWithQueuedActions(cachedReservation);
  const locale = useLocale();
  const { formatTimeRange } = locale;
  const { status, allowedActions } = reservation;
  const { user } = useAccount();
  const [problem] = describeProblemsForUser(locale, reservation, user);
  const openReservation = () => onPress(reservation);

  return (
    <Card>
      <CardSection onPress={openReservation}>
        <Row>
          <Text variant="heading" isTabular style={styles.grow}>
            {formatTimeRange(reservation.startAt, reservation.endAt)}
            <Text variant="small" color="textTertiary">{`  ${formatReservationNumber(reservation)}`}</Text>
          </Text>
          {reservation.seriesId && <SeriesMark />}
          <StatusBadge status={status} />
        </Row>
        <CardRoute reservation={reservation} />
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
  shrink: { flexShrink: 1 },
  facts: { maxWidth: '40%', alignItems: 'flex-end', gap: spacing.sm },
  aside: { maxWidth: '45%', textAlign: 'right' },
  footer: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md + 1 },
});
