import { getCorners } from '@redlane/common/map/bounds';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { convertToBounds, convertToCoordinate, convertToRegion } from './coordinates';
import { buildGoogleMapStyle } from './googleMapStyle';
import { isGoogleProvider } from './provider';

/** Fills its parent. AppMap documents the props. `ref.fitBounds` works once `onReady` has been called. */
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
  const [initialRegion] = useState(() => (initialBounds ? convertToRegion(initialBounds) : undefined));
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const isGoogle = isGoogleProvider();

  useImperativeHandle(ref, () => ({
    fitBounds(bounds, { isAnimated }) {
      mapRef.current.fitToCoordinates(getCorners(bounds).map(convertToCoordinate), { animated: isAnimated });
    },
  }));

  // Android throws when bounds are fitted to a map that has no size yet.
  useEffect(() => {
    if (isMapReady && hasSize) onReady();
  }, [isMapReady, hasSize, onReady]);

  function handleMapReady() {
    setIsMapReady(true);
    // Only Google's map reports its tiles.
    if (!isGoogle) onTilesLoad();
  }

  function handlePress({ nativeEvent: { action, coordinate } }) {
    if (action !== 'marker-press') onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  function handleRegionChange(region, { isGesture }) {
    if (isGesture) onGesture();
    onBoundsChange?.(convertToBounds(region));
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={isGoogle ? PROVIDER_GOOGLE : undefined}
      mapType={isGoogle ? 'standard' : 'mutedStandard'}
      customMapStyle={isGoogle ? buildGoogleMapStyle(theme) : undefined}
      userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
      initialRegion={initialRegion}
      mapPadding={padding}
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // Headings are drawn for a map whose north is up.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsPointsOfInterests={false}
      showsIndoors={false}
      onLayout={({ nativeEvent: { layout } }) => setHasSize(layout.width > 0 && layout.height > 0)}
      onMapReady={handleMapReady}
      onMapLoaded={onTilesLoad}
      onPress={handlePress}
      // Apple's map does not set isGesture.
      onPanDrag={isInteractive ? onGesture : undefined}
      onRegionChangeComplete={handleRegionChange}
    >
      {children}
    </NativeMapView>
  );
}
