import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { convertToCoordinate } from './coordinates';

export const MARKER_DRAW_DELAY_MS = 300;

/**
 * Draws `children` in a box of `height`, whose point at `anchorY` from the top lies on `point`.
 * Google's map shows a bitmap of the children, so `appearanceKey` must change whenever they look different.
 */
export function MapMarker({ point, label, height, anchorY, zIndex, appearanceKey, onPress, children }) {
  const markerRef = useRef(null);
  const [drawnAppearanceKey, setDrawnAppearanceKey] = useState(null);

  // Tracking takes a new bitmap on every frame, so it lasts only until the children are laid out.
  // Android tracks only changes of layout: redraw() covers those of colour and rotation.
  useEffect(() => {
    const timer = setTimeout(() => {
      markerRef.current.redraw();
      setDrawnAppearanceKey(appearanceKey);
    }, MARKER_DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToCoordinate(point)}
      anchor={{ x: 0.5, y: anchorY / height }}
      centerOffset={{ x: 0, y: height / 2 - anchorY }}
      zIndex={zIndex}
      tracksViewChanges={drawnAppearanceKey !== appearanceKey}
      stopPropagation
      onPress={() => onPress?.()}
      accessibilityLabel={label}
    >
      <View
        collapsable={false}
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        style={{ height }}
      >
        {children}
      </View>
    </Marker>
  );
}
