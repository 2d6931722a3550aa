import { signUp } from '@redlane/common/api/auth';
import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useSignUpStatus } from '@redlane/common/queries/account';
import { createSignUpFormSchema } from '@redlane/common/schemas/auth';
import { Navigate } from 'react-router';
import { useStore } from 'zustand';
import { TextField } from '../../components/form/textFields';
import { useRuntime } from '../../hooks/useRuntime';
import { AuthForm, OwnEmailField, SignInLink } from './AuthForm';
import { AuthLayout } from './AuthLayout';
import { NewPasswordField } from './NewPasswordField';

export function SignUpPage() {
  const { t, language } = useLocale();
  const { apiClient, session } = useRuntime();
  const { token } = useStore(session.store);
  const isSignUpClosed = useSignUpStatus().data?.canSignUp === false;
  const schemaForm = useSchemaForm(createSignUpFormSchema, { displayName: '', email: '', password: '' });
  const submission = useFormSubmit(schemaForm, async (values) => {
    await session.start((await signUp(apiClient, { ...values, language })).token);
  });

  if (token) return <Navigate to="/" replace />;
  if (isSignUpClosed) {
    return (
      <AuthLayout title={t('signUp.title')} subtitle={t('errors.sign_up_closed')}>
        <SignInLink />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout title={t('signUp.title')} subtitle={t('signUp.introduction')}>
      <AuthForm submission={submission} submitLabel={t('signUp.submit')} links={<SignInLink />}>
        <TextField
          name="displayName"
          size="md"
          label={t('signUp.displayName')}
          autoComplete="name"
          autoFocus
        />
        <OwnEmailField />
        <NewPasswordField name="password" size="md" label={t('signIn.password')} />
      </AuthForm>
    </AuthLayout>
  );
}
