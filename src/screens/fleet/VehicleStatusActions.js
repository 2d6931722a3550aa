import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useUpdateVehicle } from '@redlane/common/queries/vehicles';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { CardAction, CardActions } from '../../components/CardActions';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { useOpenAffectedTrips } from './useOpenAffectedTrips';

const STATUS_ICONS = { available: CircleCheck, maintenance: Wrench, retired: Archive };
const NEXT_STATUSES = {
  available: ['maintenance', 'retired'],
  maintenance: ['available', 'retired'],
  retired: ['available'],
};

function useChangeStatus({ id, plate }) {
  const { t } = useLocale();
  const { dialogs } = useDevice();
  const { showSuccess, showError } = useToast();
  const openAffectedTrips = useOpenAffectedTrips();
  const updateMutation = useUpdateVehicle(id);

  function confirmRetirement() {
    return dialogs.requestConfirmation({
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

  return { changeStatus, pendingStatus: updateMutation.isPending ? updateMutation.variables.status : null };
}

export function VehicleStatusActions({ vehicle, isDisabled }) {
  const { t } = useLocale();
  const { changeStatus, pendingStatus } = useChangeStatus(vehicle);

  return (
    <CardActions>
      {NEXT_STATUSES[vehicle.baseStatus].map((status) => (
        <CardAction
          key={status}
          icon={STATUS_ICONS[status]}
          label={t(`vehicleDetail.statusActions.${status}`)}
          isBusy={pendingStatus === status}
          isDisabled={isDisabled || pendingStatus !== null}
          onPress={() => changeStatus(status)}
        />
      ))}
    </CardActions>
  );
}
