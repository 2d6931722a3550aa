import { useNavigation } from '@react-navigation/native';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useCompleteReservation } from '@redlane/common/queries/reservations';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { useAccount } from '../../hooks/useAccount';
import { useIsOffline } from '../../hooks/useRuntime';
import { TripButton } from '../trips/TripButton';
import { useConfirmedAction } from './useConfirmedAction';

function CompleteButton({ reservation }) {
  const { t } = useLocale();
  const isOffline = useIsOffline();
  const completeMutation = useCompleteReservation(reservation.id);
  const completeReservation = useConfirmedAction(reservation, 'complete', completeMutation);

  return (
    <Button
      variant="success"
      icon={Check}
      label={t('reservationActions.complete')}
      isBusy={completeMutation.isPending}
      isDisabled={isOffline}
      onPress={completeReservation}
    />
  );
}

/** The one action that moves the reservation on for this user, if there is one. */
export function MainActionBar({ reservation }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { user, hasPrivilege } = useAccount();
  const { id: reservationId, status, driverId, allowedActions } = reservation;
  const isOver = status === 'completed' || status === 'cancelled';

  function renderButton() {
    if (!isOver && driverId === user.id) return <TripButton reservation={reservation} />;
    if (!isOver && allowedActions.includes('complete')) return <CompleteButton reservation={reservation} />;
    if (status === 'requested' && allowedActions.includes('assign')) {
      return (
        <Button
          icon={CarFront}
          label={t('reservationActions.assign')}
          onPress={() => navigation.navigate('Assignment', { reservationId })}
        />
      );
    }
    if (!isOver || !hasPrivilege('reservations.create')) return null;
    return (
      <Button
        icon={CopyPlus}
        label={t('reservationActions.bookAgain')}
        onPress={() => navigation.navigate('ReservationForm', { template: reservation })}
      />
    );
  }

  const button = renderButton();
  return button && <BottomBar>{button}</BottomBar>;
}
