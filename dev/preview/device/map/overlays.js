import { Layer, Marker, Source } from '@vis.gl/react-maplibre';
import { View } from 'react-native';

export function MapMarker({ point, label, height, anchorY, zIndex, onPress, children }) {
  function handleClick({ originalEvent }) {
    originalEvent.stopPropagation();
    onPress?.();
  }

  return (
    <Marker
      latitude={point.lat}
      longitude={point.lng}
      offset={[0, height / 2 - anchorY]}
      style={{ zIndex }}
      onClick={handleClick}
    >
      <View role={onPress ? 'button' : 'img'} aria-label={label} style={{ height }}>
        {children}
      </View>
    </Marker>
  );
}

export function MapLine({ points, color, width, isDashed }) {
  const geometry = { type: 'LineString', coordinates: points.map(({ lat, lng }) => [lng, lat]) };

  return (
    <Source type="geojson" data={geometry}>
      <Layer
        type="line"
        layout={{ 'line-join': 'round', 'line-cap': isDashed ? 'butt' : 'round' }}
        paint={{ 'line-color': color, 'line-width': width, ...(isDashed && { 'line-dasharray': [2.5, 2] }) }}
      />
    </Source>
  );
}
