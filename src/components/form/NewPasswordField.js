import { LIMITS } from '@redlane/common/api/generated/constants';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { PasswordField } from './PasswordField';

/** The last field of its form: the keyboard's key calls `onSubmit`. */
export function NewPasswordField({ name, label, onSubmit }) {
  const { t } = useLocale();

  return (
    <PasswordField
      isNew
      name={name}
      label={label}
      hint={t('validation.minLength', { minLength: LIMITS.minPasswordLength })}
      enterKeyHint="go"
      onSubmitEditing={onSubmit}
    />
  );
}
