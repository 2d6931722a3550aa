import { heights, radii, spacing } from '@redlane/common/theme';
import { ActivityIndicator } from 'react-native';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', pressedFill: 'primaryPressed', border: 'transparent', text: 'onSolid' },
  success: { fill: 'success', pressedFill: 'successPressed', border: 'transparent', text: 'onSolid' },
  secondary: { fill: 'card', pressedFill: 'fillPressed', border: 'inputBorder', text: 'text' },
  danger: { fill: 'card', pressedFill: 'primaryTint', border: 'inputBorder', text: 'primaryText' },
  link: { fill: 'transparent', pressedFill: 'primaryTint', border: 'transparent', text: 'primaryText' },
};
const DISABLED_VARIANT = { fill: 'fillPressed', border: 'transparent', text: 'textSecondary' };

/** A screen has at most one `primary` button. A busy button ignores presses. */
export function Button({ label, onPress, variant = 'primary', icon: Icon, isBusy, isDisabled, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, pressedFill, border, text } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
      pressedStyle={{ backgroundColor: colors[pressedFill] }}
    >
      {isBusy && <ActivityIndicator color={colors[text]} />}
      {Icon && !isBusy && <Icon size={18} color={colors[text]} />}
      <Text variant="control" weight="semibold" color={text} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  button: {
    minHeight: heights.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
}));
