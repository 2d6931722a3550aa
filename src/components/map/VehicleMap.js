import { getStaleNote, getVehiclePosition } from '@redlane/common/format/positions';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { getVehiclePoint } from '@redlane/common/map/positions';
import { StyleSheet } from 'react-native';
import { AppMap } from './AppMap';
import { PositionFallback, PositionPill } from './PositionStatus';
import { useServerNow } from '../../hooks/useServerNow';
import { VehicleMarker } from './VehicleMarker';

/** A vehicle's last position and its age, 160 high unless `style` says otherwise. Nothing without coordinates. */
export function VehicleMap({ vehicle, style }) {
  const locale = useLocale();
  const now = useServerNow();
  const point = getVehiclePoint(vehicle);
  const position = getVehiclePosition(vehicle);
  if (!point) return null;

  return (
    <AppMap
      points={[point]}
      style={style ?? styles.map}
      overlay={<PositionPill position={position} />}
      fallback={<PositionFallback position={position} />}
    >
      <VehicleMarker
        {...point}
        status={vehicle.status}
        plate={vehicle.plate}
        staleNote={getStaleNote(locale, vehicle, now)}
        isSelected
        hasTag={false}
      />
    </AppMap>
  );
}

const styles = StyleSheet.create({ map: { height: 160 } });
