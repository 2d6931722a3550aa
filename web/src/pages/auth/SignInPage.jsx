import { Anchor } from '@mantine/core';
import { signIn } from '@redlane/common/api/auth';
import { describeError } from '@redlane/common/format/errors';
import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useSignUpStatus } from '@redlane/common/queries/account';
import { createSignInFormSchema } from '@redlane/common/schemas/auth';
import { useWatch } from 'react-hook-form';
import { Link, Navigate, useLocation } from 'react-router';
import { useStore } from 'zustand';
import { PasswordField } from '../../components/form/textFields';
import { Notice } from '../../components/Notice';
import { useRuntime } from '../../hooks/useRuntime';
import { AuthForm, AuthLink, OwnEmailField } from './AuthForm';
import { AuthLayout } from './AuthLayout';

function ForgotPasswordLink() {
  const { t } = useLocale();
  const email = useWatch({ name: 'email' });

  return (
    <Anchor component={Link} to="/forgot-password" state={{ email }} size="md" ml="auto">
      {t('signIn.forgotPassword')}
    </Anchor>
  );
}

function NewcomerLinks() {
  const { t } = useLocale();
  const canSignUp = useSignUpStatus().data?.canSignUp;

  return (
    <>
      <AuthLink prompt={t('signIn.invitePrompt')} to="/set-password">
        {t('signIn.enterInviteCode')}
      </AuthLink>
      {canSignUp && (
        <AuthLink prompt={t('signIn.signUpPrompt')} to="/sign-up">
          {t('signUp.title')}
        </AuthLink>
      )}
    </>
  );
}

export function SignInPage() {
  const { t } = useLocale();
  const { apiClient, session } = useRuntime();
  const { token, endReason } = useStore(session.store);
  const { state } = useLocation();
  const schemaForm = useSchemaForm(createSignInFormSchema, { email: '', password: '' });
  const submission = useFormSubmit(schemaForm, async (credentials) => {
    await session.start((await signIn(apiClient, credentials)).token);
  });

  if (token) return <Navigate to={state?.returnTo ?? '/'} replace />;

  return (
    <AuthLayout title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
      {endReason && !submission.submitError && <Notice message={describeError(t, { code: endReason })} />}
      <AuthForm submission={submission} submitLabel={t('signIn.submit')} links={<NewcomerLinks />}>
        <OwnEmailField autoFocus />
        <PasswordField name="password" size="md" label={t('signIn.password')} />
        <ForgotPasswordLink />
      </AuthForm>
    </AuthLayout>
  );
}
