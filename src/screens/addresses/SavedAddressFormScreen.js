import { useSavedAddressForm } from '@redlane/common/forms/useSavedAddressForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useDeleteSavedAddress } from '@redlane/common/queries/addresses';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useDevice, useIsOffline } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { ClientField } from '../clients/ClientField';
import { AddressField } from './AddressField';

function DeleteButton({ savedAddress, onDeleted }) {
  const { t } = useLocale();
  const { dialogs } = useDevice();
  const { showSuccess, showError } = useToast();
  const isOffline = useIsOffline();
  const deleteMutation = useDeleteSavedAddress(savedAddress.id);
  const { name } = savedAddress;

  function handleDeleted() {
    showSuccess(t('savedAddresses.deleted', { name }));
    onDeleted();
  }

  async function confirmDeletion() {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('savedAddresses.deleteTitle', { name }),
      message: t('savedAddresses.deleteMessage'),
      confirmLabel: t('actions.delete'),
      cancelLabel: t('actions.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(undefined, { onSuccess: handleDeleted, onError: showError });
  }

  return (
    <Button
      variant="danger"
      icon={Trash2}
      label={t('savedAddresses.delete')}
      isBusy={deleteMutation.isPending}
      isDisabled={isOffline}
      onPress={confirmDeletion}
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
  const { isSubmittingRef } = submission;

  function leaveWithoutConfirmation() {
    isSubmittingRef.current = true;
    navigation.goBack();
  }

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
      {savedAddress && <DeleteButton savedAddress={savedAddress} onDeleted={leaveWithoutConfirmation} />}
    </FormScreen>
  );
}
