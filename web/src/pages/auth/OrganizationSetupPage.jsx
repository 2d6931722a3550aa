import { Anchor, Text } from '@mantine/core';
import { createOrganization } from '@redlane/common/api/organizations';
import { getFirstName } from '@redlane/common/format/names';
import { findTimeZoneName } from '@redlane/common/format/timeZones';
import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { createOrganizationFormSchema } from '@redlane/common/schemas/organizations';
import { Navigate } from 'react-router';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { OrganizationFields } from '../settings/OrganizationFields';
import { AuthForm } from './AuthForm';
import { AuthLayout } from './AuthLayout';

function OrganizationSetupForm({ user }) {
  // Until an organization exists, `timeZone` is the browser's.
  const { t, timeZone } = useLocale();
  const { apiClient, session } = useRuntime();
  const { showSuccess } = useToast();
  const schemaForm = useSchemaForm(createOrganizationFormSchema, {
    name: '',
    mode: 'internal',
    timeZone: findTimeZoneName(timeZone),
  });
  const submission = useFormSubmit(schemaForm, async (values) => {
    // Also after a failure: the organization exists when only the response was lost.
    const { name } = await createOrganization(apiClient, values).finally(session.refreshAccount);
    showSuccess(t('organizationSetup.created', { name }));
  });

  const signOutLink = (
    <Text size="md" c="var(--color-text-secondary)">
      {user.email} ·{' '}
      <Anchor component="button" type="button" size="md" onClick={session.signOut}>
        {t('console.signOut')}
      </Anchor>
    </Text>
  );

  return (
    <AuthLayout
      title={t('organizationSetup.title')}
      subtitle={t('organizationSetup.introduction', { name: getFirstName(user.displayName) })}
    >
      <AuthForm submission={submission} submitLabel={t('organizationSetup.submit')} links={signOutLink}>
        <OrganizationFields size="md" />
      </AuthForm>
    </AuthLayout>
  );
}

export function OrganizationSetupPage() {
  const { account } = useStore(useRuntime().session.store);

  // MemberGate waits for an account that is still loading, and sends it back here.
  if (!account || account.organization) return <Navigate to="/" replace />;
  return <OrganizationSetupForm user={account.user} />;
}
