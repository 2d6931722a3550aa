import { useNavigation } from '@react-navigation/native';
import { useCheckAffectedReservations } from '@redlane/common/queries/assignment';
import { useCanOpenScreen } from '../../hooks/useCanOpenScreen';

/**
 * Returns `openAffectedTrips({ vehicleId } | { driverId })`, to call after a vehicle or a driver became unavailable.
 * It opens AffectedTrips when there are any and the user may reassign them, and never rejects.
 * A form calls it after its own `goBack()`.
 */
export function useOpenAffectedTrips() {
  const navigation = useNavigation();
  const canOpenScreen = useCanOpenScreen();
  const checkAffectedReservations = useCheckAffectedReservations();

  return async function openAffectedTrips(resource) {
    if (!canOpenScreen('AffectedTrips')) return;
    // After a failed check, the screen shows the cause and Retry: the trips must not go unnoticed.
    const hasAffectedTrips = await checkAffectedReservations(resource).catch(() => true);
    if (hasAffectedTrips) navigation.navigate('AffectedTrips', resource);
  };
}
