import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useUpdateOrganization } from '@redlane/common/queries/account';
import {
  createOrganizationSettingsFormSchema,
  getOrganizationSettingsFormValues,
} from '@redlane/common/schemas/organizations';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { OrganizationFields } from './OrganizationFields';

function confirmShorterRetention(t, dialogs, dayCount) {
  return dialogs.requestConfirmation({
    title: t('settings.shorterRetentionTitle'),
    message: t('settings.shorterRetentionMessage', { count: dayCount }),
    confirmLabel: t('actions.delete'),
    cancelLabel: t('actions.cancel'),
    isDestructive: true,
  });
}

export function OrganizationSettingsScreen({ navigation }) {
  const { t } = useLocale();
  const { organization } = useAccount();
  const { device, session } = useRuntime();
  const { showSuccess } = useToast();
  const updateMutation = useUpdateOrganization(organization.id);
  const schemaForm = useSchemaForm(
    createOrganizationSettingsFormSchema,
    getOrganizationSettingsFormValues(organization),
  );
  const submission = useFormSubmit(schemaForm, async (values) => {
    const deletesPositions = values.positionRetentionDays < organization.positionRetentionDays;
    if (deletesPositions && !(await confirmShorterRetention(t, device.dialogs, values.positionRetentionDays)))
      return;

    await updateMutation.mutateAsync(values);
    await session.refreshAccount();
    showSuccess(t('settings.organizationSaved'));
    navigation.goBack();
  });

  return (
    <FormScreen submission={submission} submitLabel={t('actions.save')}>
      <OrganizationFields />
      <TextField
        name="averageSpeedKmh"
        label={t('organization.averageSpeedKmh')}
        hint={t('organization.averageSpeedHint')}
        unit={t('organization.speedUnit')}
        inputMode="numeric"
      />
      <TextField
        name="positionRetentionDays"
        label={t('organization.positionRetentionDays')}
        hint={t('organization.positionRetentionHint')}
        unit={t('organization.retentionUnit')}
        inputMode="numeric"
      />
    </FormScreen>
  );
}
