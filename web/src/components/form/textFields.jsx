import { PasswordInput, Text, TextInput } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useController } from 'react-hook-form';

// Sign-in imports these from here: through fields.jsx, it would load every other kind of input too.

export function useInputProps(name, { label, isOptional, ...otherProps }) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ name });
  const optionalLabel = (
    <>
      {label}{' '}
      <Text span c="dimmed">
        {t('form.optional')}
      </Text>
    </>
  );
  return {
    ...field,
    label: isOptional ? optionalLabel : label,
    error: fieldState.error?.message,
    ...otherProps,
  };
}

export function TextField({ name, ...props }) {
  return <TextInput {...useInputProps(name, props)} />;
}

export function PasswordField({ name, isNew, ...props }) {
  const { t } = useLocale();
  return (
    <PasswordInput
      visibilityToggleFocusable
      visibilityToggleButtonProps={{ 'aria-label': t('form.showPassword') }}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...useInputProps(name, props)}
    />
  );
}
