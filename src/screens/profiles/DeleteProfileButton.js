import { useProfileDeletion } from '@redlane/common/hooks/useDeletion';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useDevice, useIsOffline } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

/** For a profile in use, says why there is no button. */
export function DeleteProfileButton({ profile, onDeleted }) {
  const { t } = useLocale();
  const isOffline = useIsOffline();
  const { deleteRecord, isDeleting } = useProfileDeletion(profile, {
    ...useToast(),
    requestConfirmation: useDevice().dialogs.requestConfirmation,
    onDeleted,
  });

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
      isBusy={isDeleting}
      isDisabled={isOffline}
      onPress={deleteRecord}
    />
  );
}
