import { heights, spacing } from '@redlane/common/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { CardSection } from './Card';
import { Text } from './Text';

/** A row of a card. `leading` and `trailing` are elements; a pressable row without `trailing` shows a chevron. */
export function ListRow({ title, subtitle, leading, trailing, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <CardSection onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="textTertiary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <ChevronRight size={18} color={colors.textTertiary} />)}
    </CardSection>
  );
}

const useStyles = createStyles(() => ({
  row: {
    minHeight: heights.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
}));
