import { typography } from '@redlane/common/theme';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '../components/IconButton';
import { FONT_FAMILIES } from '../theme/ThemeProvider';

/** Lists and details have the red header, which is the default. A screen passes one of the others as `options`. */
export function createScreenOptions(t, { colors }) {
  const defaultOptions = {
    headerStyle: { backgroundColor: colors.header },
    headerTintColor: colors.onSolid,
    headerTitleStyle: { fontFamily: FONT_FAMILIES.bold, fontSize: typography.title.fontSize },
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    // A long press on the back button would skip the confirmation of a form in between.
    headerBackButtonMenuEnabled: false,
    headerRightBackgroundVisible: false,
    contentStyle: { backgroundColor: colors.page },
  };

  /** A white header with a close button. Not a native modal, which would cover the toasts on iOS. */
  function getFormOptions(title) {
    return ({ navigation }) => ({
      title,
      animation: 'slide_from_bottom',
      headerStyle: { backgroundColor: colors.card },
      headerTintColor: colors.text,
      headerShadowVisible: true,
      contentStyle: { backgroundColor: colors.card },
      headerBackVisible: false,
      headerLeftBackgroundVisible: false,
      headerLeft: ({ canGoBack }) =>
        canGoBack && <IconButton icon={X} label={t('actions.close')} onPress={() => navigation.pop()} />,
    });
  }

  /** No header: the screen floats its own controls over a map. */
  function getMapOptions(title) {
    // From iOS 26 the back gesture starts anywhere on the screen, where it would compete with panning the map.
    return { title, headerShown: false, headerTintColor: colors.text, fullScreenGestureEnabled: false };
  }

  return { defaultOptions, getFormOptions, getMapOptions };
}
