import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { heights, radii, spacing, STATUS_TONES } from '@redlane/common/theme';
import { View } from 'react-native';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon: Icon }) {
  const styles = useStyles();
  const { tones } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
      {Icon && <Icon size={12} color={tones[tone].text} strokeWidth={2.5} />}
      <Text variant="caption" weight="semibold" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** For any key of STATUS_TONES. */
export function StatusBadge({ status, icon }) {
  const { t } = useLocale();
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} icon={icon} />;
}

const useStyles = createStyles(() => ({
  badge: {
    minHeight: heights.badge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
}));
