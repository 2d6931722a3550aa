import { Button, Stack } from '@mantine/core';
import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useRequestPasswordReset } from '@redlane/common/queries/account';
import { createForgotPasswordFormSchema } from '@redlane/common/schemas/auth';
import { MailCheck } from 'lucide-react';
import { useLocation } from 'react-router';
import { Notice } from '../../components/Notice';
import { AuthForm, AuthLink, OwnEmailField, SignInLink } from './AuthForm';
import { AuthLayout } from './AuthLayout';

function NextStepLinks() {
  const { t } = useLocale();

  return (
    <>
      <AuthLink to="/set-password">{t('forgotPassword.hasCode')}</AuthLink>
      <SignInLink />
    </>
  );
}

/** `location.state.email` is what was typed on Sign-in. */
export function ForgotPasswordPage() {
  const { t } = useLocale();
  const { state } = useLocation();
  const resetMutation = useRequestPasswordReset();
  const schemaForm = useSchemaForm(createForgotPasswordFormSchema, { email: state?.email ?? '' });
  const submission = useFormSubmit(schemaForm, resetMutation.mutateAsync);

  if (resetMutation.isSuccess) {
    return (
      <AuthLayout title={t('forgotPassword.sentTitle')}>
        <Notice
          tone="success"
          icon={MailCheck}
          message={t('consoleAuth.linkSent', resetMutation.variables)}
        />
        <Button variant="default" size="md" onClick={resetMutation.reset}>
          {t('consoleAuth.sendAgain')}
        </Button>
        <Stack gap="sm">
          <NextStepLinks />
        </Stack>
      </AuthLayout>
    );
  }

  return (
    <AuthLayout title={t('forgotPassword.title')} subtitle={t('consoleAuth.forgotIntroduction')}>
      <AuthForm submission={submission} submitLabel={t('consoleAuth.sendLink')} links={<NextStepLinks />}>
        <OwnEmailField autoFocus />
      </AuthForm>
    </AuthLayout>
  );
}
