import { useChangePasswordForm } from '@redlane/common/forms/useChangePasswordForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { FormIntroduction } from '../../components/form/FormIntroduction';
import { FormScreen } from '../../components/form/FormScreen';
import { NewPasswordField } from '../../components/form/NewPasswordField';
import { PasswordField } from '../../components/form/PasswordField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useLocale();
  const { schemaForm, saveValues } = useChangePasswordForm({ ...useToast(), onClose: navigation.goBack });
  const submission = useFormSubmit(schemaForm, saveValues);

  return (
    <FormScreen submission={submission} submitLabel={t('settings.changePassword')}>
      <FormIntroduction text={t('settings.changePasswordIntroduction')} />
      <PasswordField
        name="currentPassword"
        label={t('settings.currentPassword')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => schemaForm.form.setFocus('newPassword')}
      />
      <NewPasswordField
        name="newPassword"
        label={t('setPassword.password')}
        onSubmit={submission.submitForm}
      />
    </FormScreen>
  );
}
