import { heights, spacing } from '@redlane/common/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { CardSection } from './Card';
import { Text } from './Text';

/** A card's title. With `onPress`, the whole row opens the full list, which `aside` names. */
export function CardHeader({ title, aside, onPress }) {
  const { colors } = useTheme();

  return (
    <CardSection onPress={onPress} style={styles.row}>
      <Text role={onPress ? undefined : 'heading'} variant="heading" style={styles.title}>
        {title}
      </Text>
      {Boolean(aside) && (
        <Text variant="small" weight="medium" color="textSecondary" isTabular>
          {aside}
        </Text>
      )}
      {onPress && <ChevronRight size={18} color={colors.textTertiary} />}
    </CardSection>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: heights.control, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
