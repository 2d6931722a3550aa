import { useHeaderHeight } from '@react-navigation/elements';
import { KeyboardAvoidingView } from 'react-native';
import { useKeyboardOffset } from '../../hooks/useKeyboard';
import { createStyles } from '../../theme/ThemeProvider';
import { BottomBar } from '../BottomBar';
import { Screen } from '../Screen';
import { FormScrollView } from './FormScrollView';

/** Scrolling fields and a footer that stays above the keyboard. */
export function FormLayout({ form, footer, offlineMessage, children }) {
  const styles = useStyles();
  const keyboardOffset = useKeyboardOffset(useHeaderHeight());

  // Android draws edge to edge and does not resize the window, so both platforms need the padding.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={styles.page}>
      <Screen offlineMessage={offlineMessage} style={styles.page}>
        <FormScrollView form={form}>{children}</FormScrollView>
        <BottomBar>{footer}</BottomBar>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.card } }));
