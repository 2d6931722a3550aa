import { useNavigation } from '@react-navigation/native';
import { formatReservationNumber, joinDetails } from '@redlane/common/format/names';
import { describeActualDuration } from '@redlane/common/format/trips';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RouteStops } from '../../components/RouteStops';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useIsOffline } from '../../hooks/useRuntime';
import { StorageNotice } from './StorageNotice';
import { TripPanel } from './TripPanel';

function describeResult(locale, reservation) {
  const { status, startedAt, completedAt, distanceKm } = reservation;
  if (status !== 'completed') return reservation.cancelReason;
  return joinDetails(
    locale.formatTimeRange(startedAt, completedAt),
    describeActualDuration(locale, reservation),
    distanceKm !== null && locale.formatKilometers(distanceKm),
  );
}

/** A trip that no longer runs. After a completed one, it offers to write the report. */
export function TripSummaryPanel({ reservation, trip }) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isCompleted = reservation.status === 'completed';
  const canWriteReport = useAccount().hasPrivilege('reports.write') && isCompleted;
  const number = formatReservationNumber(reservation);
  const result = describeResult(locale, reservation);
  const isWaiting = Boolean(trip?.endRequest) && (isOffline || trip.isBlocked);

  return (
    <TripPanel
      buttons={
        <>
          {canWriteReport && (
            <Button
              icon={FilePlus}
              label={t('tripSummary.writeReport')}
              onPress={() => navigation.replace('ReportForm', { reservationId: reservation.id })}
            />
          )}
          <Button variant="secondary" label={t('actions.done')} onPress={navigation.goBack} />
        </>
      }
    >
      <View style={styles.headline}>
        <Row isSpread>
          <Text role="heading" variant="title" style={styles.title}>
            {t(isCompleted ? 'tripSummary.ended' : 'tripSummary.title', { number })}
          </Text>
          <StatusBadge status={reservation.status} />
        </Row>
        {Boolean(result) && (
          <Text color="textSecondary" isTabular>
            {result}
          </Text>
        )}
      </View>
      <RouteStops
        maxLines={2}
        pickup={{ address: reservation.pickupAddress }}
        destination={{ address: reservation.destAddress }}
      />
      <StorageNotice />
      {isWaiting && <Notice icon={CloudUpload} message={t('tripSummary.unsent')} />}
    </TripPanel>
  );
}

const styles = StyleSheet.create({ headline: { gap: 2 }, title: { flexShrink: 1 } });
