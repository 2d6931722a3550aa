import { useLocale } from '../locales/LocaleProvider';
import { useUpdateVehicle } from '../queries/vehicles';

const NEXT_STATUSES = {
  available: ['maintenance', 'retired'],
  maintenance: ['available', 'retired'],
  retired: ['available'],
};

/** A vehicle's quick status actions. The second parameter holds the app's own dialogs and toasts. */
export function useVehicleStatusChange(
  { id, plate, baseStatus },
  { requestConfirmation, showSuccess, showError, openAffectedTrips },
) {
  const { t } = useLocale();
  const updateMutation = useUpdateVehicle(id);

  function confirmRetirement() {
    return requestConfirmation({
      title: t('vehicleDetail.retireTitle', { plate }),
      message: t('vehicleDetail.retireMessage'),
      confirmLabel: t('vehicleDetail.statusActions.retired'),
      cancelLabel: t('actions.cancel'),
      isDestructive: true,
    });
  }

  async function changeStatus(status) {
    if (status === 'retired' && !(await confirmRetirement())) return;
    try {
      await updateMutation.mutateAsync({ status });
    } catch (error) {
      showError(error);
      return;
    }
    showSuccess(t(`vehicleDetail.statusChanged.${status}`, { plate }));
    if (status !== 'available') await openAffectedTrips({ vehicleId: id });
  }

  return {
    nextStatuses: NEXT_STATUSES[baseStatus],
    pendingStatus: updateMutation.isPending ? updateMutation.variables.status : null,
    changeStatus,
  };
}
