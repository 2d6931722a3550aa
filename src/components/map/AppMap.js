import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/useRuntime';
import { createStyles, useTheme } from '../../theme/ThemeProvider';
import { useMapCamera } from './useMapCamera';

export const TILE_TIMEOUT_MS = 12_000;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/** The maps have no event for a failed tile, so failure is a timeout. Tiles that come later end it. */
function useTileTimeout() {
  const [tileStatus, setTileStatus] = useState('loading');

  useEffect(() => {
    if (tileStatus !== 'loading') return undefined;
    const timer = setTimeout(() => setTileStatus('timedOut'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [tileStatus]);

  const handleTilesLoad = useCallback(() => setTileStatus('loaded'), []);
  return { hasTimedOut: tileStatus === 'timedOut', handleTilesLoad };
}

/**
 * The app's one map. Its children are markers and lines.
 *
 * @param {{ lat: number, lng: number }[]} props.points Kept in view until the user moves the map. None: it stays.
 * @param {unknown} [props.recenterKey] Each change brings `points` back into view.
 * @param {{ top?: number, bottom?: number }} [props.padding] The edges that the screen covers with its own panels.
 * @param {import('react').ReactNode} props.fallback Fills the map's area when there is no map or no tiles.
 * @param {import('react').ReactNode} [props.overlay] Floats over the map, and is hidden with it.
 * @param {(point: { lat: number, lng: number }) => void} [props.onPress]
 * @param {(bounds: { west, south, east, north }) => void} [props.onBoundsChange] After each move.
 */
export function AppMap({
  points,
  recenterKey,
  padding,
  isInteractive = false,
  fallback,
  overlay,
  onPress,
  onBoundsChange,
  style,
  children,
}) {
  const { MapView, isAvailable } = useDevice().map;
  const theme = useTheme();
  const styles = useStyles();
  const fullPadding = { ...NO_PADDING, ...padding };
  const cameraProps = useMapCamera({ points, padding: fullPadding, recenterKey });
  const { hasTimedOut, handleTilesLoad } = useTileTimeout();
  const hasFailed = !isAvailable() || hasTimedOut;

  return (
    <View style={[styles.container, style]}>
      {isAvailable() && (
        // A still map ignores touches, so that the page around it scrolls.
        <View
          collapsable={false}
          aria-hidden={hasFailed}
          style={[StyleSheet.absoluteFill, !isInteractive && styles.still]}
        >
          <MapView
            {...cameraProps}
            theme={theme}
            padding={fullPadding}
            isInteractive={isInteractive}
            onTilesLoad={handleTilesLoad}
            onPress={onPress}
            onBoundsChange={onBoundsChange}
          >
            {children}
          </MapView>
        </View>
      )}
      {hasFailed ? <View style={[StyleSheet.absoluteFill, styles.container]}>{fallback}</View> : overlay}
    </View>
  );
}

const useStyles = createStyles(({ mapColors }) => ({
  container: { overflow: 'hidden', backgroundColor: mapColors.land },
  still: { pointerEvents: 'none' },
}));
