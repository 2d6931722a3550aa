import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { convertToCoordinate } from './coordinates';

const DASH_PATTERN = [8, 6];

function getDashPattern() {
  // Android takes the pattern in pixels, unlike the width.
  return Platform.OS === 'android' ? DASH_PATTERN.map((length) => length * PixelRatio.get()) : DASH_PATTERN;
}

export function MapLine({ points, color, width, isDashed }) {
  return (
    <Polyline
      coordinates={points.map(convertToCoordinate)}
      strokeColor={color}
      strokeWidth={width}
      lineJoin="round"
      // With round caps, Android draws dots in place of dashes.
      lineCap={isDashed ? 'butt' : 'round'}
      lineDashPattern={isDashed ? getDashPattern() : undefined}
    />
  );
}
