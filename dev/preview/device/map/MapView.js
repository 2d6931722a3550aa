import 'maplibre-gl/dist/maplibre-gl.css';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { buildBasemapStyle } from '@redlane/common/map/basemapStyle';
import { Layer, Map, Source } from '@vis.gl/react-maplibre';
import { Asset } from 'expo-asset';
import * as maplibre from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../src/components/Text';

const SERVICES_URL = process.env.EXPO_PUBLIC_DEV_SERVICES_URL;
const DEMO_TOWN_BOUNDS = { west: -56.22, south: -34.93, east: -56.12, north: -34.86 };
// The demo file ends 3 km off the coast. This continues its sea to the south and the west.
const OPEN_SEA = {
  type: 'Polygon',
  coordinates: [
    [
      [-58, -34.9],
      [-56.249, -34.9],
      [-56.249, -34.957],
      [-54, -34.957],
      [-54, -37],
      [-58, -37],
      [-58, -34.9],
    ],
  ],
};
const ATTRIBUTION = '© OpenStreetMap contributors';

maplibre.setWorkerUrl(`${SERVICES_URL}/maplibre/maplibre-gl-worker.mjs`);
maplibre.addProtocol('pmtiles', new Protocol().tile);

function convertToArray({ west, south, east, north }) {
  return [west, south, east, north];
}

function buildStyle(theme) {
  const fontUrl = new URL(Asset.fromModule(Inter_500Medium).uri, window.location.href).href;
  return buildBasemapStyle({ theme, tilesUrl: `${SERVICES_URL}/basemap.pmtiles`, fontUrl });
}

/** Offline, every tile fails, which is expected. */
function logMapError({ error }) {
  if (navigator.onLine) console.error(`The map failed: ${error.message}`);
}

/** MapLibre on the demo basemap, with the props of src/device/map/MapView.js. */
export function MapView({
  ref,
  theme,
  initialBounds,
  padding,
  isInteractive,
  onReady,
  onTilesLoad,
  onPress,
  onGesture,
  onBoundsChange,
  children,
}) {
  const mapRef = useRef(null);
  const [isDrawn, setIsDrawn] = useState(false);
  const mapStyle = useMemo(() => buildStyle(theme), [theme]);

  useImperativeHandle(ref, () => ({
    fitBounds(bounds, { isAnimated }) {
      mapRef.current.fitBounds(convertToArray(bounds), { padding, duration: isAnimated ? 500 : 0 });
    },
  }));

  function reportBounds({ target: map }) {
    const [[west, south], [east, north]] = map.getBounds().toArray();
    onBoundsChange?.({ west, south, east, north });
  }

  return (
    <View aria-busy={!isDrawn} style={StyleSheet.absoluteFill}>
      <Map
        ref={mapRef}
        mapLib={maplibre}
        mapStyle={mapStyle}
        initialViewState={{ bounds: convertToArray(initialBounds ?? DEMO_TOWN_BOUNDS) }}
        interactive={isInteractive}
        fadeDuration={0}
        dragRotate={false}
        attributionControl={false}
        style={{ isolation: 'isolate' }}
        onLoad={onReady}
        onIdle={() => setIsDrawn(true)}
        onError={logMapError}
        onSourceData={({ tile, source }) => tile && source.type === 'vector' && onTilesLoad()}
        onClick={({ lngLat }) => onPress?.({ lat: lngLat.lat, lng: lngLat.lng })}
        onMoveStart={({ originalEvent }) => originalEvent && onGesture()}
        onMoveEnd={reportBounds}
      >
        <Source type="geojson" data={OPEN_SEA}>
          <Layer type="fill" beforeId="water" paint={{ 'fill-color': theme.mapColors.water }} />
        </Source>
        {children}
      </Map>
      <Text
        color="textSecondary"
        style={[styles.attribution, { bottom: padding.bottom + 4, backgroundColor: theme.colors.card }]}
      >
        {ATTRIBUTION}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    left: 16,
    paddingHorizontal: 4,
    borderRadius: 4,
    fontSize: 10,
    lineHeight: 14,
  },
});
