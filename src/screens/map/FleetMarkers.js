import { getStaleNote } from '@redlane/common/format/positions';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { clusterVehicles, getZoomLevel, hasRoomForTag } from '@redlane/common/map/clusters';
import { getVehiclePoint } from '@redlane/common/map/positions';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useServerNow } from '../../hooks/useServerNow';
import { VehicleMarker } from '../../components/map/VehicleMarker';
import { ClusterMarker } from './ClusterMarker';

/** The markers within `bounds`. The selected vehicle is never part of a cluster. */
export function FleetMarkers({ vehicles, selectedVehicle, bounds, onVehiclePress, onClusterPress }) {
  const locale = useLocale();
  const now = useServerNow();
  const viewWidth = useWindowDimensions().width;
  const zoom = getZoomLevel(bounds, viewWidth);
  const getMarkersWithin = useMemo(
    () =>
      clusterVehicles(
        vehicles.filter((vehicle) => vehicle !== selectedVehicle),
        zoom,
      ),
    [vehicles, selectedVehicle, zoom],
  );
  const { vehicles: singleVehicles, clusters } = getMarkersWithin(bounds);
  const isSelectionPlaced = Boolean(selectedVehicle && getVehiclePoint(selectedVehicle));
  const drawnVehicles = isSelectionPlaced ? [...singleVehicles, selectedVehicle] : singleVehicles;

  function hasTag(vehicle) {
    if (vehicle === selectedVehicle) return true;
    const otherPoints = drawnVehicles.filter((other) => other !== vehicle).map(getVehiclePoint);
    return hasRoomForTag(getVehiclePoint(vehicle), [...otherPoints, ...clusters], { bounds, viewWidth });
  }

  return (
    <>
      {clusters.map((cluster) => (
        <ClusterMarker key={cluster.id} cluster={cluster} onPress={onClusterPress} />
      ))}
      {drawnVehicles.map((vehicle) => (
        <VehicleMarker
          key={vehicle.id}
          vehicleId={vehicle.id}
          lat={vehicle.lastLat}
          lng={vehicle.lastLng}
          status={vehicle.status}
          plate={vehicle.plate}
          headingDegrees={vehicle.trip?.headingDegrees}
          staleNote={getStaleNote(locale, vehicle, now)}
          isSelected={vehicle === selectedVehicle}
          hasTag={hasTag(vehicle)}
          onPress={onVehiclePress}
        />
      ))}
    </>
  );
}
