import { useMemo } from 'react';
import { useStore } from 'zustand';
import { applyQueuedActions } from '../sync/trips/queuedActions';
import { useSync } from './useAccount';

/** The reservation with the driver's unsent Start or End applied. A missing reservation is returned as it is. */
export function useReservationWithQueuedActions(reservation) {
  const trips = useStore(useSync().trips.store, (state) => state.trips);
  return useMemo(() => reservation && applyQueuedActions(reservation, trips), [reservation, trips]);
}
