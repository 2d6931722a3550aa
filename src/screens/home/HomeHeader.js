import { useNavigation } from '@react-navigation/native';
import { getFirstName, joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { heights, spacing } from '@redlane/common/theme';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '@redlane/common/hooks/useNow';
import { createStyles, useTheme } from '../../theme/ThemeProvider';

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
          {joinDetails(formatDay(getDate(now)), organization.name)}
        </Text>
      </View>
      <Touchable
        aria-label={t('home.shortcuts.Settings')}
        onPress={() => navigation.navigate('Settings')}
        style={styles.settings}
      >
        <Settings size={22} color={colors.onSolid} />
        <Avatar name={user.displayName} variant="ringed" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.header,
  },
  texts: { flex: 1 },
  settings: { minHeight: heights.control, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
}));
