import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/Text';
import { useDevice } from '../../hooks/useRuntime';
import { useTheme } from '../../theme/ThemeProvider';

const MARKER_SIZE = 42;
const CENTER = MARKER_SIZE / 2;
const RING_WIDTH = 5;
const RING_RADIUS = CENTER - 2 - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** A ring that each status colours in proportion to its count. */
function StatusRing({ count, statusCounts }) {
  const { colors, markerColors } = useTheme();
  const arcs = Object.entries(statusCounts)
    .filter(([, statusCount]) => statusCount > 0)
    .map(([status, statusCount]) => ({ status, length: (statusCount / count) * RING_LENGTH }));

  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
      <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={colors.card} />
      {arcs.map(({ status, length }, index) => (
        <Circle
          key={status}
          cx={CENTER}
          cy={CENTER}
          r={RING_RADIUS}
          fill="none"
          stroke={markerColors[status]}
          strokeWidth={RING_WIDTH}
          strokeDasharray={[length, RING_LENGTH - length]}
          strokeDashoffset={arcs.slice(index).reduce((sum, arc) => sum + arc.length, 0)}
        />
      ))}
    </Svg>
  );
}

// Every poll builds new cluster objects.
function arePropsEqual(previous, next) {
  return (
    previous.onPress === next.onPress && JSON.stringify(previous.cluster) === JSON.stringify(next.cluster)
  );
}

/** `onPress` gets the cluster. */
export const ClusterMarker = memo(function ClusterMarker({ cluster, onPress }) {
  const { MapMarker } = useDevice().map;
  const { t } = useLocale();
  const { isDark } = useTheme();
  const { lat, lng, count, statusCounts } = cluster;

  return (
    <MapMarker
      point={{ lat, lng }}
      label={t('liveMap.cluster', { count })}
      height={MARKER_SIZE}
      anchorY={CENTER}
      zIndex={3}
      appearanceKey={[Object.values(statusCounts), isDark].join()}
      onPress={() => onPress(cluster)}
    >
      <StatusRing count={count} statusCounts={statusCounts} />
      <View style={[StyleSheet.absoluteFill, styles.count]}>
        <Text variant="caption" weight="bold" allowFontScaling={false}>
          {count}
        </Text>
      </View>
    </MapMarker>
  );
}, arePropsEqual);

const styles = StyleSheet.create({ count: { alignItems: 'center', justifyContent: 'center' } });
