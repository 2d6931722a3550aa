import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Layer, Marker, Source } from '@vis.gl/react-maplibre';
import { useMemo } from 'react';
import classes from './markers.module.css';
import { useMapTheme } from './useMapTheme';

// Above the other vehicles, and under the trip's own.
const STOP_LAYER = { zIndex: 3 };

/** `color` names a token. A line without points stays mounted, so that the lines keep their order. */
export function MapLine({ points, color, width, isDashed }) {
  const { colors } = useMapTheme();
  const geometry = useMemo(() => {
    const lines = points?.length > 1 ? [points.map(({ lat, lng }) => [lng, lat])] : [];
    return { type: 'MultiLineString', coordinates: lines };
  }, [points]);

  return (
    <Source type="geojson" data={geometry}>
      <Layer
        type="line"
        layout={{ 'line-join': 'round', 'line-cap': isDashed ? 'butt' : 'round' }}
        paint={{
          'line-color': colors[color],
          'line-width': width,
          ...(isDashed && { 'line-dasharray': [2.5, 2] }),
        }}
      />
    </Source>
  );
}

/** @param {'pickup' | 'destination'} props.kind */
export function StopMarker({ kind, point, label, ...markerProps }) {
  return (
    <Marker latitude={point.lat} longitude={point.lng} style={STOP_LAYER} {...markerProps}>
      <div
        role="img"
        aria-label={label}
        title={label}
        className={classes.stop}
        style={{ '--marker-color': `var(--color-${kind})` }}
      />
    </Marker>
  );
}

/** A trip's stops and lines, without its vehicle. `geometry` comes from getTripGeometry. */
export function TripLayer({ reservation, geometry, trackColor = 'track' }) {
  const { t } = useLocale();
  const { pickup, destination, track, nextLeg, plannedLeg } = geometry;

  return (
    <>
      <MapLine points={plannedLeg} color="textTertiary" width={2} isDashed />
      <MapLine points={nextLeg} color="track" width={3} isDashed />
      <MapLine points={track} color={trackColor} width={4} />
      <StopMarker
        kind="pickup"
        point={pickup}
        label={t('map.pickupAt', { address: reservation.pickupAddress })}
      />
      <StopMarker
        kind="destination"
        point={destination}
        label={t('map.destinationAt', { address: reservation.destAddress })}
      />
    </>
  );
}
