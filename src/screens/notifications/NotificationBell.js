import { useNavigation } from '@react-navigation/native';
import { formatUnreadCount } from '@redlane/common/format/notifications';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useUnreadCount } from '@redlane/common/queries/notifications';
import { radii, spacing } from '@redlane/common/theme';
import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useRefreshWhileVisible } from '../../hooks/useRefreshWhileVisible';
import { createStyles, useTheme } from '../../theme/ThemeProvider';

/** The way to the inbox, for a header. */
export function NotificationBell() {
  const { t } = useLocale();
  const styles = useStyles();
  const { isDark } = useTheme();
  const navigation = useNavigation();
  const { data: count = 0 } = useUnreadCount(useRefreshWhileVisible());

  return (
    <View>
      <IconButton
        icon={Bell}
        color="onSolid"
        label={count > 0 ? t('notifications.unreadLabel', { count }) : t('notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text
            variant="caption"
            weight="bold"
            color={isDark ? 'onSolid' : 'primaryText'}
            maxFontSizeMultiplier={1.2}
          >
            {formatUnreadCount(count)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.header,
    backgroundColor: isDark ? colors.primary : colors.card,
    pointerEvents: 'none',
  },
}));
