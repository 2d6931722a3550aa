import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useUpdateUser } from '@redlane/common/queries/users';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { Button } from '../../components/Button';
import { useAccount } from '../../hooks/useAccount';
import { useDevice, useIsOffline } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { useOpenAffectedTrips } from '../fleet/useOpenAffectedTrips';

/** Deactivates an active user, and reactivates a deactivated one. */
export function ActivationButton({ user }) {
  const { t } = useLocale();
  const { dialogs } = useDevice();
  const { showSuccess, showError } = useToast();
  const isSelf = useAccount().user.id === user.id;
  const isOffline = useIsOffline();
  const openAffectedTrips = useOpenAffectedTrips();
  const updateMutation = useUpdateUser(user.id);
  const name = user.displayName;

  function handleSaved({ active, isDriver }) {
    showSuccess(t(active ? 'userDetail.reactivated' : 'userDetail.deactivated', { name }));
    if (!active && isDriver && !isSelf) openAffectedTrips({ driverId: user.id });
  }

  function confirmDeactivation() {
    return dialogs.requestConfirmation({
      title: t('userDetail.deactivateTitle', { name }),
      message: t(isSelf ? 'userDetail.deactivateSelfMessage' : 'userDetail.deactivateMessage'),
      confirmLabel: t('userDetail.deactivate'),
      cancelLabel: t('actions.cancel'),
      isDestructive: true,
    });
  }

  async function toggleActivation() {
    if (user.active && !(await confirmDeactivation())) return;
    updateMutation.mutate({ active: !user.active }, { onSuccess: handleSaved, onError: showError });
  }

  return (
    <Button
      variant={user.active ? 'danger' : 'primary'}
      icon={user.active ? UserX : UserCheck}
      label={t(user.active ? 'userDetail.deactivate' : 'userDetail.reactivate')}
      isBusy={updateMutation.isPending}
      isDisabled={isOffline}
      onPress={toggleActivation}
    />
  );
}
