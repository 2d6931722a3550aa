import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { isWithinBounds } from '@redlane/common/map/bounds';
import { getVehiclePoint } from '@redlane/common/map/positions';
import { spacing } from '@redlane/common/theme';
import { useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useServerNow } from '../../hooks/useServerNow';
import { Sheet } from '../../components/Sheet';
import { VehiclePositionCard } from './VehiclePositionCard';

/** Lists the vehicles that are parked too close together for the map to separate. */
export function ClusterSheet({ vehicles, bounds, onSelect, onClose }) {
  const { t } = useLocale();
  const now = useServerNow();
  const selectVehicle = useCallback((vehicle) => onSelect(vehicle.id), [onSelect]);
  const members = vehicles.filter((vehicle) => {
    const point = getVehiclePoint(vehicle);
    return point && isWithinBounds(point, bounds);
  });

  return (
    <Sheet title={t('liveMap.clusterTitle', { count: members.length })} onClose={onClose}>
      <FlatList
        data={members}
        renderItem={({ item }) => <VehiclePositionCard vehicle={item} now={now} onPress={selectVehicle} />}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs } });
