import { createOrganization } from '@redlane/common/api/organizations';
import { getFirstName } from '@redlane/common/format/names';
import { findTimeZoneName } from '@redlane/common/format/timeZones';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { createOrganizationFormSchema } from '@redlane/common/schemas/organizations';
import { FormIntroduction } from '../../components/form/FormIntroduction';
import { FormScreen } from '../../components/form/FormScreen';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { OrganizationFields } from '../settings/OrganizationFields';
import { SignOutButton } from '../settings/SignOutButton';

export function OrganizationSetupScreen() {
  const { t } = useLocale();
  const { user } = useAccount();
  const { apiClient, device, session } = useRuntime();
  const { showSuccess } = useToast();
  const schemaForm = useSchemaForm(createOrganizationFormSchema, {
    name: '',
    mode: 'internal',
    timeZone: findTimeZoneName(device.locale.getTimeZone()),
  });
  const submission = useFormSubmit(schemaForm, async (values) => {
    // Also after a failure: the organization exists when only the response was lost.
    const { name } = await createOrganization(apiClient, values).finally(session.refreshAccount);
    showSuccess(t('organizationSetup.created', { name }));
  });

  return (
    <FormScreen submission={submission} submitLabel={t('organizationSetup.submit')}>
      <FormIntroduction
        text={t('organizationSetup.introduction', { name: getFirstName(user.displayName) })}
      />
      <OrganizationFields />
      <SignOutButton variant="link" />
    </FormScreen>
  );
}
