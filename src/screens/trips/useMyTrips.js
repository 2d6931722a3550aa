import { useReservations } from '@redlane/common/queries/reservations';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount, useSync } from '../../hooks/useAccount';
import { applyQueuedActions } from '../../sync/trips/queuedActions';

const OPEN_STATUSES = ['assigned', 'in_progress'];
const FINAL_STATUSES = ['completed', 'cancelled'];

const compareStartTimes = (first, second) => Date.parse(first.startAt) - Date.parse(second.startAt);

/** The driver's trips in `statuses`, with the queued ones that the server does not list there yet. */
function useDriverTrips(statuses, order, queryOptions) {
  const { user } = useAccount();
  const trips = useStore(useSync().trips.store, (state) => state.trips);
  const query = useReservations({ driverId: user.id, status: statuses.join(), order }, queryOptions);

  const reservations = useMemo(() => {
    const queuedTrips = trips.filter((trip) => !trip.isOver || trip.endRequest);
    const copies = [...queuedTrips.map((trip) => trip.reservation), ...(query.data ?? [])];
    return [...new Map(copies.map((copy) => [copy.id, copy])).values()]
      .map((reservation) => applyQueuedActions(reservation, trips))
      .filter(({ status }) => statuses.includes(status))
      .sort((first, second) => compareStartTimes(first, second) * (order === 'asc' ? 1 : -1));
  }, [query.data, trips, statuses, order]);

  return { query, reservations };
}

/** The trips in progress or to come, soonest first. */
export function useOpenTrips(queryOptions) {
  return useDriverTrips(OPEN_STATUSES, 'asc', queryOptions);
}

/** The completed and cancelled trips, newest first. */
export function usePastTrips() {
  return useDriverTrips(FINAL_STATUSES, 'desc');
}
