import { capitalizeText, formatReservationNumber, joinDetails } from '@redlane/common/format/names';
import { describeTripProgress } from '@redlane/common/format/tripProgress';
import { describePassengers } from '@redlane/common/format/trips';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useServerNow } from '../../hooks/useServerNow';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PlateChip } from '../../components/PlateChip';
import { QueryErrorNotice } from '../../components/QueryError';
import { RouteStops } from '../../components/RouteStops';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TripProgress } from '../../components/TripProgress';
import { useIsOffline } from '../../hooks/useRuntime';
import { SharingNotice } from './SharingNotice';
import { StorageNotice } from './StorageNotice';
import { TripLinkButtons } from './TripLinkButtons';
import { TripPanel } from './TripPanel';
import { useTripActions } from './useTripActions';

function describeHeadline(locale, reservation, now) {
  const { t, formatTime } = locale;
  if (!reservation.progress) {
    const detail = t('activeTrip.startedAt', { time: formatTime(reservation.startedAt) });
    return { title: formatReservationNumber(reservation), detail };
  }
  const { duration, distance, arrival } = describeTripProgress(locale, reservation.progress, now);
  return { title: capitalizeText(duration), detail: capitalizeText(joinDetails(distance, arrival)) };
}

function TripHeadline({ reservation }) {
  const { title, detail } = describeHeadline(useLocale(), reservation, useServerNow());

  return (
    <View style={styles.headline}>
      <Row isSpread>
        <Text role="heading" variant="display" isTabular style={styles.title}>
          {title}
        </Text>
        <PlateChip plate={reservation.vehicle.plate} />
      </Row>
      <Text color="textSecondary" isTabular>
        {detail}
      </Text>
    </View>
  );
}

/** `trip` is the queue's record, which a trip started on another phone lacks for a moment. */
export function RunningTripPanel({ reservation, trip, query }) {
  const { t, formatTime } = useLocale();
  const isOffline = useIsOffline();
  const { endTrip, isBusy } = useTripActions(reservation);
  const { pickupReachedAt, startAt } = reservation;
  const pickupTime = pickupReachedAt
    ? t('activeTrip.pickupReachedAt', { time: formatTime(pickupReachedAt) })
    : t('activeTrip.pickupBookedAt', { time: formatTime(startAt) });

  return (
    <TripPanel
      banner={isOffline && <OfflineBanner message={t('activeTrip.offline')} />}
      buttons={
        <>
          <TripLinkButtons reservation={reservation} />
          <Button
            icon={Flag}
            label={t('activeTrip.end')}
            isBusy={isBusy}
            onPress={endTrip}
            style={styles.end}
          />
        </>
      }
    >
      <TripHeadline reservation={reservation} />
      <TripProgress reservation={reservation} isBarOnly />
      <StorageNotice />
      <SharingNotice />
      {trip?.isBlocked && <Notice tone="info" message={t('activeTrip.blocked')} />}
      {!isOffline && <QueryErrorNotice query={query} />}
      <RouteStops
        maxLines={2}
        pickup={{
          address: reservation.pickupAddress,
          note: joinDetails(pickupTime, describePassengers(reservation)),
        }}
        destination={{ address: reservation.destAddress, note: reservation.notes }}
      />
    </TripPanel>
  );
}

const styles = StyleSheet.create({ headline: { gap: 2 }, title: { flexShrink: 1 }, end: { minHeight: 56 } });
