import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { radii } from '@redlane/common/theme';
import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useDevice } from '../../hooks/useRuntime';
import { createStyles, useTheme } from '../../theme/ThemeProvider';

const MARKER_SIZE = 48;

/** Takes a cluster's fields one by one, so that it renders only when one changes. `onPress` gets its bounds. */
export const ClusterMarker = memo(function ClusterMarker({ lat, lng, count, onPress, ...bounds }) {
  const { MapMarker } = useDevice().map;
  const { t } = useLocale();
  const styles = useStyles();
  const { isDark } = useTheme();

  return (
    <MapMarker
      point={{ lat, lng }}
      label={t('liveMap.cluster', { count })}
      height={MARKER_SIZE}
      anchorY={MARKER_SIZE / 2}
      zIndex={3}
      appearanceKey={[count, isDark].join()}
      onPress={() => onPress(bounds)}
    >
      <View style={styles.halo}>
        <View style={styles.disc}>
          <Text variant="small" weight="bold" color="onSolid" allowFontScaling={false} isTabular>
            {count}
          </Text>
        </View>
      </View>
    </MapMarker>
  );
});

const useStyles = createStyles(({ colors, isDark }) => ({
  halo: { padding: 6, borderRadius: radii.pill, backgroundColor: `${colors.text}22` },
  disc: {
    minWidth: MARKER_SIZE - 12,
    height: MARKER_SIZE - 12,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onSolid,
    backgroundColor: isDark ? colors.slateRaised : colors.slate,
  },
}));
