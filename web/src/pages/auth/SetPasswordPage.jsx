import { Button, List } from '@mantine/core';
import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useSetPassword } from '@redlane/common/queries/account';
import { createSetPasswordFormSchema } from '@redlane/common/schemas/auth';
import { UserRound } from 'lucide-react';
import { useFormState } from 'react-hook-form';
import { Link, Navigate, useLocation, useNavigate } from 'react-router';
import { useStore } from 'zustand';
import { TextField } from '../../components/form/textFields';
import { Notice } from '../../components/Notice';
import { useRuntime } from '../../hooks/useRuntime';
import { AuthForm, SignInLink } from './AuthForm';
import { AuthLayout } from './AuthLayout';
import { NewPasswordField } from './NewPasswordField';

function InvalidLinkPage() {
  const { t } = useLocale();

  return (
    <AuthLayout title={t('consoleAuth.invalidLink.title')} subtitle={t('consoleAuth.invalidLink.cause')}>
      <div role="alert">
        <List size="md" spacing="sm" listStyleType="disc">
          <List.Item>{t('consoleAuth.invalidLink.afterUse')}</List.Item>
          <List.Item>{t('consoleAuth.invalidLink.afterInvite')}</List.Item>
          <List.Item>{t('consoleAuth.invalidLink.afterReset')}</List.Item>
        </List>
      </div>
      <Button component={Link} to="/forgot-password" size="md">
        {t('consoleAuth.invalidLink.requestLink')}
      </Button>
      <SignInLink />
    </AuthLayout>
  );
}

function SignedInNotice() {
  const { t } = useLocale();
  const { account } = useStore(useRuntime().session.store);
  if (!account) return null;

  return (
    <Notice
      tone="info"
      icon={UserRound}
      message={t('consoleAuth.signedInAs', { email: account.user.email })}
    />
  );
}

function CodeField() {
  const { t } = useLocale();

  return (
    <TextField
      name="code"
      size="md"
      label={t('setPassword.code')}
      description={t('setPassword.codeHint')}
      placeholder="XXXX-XXXX-XXXX-XXXX"
      autoComplete="one-time-code"
      autoCapitalize="characters"
      spellCheck={false}
      autoFocus
    />
  );
}

/** Without `linkCode`, it asks for the code. */
function SetPasswordForm({ linkCode }) {
  const { t } = useLocale();
  const { session } = useRuntime();
  const navigate = useNavigate();
  const passwordMutation = useSetPassword();
  const schemaForm = useSchemaForm(createSetPasswordFormSchema, { code: linkCode, password: '' });
  const { errors } = useFormState({ control: schemaForm.form.control });
  const submission = useFormSubmit(schemaForm, async (values) => {
    // The code works once, so a retry after a failed start of the session reuses its token.
    const { token } = passwordMutation.data ?? (await passwordMutation.mutateAsync(values));
    if (session.store.getState().token) await session.signOut();
    await session.start(token);
    await navigate('/', { replace: true });
  });

  if (linkCode && errors.code) return <InvalidLinkPage />;

  return (
    <AuthLayout
      title={t('consoleAuth.choosePassword')}
      subtitle={t(linkCode ? 'consoleAuth.linkIntroduction' : 'consoleAuth.codeIntroduction')}
    >
      <SignedInNotice />
      <AuthForm submission={submission} submitLabel={t('setPassword.reset.submit')} links={<SignInLink />}>
        {!linkCode && <CodeField />}
        <NewPasswordField
          name="password"
          size="md"
          label={t('setPassword.password')}
          autoFocus={Boolean(linkCode)}
        />
      </AuthForm>
    </AuthLayout>
  );
}

/** Invite and reset links open it with `#code=…`. */
export function SetPasswordPage() {
  const { pathname, hash, state } = useLocation();

  // In the history entry's state, the code survives a reload, and no bookmark or copied URL holds it.
  if (hash) {
    return (
      <Navigate to={pathname} replace state={{ code: new URLSearchParams(hash.slice(1)).get('code') }} />
    );
  }
  return <SetPasswordForm key={state?.code} linkCode={state?.code ?? ''} />;
}
