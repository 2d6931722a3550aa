import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { formatReservationNumber, getFirstName, joinDetails } from '../format/names';
import { useLocale } from '../locales/LocaleProvider';
import { useAssignReservation } from '../queries/assignment';
import { selectCandidate } from './assignmentSelection';

function describeSubmitLabel(t, { vehicle, driver, isUnchanged }) {
  if (!vehicle || !driver) return t('reservationActions.assign');
  const names = { plate: vehicle.plate, name: getFirstName(driver.displayName) };
  return t(isUnchanged ? 'assignmentSheet.keep' : 'assignmentSheet.submit', names);
}

function useCandidateSelection(reservation, candidates) {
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
  return { vehicle, driver, chooseVehicle, chooseDriver, isUnchanged };
}

/** The selected vehicle and driver among the unsearched `candidates`, and their assignment. */
export function useAssignmentForm(reservation, candidates, { showSuccess, onClose, onError }) {
  const { t } = useLocale();
  const queryClient = useQueryClient();
  const assignMutation = useAssignReservation(reservation.id);
  const selection = useCandidateSelection(reservation, candidates);
  const { vehicle, driver, isUnchanged } = selection;

  function handleSuccess() {
    onClose();
    showSuccess(
      t('assignmentSheet.assigned', { number: formatReservationNumber(reservation) }),
      joinDetails(vehicle.plate, driver.displayName),
    );
  }

  function handleError(error) {
    onError?.();
    // A refusal means that the schedule has changed since the candidates were read.
    if (!error.isRetryable) queryClient.invalidateQueries();
  }

  function submitAssignment() {
    if (isUnchanged) return onClose();
    const values = { version: reservation.version, vehicleId: vehicle.id, driverId: driver.id };
    return assignMutation.mutate(values, { onSuccess: handleSuccess, onError: handleError });
  }

  return {
    ...selection,
    submitAssignment,
    submitLabel: describeSubmitLabel(t, selection),
    // Also after the success, while the form closes.
    isBusy: assignMutation.isPending || assignMutation.isSuccess,
    error: assignMutation.error,
  };
}
