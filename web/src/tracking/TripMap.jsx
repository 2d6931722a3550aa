import { MantineProvider } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { getTripGeometry } from '@redlane/common/map/tripGeometry';
import { memo, useMemo } from 'react';
import { MapCanvas } from '../components/map/MapCanvas';
import { TripLayer } from '../components/map/TripLayer';
import { useBasemap } from '../components/map/useBasemap';
import { VehicleMarker } from '../components/map/VehicleMarker';

const MAP_PADDING = { top: 16, right: 76, bottom: 40, left: 32 };

function TripCanvas({ trip, isStale, coverage }) {
  const { formatTime } = useLocale();
  const geometry = useMemo(() => getTripGeometry(trip), [trip]);
  const { pickup, destination, position, nextLeg } = geometry;
  const stops = [pickup, destination];

  return (
    <MapCanvas
      coverage={coverage}
      points={nextLeg ?? stops}
      padding={MAP_PADDING}
      recenterKey={JSON.stringify([stops, trip.progress?.nextStop])}
      hasScrollZoom
    >
      <TripLayer reservation={trip} geometry={geometry} />
      {position && (
        <VehicleMarker
          lat={position.lat}
          lng={position.lng}
          status="in_use"
          tag={trip.vehicle.plate}
          headingDegrees={position.headingDegrees}
          staleNote={isStale ? formatTime(position.recordedAt) : null}
          isSelected
        />
      )}
    </MapCanvas>
  );
}

/** The console's map parts, inside the provider that they read. It frames the vehicle and its next stop. */
export const TripMap = memo(function TripMap({ trip, isStale, isDark }) {
  const basemapQuery = useBasemap();
  if (!basemapQuery.isFetched) return null;

  return (
    <MantineProvider
      forceColorScheme={isDark ? 'dark' : 'light'}
      withCssVariables={false}
      withGlobalClasses={false}
    >
      <TripCanvas trip={trip} isStale={isStale} coverage={basemapQuery.data?.bounds} />
    </MantineProvider>
  );
});
