import { useCheckAffectedReservations } from '@redlane/common/queries/assignment';
import { useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { AffectedTripsDialog } from './AffectedTripsDialog';

/**
 * Call `openAffectedTrips({ vehicleId } | { driverId })` after a vehicle or a driver became unavailable. It opens
 * the dialog when there are trips and the user may reassign them, and never rejects.
 * Render `affectedTripsDialog` in a component that outlives the form.
 */
export function useAffectedTrips() {
  const canReassign = useAccount().hasPrivilege('reservations.assign');
  const checkAffectedReservations = useCheckAffectedReservations();
  const [resource, setResource] = useState(null);

  async function openAffectedTrips(unavailableResource) {
    if (!canReassign) return;
    // After a failed check, the dialog shows the cause and Retry: the trips must not go unnoticed.
    const hasAffectedTrips = await checkAffectedReservations(unavailableResource).catch(() => true);
    if (hasAffectedTrips) setResource(unavailableResource);
  }

  return {
    openAffectedTrips,
    affectedTripsDialog: resource && (
      <AffectedTripsDialog resource={resource} onClose={() => setResource(null)} />
    ),
  };
}
