import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { heights, radii, spacing } from '@redlane/common/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyles, useTheme } from '../../theme/ThemeProvider';
import { LARGE_FONT_SCALE, Text } from '../Text';

function FieldError({ message }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View accessible role="alert" style={styles.error}>
      <CircleAlert size={16} color={colors.primaryText} style={styles.errorIcon} />
      <Text variant="small" weight="medium" color="primaryText" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

/** The label above a control, and its error or hint below. */
export function Field({ ref, label, isOptional, hint, errorMessage, children }) {
  const { t } = useLocale();
  const styles = useStyles();
  useAnnouncement(errorMessage && joinDetails(label, errorMessage));

  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {Boolean(label) && (
        <Text variant="small" weight="semibold" color="textSecondary">
          {label}
          {isOptional && (
            <Text variant="small" color="textTertiary">
              {` ${t('form.optional')}`}
            </Text>
          )}
        </Text>
      )}
      {children}
      {errorMessage && <FieldError message={errorMessage} />}
      {Boolean(hint) && !errorMessage && (
        <Text variant="small" color="textTertiary">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Fields side by side, in equal columns. With large text, a column would clip its value, so they stack. */
export function FieldRow({ children }) {
  const styles = useStyles();
  const isStacked = useWindowDimensions().fontScale > LARGE_FONT_SCALE;

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={!isStacked && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** The border of a text input, or of a button that opens a picker. */
export function useInputFrameStyle({ isInvalid, isFocused, isDisabled }) {
  const styles = useStyles();
  return [
    styles.frame,
    isFocused && styles.focusedFrame,
    isInvalid && styles.invalidFrame,
    isDisabled && styles.disabledFrame,
  ];
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.sm },
  stack: { gap: spacing.lg },
  column: { flex: 1 },
  error: { flexDirection: 'row', gap: 6 },
  errorIcon: { marginTop: 1 },
  errorText: { flex: 1 },
  frame: {
    minHeight: heights.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focusedFrame: { borderColor: colors.text },
  invalidFrame: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  disabledFrame: { backgroundColor: colors.fill },
}));
