import { useSavedAddressForm } from '@redlane/common/forms/useSavedAddressForm';
import { useSavedAddressDeletion } from '@redlane/common/hooks/useDeletion';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAccount } from '../../hooks/useAccount';
import { useCloseWithoutConfirmation } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useDevice, useIsOffline } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { ClientField } from '../clients/ClientField';
import { AddressField } from './AddressField';

function DeleteButton({ savedAddress, onDeleted }) {
  const { t } = useLocale();
  const isOffline = useIsOffline();
  const { deleteRecord, isDeleting } = useSavedAddressDeletion(savedAddress, {
    ...useToast(),
    requestConfirmation: useDevice().dialogs.requestConfirmation,
    onDeleted,
  });

  return (
    <Button
      variant="danger"
      icon={Trash2}
      label={t('savedAddresses.delete')}
      isBusy={isDeleting}
      isDisabled={isOffline}
      onPress={deleteRecord}
    />
  );
}

/** Edits `route.params.savedAddress`, or adds an address without it. */
export function SavedAddressFormScreen({ navigation, route }) {
  const savedAddress = route.params?.savedAddress;
  const { t } = useLocale();
  const { organization } = useAccount();
  const { showSuccess } = useToast();
  const { schemaForm, saveValues } = useSavedAddressForm(savedAddress, {
    showSuccess,
    onClose: navigation.goBack,
  });
  const submission = useFormSubmit(schemaForm, saveValues);
  const closeForm = useCloseWithoutConfirmation(submission);

  return (
    <FormScreen submission={submission} submitLabel={t(savedAddress ? 'actions.save' : 'savedAddresses.add')}>
      {savedAddress && <ScreenHeader title={t('savedAddresses.editTitle')} />}
      <TextField
        name="name"
        label={t('savedAddresses.name')}
        placeholder={t('savedAddresses.namePlaceholder')}
      />
      <AddressField name="address" label={t('savedAddresses.address')} />
      {organization.mode === 'b2b' && (
        <ClientField
          label={t('savedAddresses.client')}
          hint={t('savedAddresses.clientHint')}
          noClientLabel={t('savedAddresses.noClient')}
          initialLabel={savedAddress?.clientName}
        />
      )}
      {savedAddress && <DeleteButton savedAddress={savedAddress} onDeleted={closeForm} />}
    </FormScreen>
  );
}
