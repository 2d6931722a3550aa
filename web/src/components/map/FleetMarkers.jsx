import { getStaleNote } from '@redlane/common/format/positions';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { clusterVehicles, getZoomLevel, hasRoomForTag } from '@redlane/common/map/clusters';
import { getVehiclePoint } from '@redlane/common/map/positions';
import { useMap } from '@vis.gl/react-maplibre';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { ClusterMarker } from './ClusterMarker';
import { getVisibleBounds } from './useMapCamera';
import { VehicleMarker } from './VehicleMarker';

const AGE_INTERVAL_MS = 10_000;

function readViewport(map) {
  return { bounds: getVisibleBounds(map), viewWidth: map.getContainer().clientWidth };
}

function useViewport() {
  const { current: map } = useMap();
  const [viewport, setViewport] = useState(() => readViewport(map));

  useEffect(() => {
    const updateViewport = () => startTransition(() => setViewport(readViewport(map)));
    updateViewport();
    return map.on('moveend', updateViewport).unsubscribe;
  }, [map]);

  return viewport;
}

/** The markers in and around the view. The selected vehicle is never part of a cluster, and shows `selectedTag`. */
export function FleetMarkers({ vehicles, selectedVehicle, selectedTag, onSelect, onOpenCluster }) {
  const locale = useLocale();
  const now = useNow(AGE_INTERVAL_MS);
  const viewport = useViewport();
  const zoom = getZoomLevel(viewport.bounds, viewport.viewWidth);
  const selectedId = selectedVehicle?.id;
  const getMarkersWithin = useMemo(
    () =>
      clusterVehicles(
        vehicles.filter(({ id }) => id !== selectedId),
        zoom,
      ),
    [vehicles, selectedId, zoom],
  );
  const { vehicles: singleVehicles, clusters } = getMarkersWithin(viewport.bounds);
  const isSelectionDrawn = selectedVehicle && getVehiclePoint(selectedVehicle);
  const drawnVehicles = isSelectionDrawn ? [...singleVehicles, selectedVehicle] : singleVehicles;
  const markerPoints = [...drawnVehicles.map(getVehiclePoint), ...clusters];

  function renderVehicle(vehicle, index) {
    const isSelected = vehicle.id === selectedId;
    return (
      <VehicleMarker
        key={vehicle.id}
        vehicleId={vehicle.id}
        {...markerPoints[index]}
        status={vehicle.status}
        plate={vehicle.plate}
        headingDegrees={vehicle.trip?.headingDegrees}
        staleNote={getStaleNote(locale, vehicle, now)}
        tag={isSelected ? selectedTag : vehicle.plate}
        isCrowded={
          !isSelected && !hasRoomForTag(markerPoints[index], markerPoints.toSpliced(index, 1), viewport)
        }
        isSelected={isSelected}
        onSelect={onSelect}
      />
    );
  }

  return (
    <>
      {clusters.map((cluster) => (
        <ClusterMarker key={cluster.id} cluster={cluster} onOpen={onOpenCluster} />
      ))}
      {drawnVehicles.map(renderVehicle)}
    </>
  );
}
