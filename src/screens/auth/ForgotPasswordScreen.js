import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useRequestPasswordReset } from '@redlane/common/queries/account';
import { createForgotPasswordFormSchema } from '@redlane/common/schemas/auth';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/form/EmailField';
import { FormIntroduction } from '../../components/form/FormIntroduction';
import { FormScreen } from '../../components/form/FormScreen';
import { useFormSubmit } from '../../hooks/useFormSubmit';

/** `route.params.email` is what was typed on Sign-in. */
export function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useLocale();
  const resetMutation = useRequestPasswordReset();
  const schemaForm = useSchemaForm(createForgotPasswordFormSchema, { email: route.params.email });
  const submission = useFormSubmit(schemaForm, async ({ email }) => {
    await resetMutation.mutateAsync({ email });
    navigation.replace('SetPassword', { codeKind: 'reset', recipientEmail: email });
  });

  return (
    <FormScreen submission={submission} submitLabel={t('forgotPassword.submit')}>
      <FormIntroduction text={t('forgotPassword.introduction')} />
      <EmailField
        name="email"
        label={t('signIn.email')}
        enterKeyHint="send"
        onSubmitEditing={submission.submitForm}
      />
      <Button
        variant="link"
        label={t('forgotPassword.hasCode')}
        onPress={() => navigation.navigate('SetPassword', { codeKind: 'reset' })}
      />
    </FormScreen>
  );
}
