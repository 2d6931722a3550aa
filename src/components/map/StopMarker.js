import { radii } from '@redlane/common/theme';
import { View } from 'react-native';
import { useDevice } from '../../hooks/useRuntime';
import { createStyles, useTheme } from '../../theme/ThemeProvider';
import { getLabelHeight, MarkerLabel } from './MarkerLabel';

const DOT_SIZE = 18;
const LABEL_GAP = 4;

/** The green or red dot of a stop. `label` is for screen readers, and `tag` is drawn under the dot. */
export function StopMarker({ kind, point, label, tag }) {
  const { MapMarker } = useDevice().map;
  const styles = useStyles();
  const { colors, isDark } = useTheme();

  return (
    <MapMarker
      point={point}
      label={label}
      height={tag ? DOT_SIZE + LABEL_GAP + getLabelHeight() : DOT_SIZE}
      anchorY={DOT_SIZE / 2}
      zIndex={1}
      appearanceKey={[kind, tag, isDark].join()}
    >
      <View style={styles.marker}>
        <View style={[styles.dot, { backgroundColor: colors[kind] }]} />
        {Boolean(tag) && <MarkerLabel text={tag} isEmphasized />}
      </View>
    </MapMarker>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: { alignItems: 'center', gap: LABEL_GAP },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onSolid,
  },
}));
