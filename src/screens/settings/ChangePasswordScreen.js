import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useChangePassword } from '@redlane/common/queries/account';
import { createChangePasswordFormSchema } from '@redlane/common/schemas/auth';
import { FormIntroduction } from '../../components/form/FormIntroduction';
import { FormScreen } from '../../components/form/FormScreen';
import { NewPasswordField } from '../../components/form/NewPasswordField';
import { PasswordField } from '../../components/form/PasswordField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useToast';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const passwordMutation = useChangePassword();
  const schemaForm = useSchemaForm(createChangePasswordFormSchema, { currentPassword: '', newPassword: '' });
  const submission = useFormSubmit(schemaForm, async (values) => {
    await passwordMutation.mutateAsync(values);
    showSuccess(t('settings.passwordChanged'));
    navigation.goBack();
  });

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
