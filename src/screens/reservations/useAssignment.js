import { useNavigation } from '@react-navigation/native';
import { formatReservationNumber, joinDetails } from '@redlane/common/format/names';
import { selectCandidate } from '@redlane/common/forms/assignmentSelection';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useAssignReservation } from '@redlane/common/queries/assignment';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

/** The selected vehicle and driver among the unsearched `candidates`, and their assignment. */
export function useAssignment(reservation, candidates) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { haptics } = useDevice();
  const { showSuccess } = useToast();
  const assignMutation = useAssignReservation(reservation.id);
  const [chosenVehicle, chooseVehicle] = useState(null);
  const [chosenDriver, chooseDriver] = useState(null);

  const vehicle = selectCandidate({
    candidates: candidates.vehicles,
    chosenCandidate: chosenVehicle,
    assignedId: reservation.vehicleId,
    suggestedCandidate: candidates.suggestion?.vehicle,
  });
  const driver = selectCandidate({
    candidates: candidates.drivers,
    chosenCandidate: chosenDriver,
    assignedId: reservation.driverId,
    suggestedCandidate: candidates.suggestion?.driver,
  });
  const isUnchanged = vehicle?.id === reservation.vehicleId && driver?.id === reservation.driverId;

  function handleSuccess() {
    navigation.goBack();
    showSuccess(
      t('assignmentSheet.assigned', { number: formatReservationNumber(reservation) }),
      joinDetails(vehicle.plate, driver.displayName),
    );
  }

  function handleError(error) {
    haptics.signalError();
    // A refusal means that the schedule has changed since the candidates were read.
    if (!error.isRetryable) queryClient.invalidateQueries();
  }

  function submitAssignment() {
    if (isUnchanged) return navigation.goBack();
    const values = { version: reservation.version, vehicleId: vehicle.id, driverId: driver.id };
    return assignMutation.mutate(values, { onSuccess: handleSuccess, onError: handleError });
  }

  return {
    vehicle,
    driver,
    chooseVehicle,
    chooseDriver,
    isUnchanged,
    submitAssignment,
    // Also after the success, while the sheet closes.
    isBusy: assignMutation.isPending || assignMutation.isSuccess,
    error: assignMutation.error,
  };
}
