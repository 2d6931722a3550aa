import { radii, spacing } from '@redlane/common/theme';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/ThemeProvider';

/** The panel under the driver's map. Its content scrolls when it is long, and `buttons` stay in reach. */
export function TripPanel({ banner, buttons, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {banner && <View style={styles.banner}>{banner}</View>}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.buttons}>{buttons}</View>
    </View>
  );
}

const TOP_CORNERS = { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet };

const useStyles = createStyles(({ colors, shadow, isDark }) => ({
  panel: {
    ...TOP_CORNERS,
    maxHeight: '68%',
    backgroundColor: colors.card,
    // The dark map's land has the card's colour, and a shadow does not show on it.
    boxShadow: isDark ? `0 -1px 0 ${colors.inputBorder}` : shadow,
  },
  banner: { ...TOP_CORNERS, overflow: 'hidden' },
  content: { gap: spacing.md, padding: spacing.lg },
  buttons: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
