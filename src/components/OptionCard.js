import { heights, radii, spacing } from '@redlane/common/theme';
import { View } from 'react-native';
import { createStyles } from '../theme/ThemeProvider';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function RadioMark({ isSelected, isNeutral }) {
  const styles = useStyles();
  return <View style={[styles.mark, isSelected && (isNeutral ? styles.neutralMark : styles.selectedMark)]} />;
}

/** One choice among several. Selected, it is red, or dark with `isNeutral`: in a form, a red border is an error. */
export function OptionCard({ label, description, isSelected, isNeutral, isDisabled, onPress, style }) {
  const styles = useStyles();
  const selectedStyle = isNeutral ? styles.neutralCard : styles.selectedCard;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.card, isSelected && selectedStyle, style]}
    >
      <RadioMark isSelected={isSelected} isNeutral={isNeutral} />
      <View style={styles.texts}>
        <Text weight="semibold" color={isDisabled ? 'textTertiary' : 'text'}>
          {label}
        </Text>
        {Boolean(description) && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    minHeight: heights.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  selectedCard: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  neutralCard: { borderColor: colors.text, boxShadow: `inset 0 0 0 1px ${colors.text}` },
  texts: { flex: 1 },
  mark: {
    width: 20,
    height: 20,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.textTertiary,
  },
  selectedMark: { borderWidth: 6, borderColor: colors.primary, backgroundColor: colors.onSolid },
  neutralMark: { borderWidth: 6, borderColor: colors.text },
}));
