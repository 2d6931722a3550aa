import { useOrganizationSettingsForm } from '@redlane/common/forms/useOrganizationSettingsForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { OrganizationFields } from './OrganizationFields';

export function OrganizationSettingsScreen({ navigation }) {
  const { t } = useLocale();
  const { organization } = useAccount();
  const { device, session } = useRuntime();
  const { schemaForm, saveValues } = useOrganizationSettingsForm(organization, {
    ...useToast(),
    requestConfirmation: device.dialogs.requestConfirmation,
    refreshAccount: session.refreshAccount,
    onClose: navigation.goBack,
  });
  const submission = useFormSubmit(schemaForm, saveValues);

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
