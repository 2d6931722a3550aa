import { heights, radii, spacing } from '@redlane/common/theme';
import { View } from 'react-native';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Two to four `options`, each `{ value, label, icon? }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();

  function renderSegment({ value: optionValue, label: optionLabel, icon: Icon }) {
    const isSelected = optionValue === value;
    const color = isSelected ? 'text' : 'textSecondary';
    return (
      <Touchable
        key={optionValue}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(optionValue)}
        hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
        style={[styles.segment, isSelected && styles.selected]}
      >
        {Icon && <Icon size={18} color={colors[color]} />}
        <Text weight="semibold" color={color} style={styles.label}>
          {optionLabel}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(renderSegment)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    minHeight: heights.control,
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selected: { backgroundColor: colors.raised, borderColor: colors.border },
  label: { flexShrink: 1, textAlign: 'center' },
}));
