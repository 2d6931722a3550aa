import { formatVehicleName, joinDetails, preventLineBreaks } from '@redlane/common/format/names';
import { describeVehicleWarnings } from '@redlane/common/format/vehicles';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../components/Badge';
import { Card, CardSection } from '../../components/Card';
import { PlateChip } from '../../components/PlateChip';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { WarningStrip } from '../reservations/WarningStrip';

export const VehicleCard = memo(function VehicleCard({ vehicle, now, onPress }) {
  const locale = useLocale();
  const { t, formatAge, formatKilometers } = locale;
  const warnings = describeVehicleWarnings(locale, vehicle);

  return (
    <Card>
      <CardSection onPress={() => onPress(vehicle)}>
        <Row>
          <Text variant="heading" numberOfLines={2} style={styles.grow}>
            {formatVehicleName(vehicle)}
          </Text>
          <StatusBadge status={vehicle.status} />
        </Row>
        <Row>
          <PlateChip plate={vehicle.plate} />
          <View style={styles.grow}>
            <Text variant="small" color="textSecondary">
              {joinDetails(
                t('fleet.seatCount', { count: vehicle.seats }),
                t(`fuel.${vehicle.fuel}`),
                preventLineBreaks(formatKilometers(vehicle.mileageKm)),
              )}
            </Text>
            <Text variant="small" color="textTertiary">
              {vehicle.lastSeenAt
                ? t('fleet.lastSeen', { age: formatAge(vehicle.lastSeenAt, now) })
                : t('fleet.neverSeen')}
            </Text>
          </View>
        </Row>
      </CardSection>
      {warnings.length > 0 && (
        <WarningStrip tone={warnings[0].tone} text={joinDetails(...warnings.map(({ title }) => title))} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ grow: { flex: 1 } });
