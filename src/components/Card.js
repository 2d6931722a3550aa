import { radii, spacing } from '@redlane/common/theme';
import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/ThemeProvider';
import { Touchable } from './Touchable';

/** Draws a line between its children: CardSection, ListRow, DetailRow or CardActions. */
export function Card({ children, style }) {
  const styles = useStyles();

  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A padded part of a card. With `onPress`, a screen reader reads its texts as one button. */
export function CardSection({ onPress, style, children }) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.section, style]}>{children}</View>;

  return (
    <Touchable onPress={() => onPress()} style={[styles.section, style]} pressedStyle={styles.pressed}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  divider: { height: 1, backgroundColor: colors.border },
  section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  pressed: { backgroundColor: colors.fill },
}));
