import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useSavedAddressForm } from '@redlane/common/forms/useSavedAddressForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { AddressField } from '../../components/form/AddressField';
import { TextField } from '../../components/form/fields';
import { FormModal } from '../../components/form/FormModal';
import { ClientSelect, RecordField } from '../../components/form/RecordSelect';
import { useAccount } from '../../hooks/useAccount';
import { useToast } from '../../hooks/useToast';

/** Edits `savedAddress`, or adds an address without it. */
export function SavedAddressFormModal({ savedAddress, onClose }) {
  const { t } = useLocale();
  const { organization } = useAccount();
  const { showSuccess } = useToast();
  const { schemaForm, saveValues } = useSavedAddressForm(savedAddress, { showSuccess, onClose });
  const submission = useFormSubmit(schemaForm, saveValues);

  return (
    <FormModal
      title={t(savedAddress ? 'savedAddresses.editTitle' : 'savedAddresses.newTitle')}
      submission={submission}
      submitLabel={t(savedAddress ? 'actions.save' : 'savedAddresses.add')}
      onClose={onClose}
    >
      <TextField
        name="name"
        label={t('savedAddresses.name')}
        placeholder={t('savedAddresses.namePlaceholder')}
        data-autofocus
      />
      <AddressField name="address" label={t('savedAddresses.address')} />
      {organization.mode === 'b2b' && (
        <RecordField
          component={ClientSelect}
          name="clientId"
          label={t('savedAddresses.client')}
          description={t('savedAddresses.clientHint')}
          isOptional
          filters={{ active: true }}
          emptyLabel={t('savedAddresses.noClient')}
          valueLabel={savedAddress?.clientName}
        />
      )}
    </FormModal>
  );
}
