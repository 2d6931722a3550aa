import { formatVehicleName } from '@redlane/common/format/names';
import { StyleSheet } from 'react-native';
import { StatusBadge } from '../../components/Badge';
import { PlateChip } from '../../components/PlateChip';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';

/** The plate, name and status of a vehicle, above one line of `details`. */
export function VehicleSummary({ vehicle, details }) {
  return (
    <>
      <Row>
        <PlateChip plate={vehicle.plate} />
        <Text variant="control" weight="semibold" numberOfLines={2} style={styles.name}>
          {formatVehicleName(vehicle)}
        </Text>
        <StatusBadge status={vehicle.status} />
      </Row>
      <Text variant="small" color="textTertiary">
        {details}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
