import { useNavigation } from '@react-navigation/native';
import { listFleetShares } from '@redlane/common/format/vehicles';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { radii, spacing } from '@redlane/common/theme';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { Card, CardSection } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useCanOpenScreen } from '../../hooks/useCanOpenScreen';
import { useTheme } from '../../theme/ThemeProvider';

const OUTER_RADIUS = 52;
const INNER_RADIUS = 39;

function FleetDonut({ shares, total }) {
  const { t, formatNumber } = useLocale();
  const { colors, markerColors } = useTheme();
  const slices = shares
    .filter(({ count }) => count > 0)
    .map(({ status, count }) => ({ value: count, color: markerColors[status] }));

  // The chart takes touches for itself, which would keep them from the card.
  return (
    <View style={styles.donut}>
      <PieChart
        donut
        data={slices}
        radius={OUTER_RADIUS}
        innerRadius={INNER_RADIUS}
        innerCircleColor={colors.card}
        strokeColor={colors.card}
        strokeWidth={slices.length > 1 ? 2 : 0}
      />
      <View style={styles.center}>
        <Text variant="title" isTabular allowFontScaling={false}>
          {formatNumber(total)}
        </Text>
        <Text variant="caption" color="textTertiary" allowFontScaling={false}>
          {t('home.fleet.vehicleUnit', { count: total })}
        </Text>
      </View>
    </View>
  );
}

function LegendRow({ status, count, percentage }) {
  const { t, formatNumber } = useLocale();
  const { markerColors } = useTheme();

  return (
    <Row>
      <View style={[styles.dot, { backgroundColor: markerColors[status] }]} />
      <Text variant="small" style={styles.label}>
        {t(`status.${status}`)}
      </Text>
      <Text variant="small" weight="semibold" isTabular>
        {formatNumber(count)}
      </Text>
      <Text variant="small" color="textTertiary" isTabular style={styles.percentage}>
        {t('home.fleet.percentage', { value: percentage })}
      </Text>
    </Row>
  );
}

export function FleetChartCard({ fleetCounts }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const canOpenScreen = useCanOpenScreen();
  const shares = listFleetShares(fleetCounts);
  if (!canOpenScreen('VehicleList')) return null;

  return (
    <Card>
      <CardSection onPress={() => navigation.navigate('VehicleList')} style={styles.section}>
        <FleetDonut shares={shares} total={fleetCounts.total} />
        <View style={styles.legend}>
          <Text variant="heading">{t('home.fleet.title')}</Text>
          {shares.map((share) => (
            <LegendRow key={share.status} {...share} />
          ))}
        </View>
      </CardSection>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  donut: { pointerEvents: 'none' },
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  legend: { flex: 1, gap: 3 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  label: { flex: 1 },
  percentage: { minWidth: 38, textAlign: 'right' },
});
