import { radii, spacing } from '@redlane/common/theme';
import { View } from 'react-native';
import { createStyles } from '../../theme/ThemeProvider';
import { Text } from '../Text';

/** The height that a map keeps free for the pill. */
export const MAP_PILL_INSET = 28;

export function StatusDot({ color }) {
  const styles = useStyles();
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

/** A short status in the top right corner of a map, below `topInset`. */
export function MapPill({ text, dotColor, topInset = 0 }) {
  const styles = useStyles();

  return (
    <View style={[styles.pill, { top: topInset + spacing.md }]}>
      <StatusDot color={dotColor} />
      <Text variant="caption" weight="semibold" isTabular maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  pill: {
    position: 'absolute',
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadow,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
}));
