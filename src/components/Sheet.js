import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { radii, spacing } from '@redlane/common/theme';
import X from 'lucide-react-native/icons/x';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible, useKeyboardOffset } from '../hooks/useKeyboard';
import { createStyles } from '../theme/ThemeProvider';
import { BottomBar } from './BottomBar';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function SheetHeader({ title, subtitle, onClose }) {
  const { t } = useLocale();
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="textTertiary">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
    </View>
  );
}

/** A panel over the screen, open while mounted. It is as tall as its content, or fills the screen with `isTall`. */
export function Sheet({ title, subtitle, onClose, footer, isTall, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardOffset = useKeyboardOffset();
  // With large text on a small phone, the subtitle would leave no room for the focused field.
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={[styles.scrim, { paddingTop: insets.top + spacing.lg }]}
      >
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isTall && styles.tall,
            !footer && { paddingBottom: Math.max(insets.bottom, spacing.sm) },
          ]}
        >
          <SheetHeader title={title} subtitle={!isKeyboardVisible && subtitle} onClose={onClose} />
          {children}
          {footer && <BottomBar>{footer}</BottomBar>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  tall: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
}));
