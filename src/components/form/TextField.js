import { spacing, typography } from '@redlane/common/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';
import { TextInput } from '../TextInput';
import { Field, useInputFrameStyle } from './Field';
import { useSetFocusedField } from './FormScrollView';
import { useFormField } from './useFormField';

/** `unit` is a text after the value and `trailing` an element. Other props go to the TextInput. */
export function TextField({ name, label, isOptional, hint, icon: Icon, unit, trailing, ...inputProps }) {
  const { colors } = useTheme();
  const { value, setValue, errorMessage, containerRef, inputRef } = useFormField(name);
  const setFocusedField = useSetFocusedField();
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useInputFrameStyle({
    isInvalid: Boolean(errorMessage),
    isFocused,
    isDisabled: inputProps.readOnly,
  });

  function changeFocus(hasFocus) {
    setIsFocused(hasFocus);
    setFocusedField(hasFocus ? containerRef.current : null);
  }

  return (
    <Field ref={containerRef} label={label} isOptional={isOptional} hint={hint} errorMessage={errorMessage}>
      <View style={frameStyle}>
        {Icon && <Icon size={18} color={colors.textTertiary} />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={errorMessage}
          value={value}
          onChangeText={setValue}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          onContentSizeChange={() => isFocused && setFocusedField(containerRef.current)}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
        {unit && <Text color="textTertiary">{unit}</Text>}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 72,
    maxHeight: 240,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.control.lineHeight,
    textAlignVertical: 'top',
  },
});
