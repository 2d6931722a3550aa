import { describeAbsencePeriod } from '../format/absences';
import { useLocale } from '../locales/LocaleProvider';
import { useDeleteAbsence } from '../queries/absences';
import { useDeleteSavedAddress } from '../queries/addresses';
import { useDeleteProfile } from '../queries/profiles';

/** `deleteRecord` asks for confirmation, runs `mutation` and reports its result in a toast. */
function useDeletion(mutation, { title, message, successMessage }, platform) {
  const { requestConfirmation, showSuccess, showError, onDeleted } = platform;
  const { t } = useLocale();

  function handleDeleted() {
    showSuccess(successMessage);
    onDeleted?.();
  }

  async function deleteRecord() {
    const isConfirmed = await requestConfirmation({
      title,
      message,
      confirmLabel: t('actions.delete'),
      cancelLabel: t('actions.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await mutation.mutateAsync().then(handleDeleted, showError);
  }

  return { deleteRecord, isDeleting: mutation.isPending };
}

export function useAbsenceDeletion(absence, platform) {
  const locale = useLocale();
  const { t } = locale;
  const period = describeAbsencePeriod(locale, absence);
  const texts = {
    title: t('absences.deleteTitle'),
    message: t('absences.deleteMessage', { name: absence.driverName, period }),
    successMessage: t('absences.deleted'),
  };
  return useDeletion(useDeleteAbsence(absence.id), texts, platform);
}

export function useProfileDeletion({ id, name }, platform) {
  const { t } = useLocale();
  const texts = {
    title: t('profileForm.deleteTitle', { name }),
    message: t('profileForm.deleteMessage'),
    successMessage: t('profileForm.deleted', { name }),
  };
  return useDeletion(useDeleteProfile(id), texts, platform);
}

export function useSavedAddressDeletion({ id, name }, platform) {
  const { t } = useLocale();
  const texts = {
    title: t('savedAddresses.deleteTitle', { name }),
    message: t('savedAddresses.deleteMessage'),
    successMessage: t('savedAddresses.deleted', { name }),
  };
  return useDeletion(useDeleteSavedAddress(id), texts, platform);
}
