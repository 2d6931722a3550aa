import { heights, radii, spacing } from '@redlane/common/theme';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The pill on a red header. `accessibilityLabel` completes a short `label`: "New" becomes "New reservation". */
export function HeaderButton({ label, accessibilityLabel = label, icon: Icon, onPress }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const textColor = isDark ? 'onSolid' : 'primaryText';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      hitSlop={spacing.sm}
      style={styles.button}
    >
      <Icon size={16} color={colors[textColor]} strokeWidth={2.5} />
      <Text weight="semibold" color={textColor} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  button: {
    minHeight: heights.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: isDark ? colors.primary : colors.card,
  },
}));
