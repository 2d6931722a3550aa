import { useLocale } from '../locales/LocaleProvider';
import { useCreateSavedAddress, useUpdateSavedAddress } from '../queries/addresses';
import { createSavedAddressFormSchema, getSavedAddressFormValues } from '../schemas/addresses';
import { useSchemaForm } from './useSchemaForm';

/** The form that edits `savedAddress`, or adds an address without it. */
export function useSavedAddressForm(savedAddress, { showSuccess, onClose }) {
  const { t } = useLocale();
  const createMutation = useCreateSavedAddress();
  const updateMutation = useUpdateSavedAddress(savedAddress?.id);
  const schemaForm = useSchemaForm(createSavedAddressFormSchema, getSavedAddressFormValues(savedAddress));

  async function saveValues(values) {
    const { name } = await (savedAddress ? updateMutation : createMutation).mutateAsync(values);
    showSuccess(t(savedAddress ? 'savedAddresses.saved' : 'savedAddresses.added', { name }));
    onClose();
  }

  return { schemaForm, saveValues };
}
