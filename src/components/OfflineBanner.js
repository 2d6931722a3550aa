import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import { useNow } from '@redlane/common/hooks/useNow';
import { createStyles, useTheme } from '../theme/ThemeProvider';
import { Row } from './Row';
import { Text } from './Text';

/** `message` replaces the line that tells the age of the data, which `dataUpdatedAt` gives. `aside` faces the title. */
export function OfflineBanner({ dataUpdatedAt, message, aside }) {
  const { t, formatAge } = useLocale();
  const styles = useStyles();
  const { colors } = useTheme();
  const now = useNow();
  const ageMessage = dataUpdatedAt
    ? t('states.offlineDataAge', { age: formatAge(dataUpdatedAt, now) })
    : t('states.offlineMessage');

  return (
    <View accessible role="alert" style={styles.banner}>
      <CloudOff size={20} color={colors.offlineIcon} />
      <View style={styles.texts}>
        <Row isSpread gap={0} style={styles.titleRow}>
          <Text weight="semibold" color="onSolid">
            {t('states.offlineTitle')}
          </Text>
          {Boolean(aside) && (
            <Text variant="caption" color="onSolidSecondary">
              {aside}
            </Text>
          )}
        </Row>
        <Text variant="small" color="onSolidSecondary">
          {message ?? ageMessage}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.slate,
  },
  texts: { flex: 1 },
  titleRow: { flexWrap: 'wrap' },
}));
