import { useNavigation } from '@react-navigation/native';
import { capitalizeText, getFirstName, joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { heights, radii, spacing } from '@redlane/common/theme';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '@redlane/common/hooks/useNow';
import { createStyles, useTheme } from '../../theme/ThemeProvider';
import { NotificationBell } from '../notifications/NotificationBell';

const MAX_FONT_SCALE = 1.3;

export function HomeHeader() {
  const { t, formatDay, formatGreeting, getDate } = useLocale();
  const { user, organization } = useAccount();
  const navigation = useNavigation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const textProps = { color: 'onSolid', numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.texts}>
        <Text role="heading" variant="title" adjustsFontSizeToFit minimumFontScale={0.8} {...textProps}>
          {formatGreeting(getFirstName(user.displayName), now)}
        </Text>
        <Text variant="small" weight="medium" {...textProps}>
          {joinDetails(capitalizeText(formatDay(getDate(now))), organization.name)}
        </Text>
      </View>
      <NotificationBell />
      <Touchable
        aria-label={t('home.shortcuts.Settings')}
        onPress={() => navigation.navigate('Settings')}
        style={styles.settings}
      >
        <Avatar name={user.displayName} variant="ringed" />
        <View style={styles.settingsBadge}>
          <Settings size={12} color={colors.night} strokeWidth={2.25} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.header,
  },
  texts: { flex: 1 },
  settings: {
    minWidth: heights.control,
    minHeight: heights.control,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  settingsBadge: {
    position: 'absolute',
    right: -6,
    bottom: 0,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.onSolid,
  },
}));
