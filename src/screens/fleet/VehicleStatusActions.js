import { useVehicleStatusChange } from '@redlane/common/hooks/useVehicleStatusChange';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { CardAction, CardActions } from '../../components/CardActions';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { useOpenAffectedTrips } from './useOpenAffectedTrips';

const STATUS_ICONS = { available: CircleCheck, maintenance: Wrench, retired: Archive };

export function VehicleStatusActions({ vehicle, isDisabled }) {
  const { t } = useLocale();
  const { dialogs } = useDevice();
  const { showSuccess, showError } = useToast();
  const openAffectedTrips = useOpenAffectedTrips();
  const { nextStatuses, pendingStatus, changeStatus } = useVehicleStatusChange(vehicle, {
    requestConfirmation: dialogs.requestConfirmation,
    showSuccess,
    showError,
    openAffectedTrips,
  });

  return (
    <CardActions>
      {nextStatuses.map((status) => (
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
