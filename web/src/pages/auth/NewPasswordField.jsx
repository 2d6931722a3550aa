import { LIMITS } from '@redlane/common/api/generated/constants';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useController } from 'react-hook-form';
import { PasswordField } from '../../components/form/textFields';

/** States the minimum length, until an error says it instead. */
export function NewPasswordField({ name, ...props }) {
  const { t } = useLocale();
  const { invalid: isInvalid } = useController({ name }).fieldState;
  const hint = t('validation.minLength', { minLength: LIMITS.minPasswordLength });

  return <PasswordField name={name} isNew description={isInvalid ? undefined : hint} {...props} />;
}
