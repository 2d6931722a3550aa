import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { radii, spacing } from '@redlane/common/theme';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import backgroundImage from '../../../assets/sign-in-background.png';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useIsKeyboardVisible } from '../../hooks/useKeyboard';
import { createStyles } from '../../theme/ThemeProvider';

/** While the keyboard is open, only a strip behind the status bar remains, so that the form fits a small phone. */
export function SignInHero() {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();

  if (isKeyboardVisible) return <View style={[styles.strip, { height: insets.top + radii.sheet }]} />;

  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.xxl }]}>
      <Image source={backgroundImage} resizeMode="cover" style={styles.background} />
      <Row gap={spacing.md}>
        <Logo />
        <Text variant="display" color="onSolid">
          {t('appName')}
        </Text>
      </Row>
      <Text variant="heading" weight="regular" color="onSolidSecondary" style={styles.tagline}>
        {t('signIn.tagline')}
      </Text>
      <Text variant="caption" color="onSolidSecondary" allowFontScaling={false} style={styles.credit}>
        {t('signIn.mapCredit')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    flexGrow: 1,
    minHeight: 260,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: radii.sheet + spacing.sm,
    backgroundColor: colors.night,
  },
  strip: { backgroundColor: colors.night },
  background: { position: 'absolute', inset: 0, width: 'auto', height: 'auto' },
  tagline: { maxWidth: 230 },
  credit: { alignSelf: 'flex-end', fontSize: 10 },
}));
