import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useDeleteProfile } from '@redlane/common/queries/profiles';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useDevice, useIsOffline } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

/** For a profile in use, says why there is no button. */
export function DeleteProfileButton({ profile, onDeleted }) {
  const { t } = useLocale();
  const { dialogs } = useDevice();
  const { showSuccess, showError } = useToast();
  const isOffline = useIsOffline();
  const deleteMutation = useDeleteProfile(profile.id);
  const { name } = profile;

  function handleDeleted() {
    showSuccess(t('profileForm.deleted', { name }));
    onDeleted();
  }

  async function confirmDeletion() {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('profileForm.deleteTitle', { name }),
      message: t('profileForm.deleteMessage'),
      confirmLabel: t('actions.delete'),
      cancelLabel: t('actions.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(undefined, { onSuccess: handleDeleted, onError: showError });
  }

  if (!profile.canDelete) {
    return (
      <Text variant="small" color="textTertiary">
        {t('profileForm.inUse')}
      </Text>
    );
  }

  return (
    <Button
      variant="danger"
      icon={Trash2}
      label={t('profileForm.delete')}
      isBusy={deleteMutation.isPending}
      isDisabled={isOffline}
      onPress={confirmDeletion}
    />
  );
}
