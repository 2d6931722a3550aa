import { getStaleNote, getVehiclePosition } from '@redlane/common/format/positions';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { getVehiclePoint } from '@redlane/common/map/positions';
import { MapCard, MapFrame } from './MapFrame';
import { PositionPill } from './PositionPill';
import { VehicleMarker } from './VehicleMarker';

/** A vehicle's last position and its age. Nothing without coordinates. */
export function VehicleMap({ vehicle, height = 180 }) {
  const locale = useLocale();
  const now = useNow();
  const point = getVehiclePoint(vehicle);
  if (!point) return null;

  return (
    <MapCard>
      <MapFrame
        height={height}
        points={[point]}
        overlay={<PositionPill position={getVehiclePosition(vehicle)} />}
      >
        <VehicleMarker
          {...point}
          status={vehicle.status}
          plate={vehicle.plate}
          staleNote={getStaleNote(locale, vehicle, now)}
          isSelected
        />
      </MapFrame>
    </MapCard>
  );
}
