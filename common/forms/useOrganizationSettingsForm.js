import { useLocale } from '../locales/LocaleProvider';
import { useUpdateOrganization } from '../queries/account';
import {
  createOrganizationSettingsFormSchema,
  getOrganizationSettingsFormValues,
} from '../schemas/organizations';
import { useSchemaForm } from './useSchemaForm';

/** The form of the organization's settings. A shorter retention deletes positions, so it needs a confirmation. */
export function useOrganizationSettingsForm(organization, platform) {
  const { requestConfirmation, refreshAccount, showSuccess, onClose } = platform;
  const { t } = useLocale();
  const updateMutation = useUpdateOrganization(organization.id);
  const schemaForm = useSchemaForm(
    createOrganizationSettingsFormSchema,
    getOrganizationSettingsFormValues(organization),
  );

  function confirmShorterRetention(dayCount) {
    return requestConfirmation({
      title: t('settings.shorterRetentionTitle'),
      message: t('settings.shorterRetentionMessage', { count: dayCount }),
      confirmLabel: t('actions.delete'),
      cancelLabel: t('actions.cancel'),
      isDestructive: true,
    });
  }

  async function saveValues(values) {
    const deletesPositions = values.positionRetentionDays < organization.positionRetentionDays;
    if (deletesPositions && !(await confirmShorterRetention(values.positionRetentionDays))) return;

    await updateMutation.mutateAsync(values);
    await refreshAccount();
    showSuccess(t('settings.organizationSaved'));
    onClose();
  }

  return { schemaForm, saveValues };
}
