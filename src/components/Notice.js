import { joinDetails } from '@redlane/common/format/names';
import { radii, spacing } from '@redlane/common/theme';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tinted message within a screen, with an optional action such as Retry. `isAnnounced` is for the outcome of a tap. */
export function Notice({
  title,
  message,
  tone = 'warning',
  icon: Icon = TriangleAlert,
  actionLabel,
  onAction,
  isAnnounced,
  style,
}) {
  const styles = useStyles();
  const { tones } = useTheme();
  useAnnouncement(isAnnounced && joinDetails(title, message));

  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].fill }, style]}>
      <Icon size={18} color={tones[tone].text} />
      <View accessible role="alert" style={styles.texts}>
        {Boolean(title) && (
          <Text variant="small" weight="semibold" tone={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="small" tone={tone}>
            {message}
          </Text>
        )}
      </View>
      {onAction && (
        <Touchable onPress={() => onAction()} hitSlop={spacing.lg} style={styles.action}>
          <Text variant="small" weight="bold" tone={tone} style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
  texts: { flex: 1 },
  action: { maxWidth: '35%' },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
}));
