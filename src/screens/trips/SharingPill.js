import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { heights, radii, spacing } from '@redlane/common/theme';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Locate from 'lucide-react-native/icons/locate';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radio from 'lucide-react-native/icons/radio';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline } from '../../hooks/useRuntime';
import { createStyles, useTheme } from '../../theme/ThemeProvider';

function getAppearance({ isShared, hasPosition, isOffline }) {
  if (!isShared) return { textKey: 'map.position.notShared', Icon: MapPinOff, fill: 'slate' };
  if (!hasPosition) return { textKey: 'map.position.waiting', Icon: Locate, fill: 'slate' };
  if (isOffline) return { textKey: 'sharing.recording', Icon: CloudOff, fill: 'slate' };
  return { textKey: 'sharing.active', Icon: Radio, fill: 'success' };
}

/** Says whether the dispatcher sees the driver's position now. */
export function SharingPill({ isShared, hasPosition }) {
  const { t } = useLocale();
  const styles = useStyles();
  const { colors } = useTheme();
  const { textKey, Icon, fill } = getAppearance({ isShared, hasPosition, isOffline: useIsOffline() });
  useAnnouncement(t(textKey));

  return (
    <View
      accessible
      role="status"

      style={[styles.pill, { backgroundColor: colors[fill] }]}
    >
      <Icon size={18} color={colors.onSolid} />
      <Text variant="small" weight="semibold" color="onSolid" maxFontSizeMultiplier={1.4} style={styles.text}>
        {t(textKey)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ shadow }) => ({
  pill: {
    minHeight: heights.chip,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    boxShadow: shadow,
  },
  text: { flexShrink: 1 },
}));
