import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** A marker is a button or an image, named by its label. Its `point` prop holds its position. */
function MapMarker({ point, label, onPress, children }) {
  return (
    <Pressable
      testID="map-marker"
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      point={point}
      onPress={onPress}
    >
      {children}
    </Pressable>
  );
}

function MapLine({ points, isDashed }) {
  return <View testID={isDashed ? 'map-dashed-line' : 'map-solid-line'} points={points} />;
}

/** A test may replace `map.isAvailable`, set `map.canLoadTiles` to false, and read the calls of `map.fitBounds`. */
export function createMapAdapters() {
  const map = {
    isAvailable: () => true,
    canLoadTiles: true,
    fitBounds: jest.fn(),
    MapView,
    MapMarker,
    MapLine,
  };

  function MapView({ ref, onReady, onTilesLoad, onPress, onGesture, onBoundsChange, children }) {
    useImperativeHandle(ref, () => ({
      fitBounds(bounds) {
        map.fitBounds(bounds);
        onBoundsChange?.(bounds);
      },
    }));

    useEffect(() => {
      onReady();
      if (map.canLoadTiles) onTilesLoad();
    }, [onReady, onTilesLoad]);

    return (
      <View testID="map" onMapPress={onPress} onGesture={onGesture} onTilesLoad={onTilesLoad}>
        {children}
      </View>
    );
  }

  return { map };
}
