import { heights, radii } from '@redlane/common/theme';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { Touchable } from './Touchable';

/** @param {'plain' | 'filled' | 'outlined' | 'floating'} [props.variant] `floating` sits on a map. */
export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  isDisabled,
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon size={variant === 'plain' ? 22 : 20} color={colors[color]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadow, isDark }) => ({
  button: { width: heights.control, height: heights.control, alignItems: 'center', justifyContent: 'center' },
  filled: { borderRadius: radii.pill, backgroundColor: colors.fill },
  outlined: { borderRadius: radii.input, borderWidth: 1, borderColor: colors.inputBorder },
  // The dark map's land has the card's colour.
  floating: {
    borderRadius: radii.pill,
    backgroundColor: isDark ? colors.slate : colors.card,
    boxShadow: shadow,
  },
  disabled: { opacity: 0.35 },
}));
