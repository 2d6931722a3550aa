import { capitalizeText, joinDetails } from '@redlane/common/format/names';
import { describeTripProgress } from '@redlane/common/format/tripProgress';
import { describeStops } from '@redlane/common/format/trips';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../components/Badge';
import { Card, CardSection } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { RouteStops } from '../../components/RouteStops';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TripProgress } from '../../components/TripProgress';

function describeHeadline(locale, { progress, passengers, startAt, endAt }, now) {
  const { t, getDate, formatRelativeDay, formatTimeRange } = locale;
  const passengerCount = t('reservation.passengerCount', { count: passengers });
  if (!progress) {
    return {
      title: formatTimeRange(startAt, endAt),
      subtitle: joinDetails(formatRelativeDay(getDate(startAt)), passengerCount),
    };
  }
  const { arrival, duration, distance } = describeTripProgress(locale, progress, now);
  return { title: arrival, subtitle: joinDetails(capitalizeText(duration), distance, passengerCount) };
}

/** When, in what state, and from where to where. */
export function SummaryCard({ reservation, now }) {
  const locale = useLocale();
  const { t } = locale;
  const { status, cancelReason } = reservation;
  const { title, subtitle } = describeHeadline(locale, reservation, now);

  return (
    <Card>
      <CardSection style={styles.section}>
        <View>
          <Row>
            <Text role="heading" variant="title" isTabular style={styles.title}>
              {title}
            </Text>
            <StatusBadge status={status} />
          </Row>
          <Text variant="small" color="textTertiary">
            {subtitle}
          </Text>
        </View>
        <TripProgress reservation={reservation} isBarOnly />
        <RouteStops maxLines={8} {...describeStops(locale, reservation)} />
      </CardSection>
      {cancelReason && (
        <CardSection>
          <DetailRow label={t('reservationDetail.cancelledBecause')} value={cancelReason} />
        </CardSection>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md }, title: { flex: 1 } });
