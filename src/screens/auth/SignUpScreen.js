import { signUp } from '@redlane/common/api/auth';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { createSignUpFormSchema } from '@redlane/common/schemas/auth';
import User from 'lucide-react-native/icons/user';
import { EmailField } from '../../components/form/EmailField';
import { FormIntroduction } from '../../components/form/FormIntroduction';
import { FormScreen } from '../../components/form/FormScreen';
import { NewPasswordField } from '../../components/form/NewPasswordField';
import { TextField } from '../../components/form/TextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../hooks/useRuntime';

export function SignUpScreen() {
  const { t, language } = useLocale();
  const { apiClient, session } = useRuntime();
  const schemaForm = useSchemaForm(createSignUpFormSchema, { displayName: '', email: '', password: '' });
  const submission = useFormSubmit(schemaForm, async (values) => {
    const { token } = await signUp(apiClient, { ...values, language });
    await session.start(token);
  });

  return (
    <FormScreen submission={submission} submitLabel={t('signUp.submit')}>
      <FormIntroduction text={t('signUp.introduction')} />
      <TextField
        name="displayName"
        label={t('signUp.displayName')}
        icon={User}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => schemaForm.form.setFocus('email')}
      />
      <EmailField
        name="email"
        label={t('signIn.email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => schemaForm.form.setFocus('password')}
      />
      <NewPasswordField name="password" label={t('signIn.password')} onSubmit={submission.submitForm} />
    </FormScreen>
  );
}
