import { heights, spacing } from '@redlane/common/theme';
import { ActivityIndicator, View } from 'react-native';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card's footer of equal CardAction buttons. */
export function CardActions({ children }) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

export function CardAction({ label, icon: Icon, onPress, isEmphasized, isBusy, isDisabled }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const enabledColor = isEmphasized ? 'primaryText' : 'text';
  const color = isDisabled ? 'textTertiary' : enabledColor;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={styles.action}
      pressedStyle={styles.pressed}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : <Icon size={18} color={colors[color]} />}
      <Text weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The gap shows the row's colour as a line between the actions.
  row: { flexDirection: 'row', gap: 1, backgroundColor: colors.border },
  action: {
    flex: 1,
    minHeight: heights.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.fill },
  label: { flexShrink: 1 },
}));
