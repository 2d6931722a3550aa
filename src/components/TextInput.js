import { typography } from '@redlane/common/theme';
import { TextInput as NativeTextInput } from 'react-native';
import { createStyles, FONT_FAMILIES, useTheme } from '../theme/ThemeProvider';

/** The bare input. Its container draws the border and the focus. */
export function TextInput({ style, ...inputProps }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();

  return (
    <NativeTextInput
      placeholderTextColor={colors.textTertiary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: typography.control.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
