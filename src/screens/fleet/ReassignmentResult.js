import { useNavigation } from '@react-navigation/native';
import { formatReservationNumber, formatVehicleName, joinDetails } from '@redlane/common/format/names';
import { describeReassignment } from '@redlane/common/format/reassignment';
import { describeUnassignedCause, describeWindow } from '@redlane/common/format/reservations';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { SectionList, StyleSheet } from 'react-native';
import { Card, CardSection } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PlateChip } from '../../components/PlateChip';
import { RouteStops } from '../../components/RouteStops';
import { Row } from '../../components/Row';
import { useContentStyle } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { WarningStrip } from '../reservations/WarningStrip';

/** `cause` tells why the trip found nothing; without it, the card shows what the trip got. */
function ResultCard({ reservation, cause }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const { id, vehicle, driver } = reservation;

  return (
    <Card>
      <CardSection onPress={() => navigation.navigate('ReservationDetail', { reservationId: id })}>
        <Row isSpread>
          <Text variant="heading" isTabular style={styles.grow}>
            {describeWindow(locale, reservation)}
          </Text>
          <Text variant="small" color="textTertiary">
            {formatReservationNumber(reservation)}
          </Text>
        </Row>
        <RouteStops
          pickup={{ address: reservation.pickupAddress }}
          destination={{ address: reservation.destAddress }}
        />
        {!cause && (
          <Row>
            <PlateChip plate={vehicle.plate} />
            <Text variant="small" weight="medium" numberOfLines={1} style={styles.grow}>
              {joinDetails(driver.displayName, formatVehicleName(vehicle))}
            </Text>
          </Row>
        )}
      </CardSection>
      {cause && <WarningStrip tone="danger" text={describeUnassignedCause(locale, cause).detail} />}
    </Card>
  );
}

/** Which trip found nothing and why, then which got what. */
export function ReassignmentResult({ reassignment }) {
  const locale = useLocale();
  const { t } = locale;
  const { tone, title, detail } = describeReassignment(locale, reassignment);
  const sections = [
    { title: t('affectedTrips.unresolved'), data: reassignment.unresolved },
    {
      title: t('affectedTrips.reassigned'),
      data: reassignment.reassigned.map((reservation) => ({ reservation })),
    },
  ];

  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={({ reservation }) => reservation.id}
      ListHeaderComponent={
        <Notice
          isAnnounced
          tone={tone}
          icon={tone === 'success' ? CircleCheck : TriangleAlert}
          title={title}
          message={detail}
        />
      }
      renderSectionHeader={({ section }) => (
        <SectionHeader title={section.title} detail={String(section.data.length)} />
      )}
      renderItem={({ item }) => <ResultCard {...item} />}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={useContentStyle()}
    />
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
