import { heights, spacing } from '@redlane/common/theme';
import { View } from 'react-native';
import { Card, CardSection } from '../../components/Card';
import { RadioMark } from '../../components/OptionCard';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles, useTheme } from '../../theme/ThemeProvider';

/** One copy of a conflict: a radio button as its header, and its fields as `children`. */
export function ConflictCopyCard({ title, subtitle, icon: Icon, isSelected, onSelect, children }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Card style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect()}
        style={[styles.header, isSelected && styles.selectedHeader]}
      >
        <RadioMark isSelected={isSelected} />
        <View style={styles.texts}>
          <Text variant="control" weight="semibold">
            {title}
          </Text>
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        <Icon size={20} color={colors.textSecondary} />
      </Touchable>
      <CardSection>{children}</CardSection>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderWidth: 2 },
  selectedCard: { borderColor: colors.primary },
  header: {
    minHeight: heights.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selectedHeader: { backgroundColor: colors.primaryTint },
  texts: { flex: 1 },
}));
