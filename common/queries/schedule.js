import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import { unassignReservation } from '../api/assignment';
import { getSchedule, moveReservation } from '../api/schedule';
import { useReservationMutation } from './reservations';

export function useSchedule(date) {
  const client = useApiClient();
  return useQuery({ queryKey: ['schedule', { date }], queryFn: () => getSchedule(client, date) });
}

/** The trip with `changes`. Its legs are unknown until the schedule is fetched again. */
export function patchScheduleTrip(trip, changes) {
  const patchedTrip = { ...trip, ...changes };
  return { ...patchedTrip, occupiedUntil: patchedTrip.endAt, vehicleLeg: null, driverLeg: null };
}

function sendMove(client, { trip: { id, version }, values }) {
  return values
    ? moveReservation(client, id, { version, ...values })
    : unassignReservation(client, id, { version });
}

/**
 * Returns a function that moves a `trip` to `values`, or unassigns it when they are null, and resolves to the
 * reservation. The cached schedule takes the result at once, so that the trip does not jump back before the refetch.
 */
export function useMoveScheduleTrip() {
  const queryClient = useQueryClient();
  const { mutateAsync } = useReservationMutation(sendMove);

  return async function moveScheduleTrip(trip, values) {
    const reservation = await mutateAsync({ trip, values });
    const patchTrip = (cached) => (cached.id === trip.id ? patchScheduleTrip(cached, reservation) : cached);
    queryClient.setQueriesData(
      { queryKey: ['schedule'] },
      (schedule) => schedule && { ...schedule, trips: schedule.trips.map(patchTrip) },
    );
    return reservation;
  };
}
