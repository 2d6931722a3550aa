import { Button } from '@mantine/core';
import { signIn } from '@redlane/common/api/auth';
import { describeError } from '@redlane/common/format/errors';
import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { createSignInFormSchema } from '@redlane/common/schemas/auth';
import { Navigate, useLocation } from 'react-router';
import { useStore } from 'zustand';
import { PasswordField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Notice } from '../../components/Notice';
import { useRuntime } from '../../hooks/useRuntime';
import { AuthLayout } from './AuthLayout';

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

  const submitButton = (
    <Button type="submit" size="md" loading={submission.isSubmitting}>
      {t('signIn.submit')}
    </Button>
  );

  return (
    <AuthLayout title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
      {endReason && <Notice message={describeError(t, { code: endReason })} />}
      <Form submission={submission} actions={submitButton}>
        <TextField
          name="email"
          type="email"
          size="md"
          label={t('signIn.email')}
          autoComplete="username"
          autoFocus
        />
        <PasswordField name="password" size="md" label={t('signIn.password')} />
      </Form>
    </AuthLayout>
  );
}
