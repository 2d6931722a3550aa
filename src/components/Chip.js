import { heights, radii, spacing } from '@redlane/common/theme';
import { ScrollView } from 'react-native';
import { createStyles } from '../theme/ThemeProvider';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOUCH_MARGIN = (heights.control - heights.chip) / 2;

/** `leading` and `trailing` are small elements, such as a dot or an icon. */
export function Chip({
  label,
  count,
  isSelected = false,
  onPress,
  leading,
  trailing,
  accessibilityHint,
  style,
}) {
  const styles = useStyles();
  const color = isSelected ? 'onSolid' : 'textSecondary';

  return (
    <Touchable
      aria-selected={isSelected}
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      hitSlop={{ top: TOUCH_MARGIN, bottom: TOUCH_MARGIN }}
      style={[styles.chip, style, isSelected && styles.selected]}
    >
      {leading}
      <Text variant="small" weight="semibold" color={color} numberOfLines={1}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="small" color={color} isTabular>
          {count}
        </Text>
      )}
      {trailing}
    </Touchable>
  );
}

export function ChipRow({ children }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  chip: {
    minHeight: heights.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: isDark ? colors.slateRaised : colors.slate },
  scroller: { flexGrow: 0 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: TOUCH_MARGIN },
}));
