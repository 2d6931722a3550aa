import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import {
  assignReservation,
  listCandidates,
  reassignReservations,
  unassignReservation,
} from '../api/assignment';
import { listReservations } from '../api/reservations';
import { useReservationMutation, useReservations } from './reservations';

/** Availability changes by the minute, so nothing is kept once the sheet closes. */
export function useCandidates(reservationId, { q, limit } = {}, options) {
  const client = useApiClient();
  const query = { q: q || undefined, limit };
  return useQuery({
    queryKey: ['candidates', reservationId, query],
    queryFn: () => listCandidates(client, reservationId, query),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isPersisted: false },
    ...options,
  });
}

export function useAssignReservation(reservationId) {
  return useReservationMutation((client, values) => assignReservation(client, reservationId, values));
}

export function useUnassignReservation(reservationId) {
  return useReservationMutation((client, values) => unassignReservation(client, reservationId, values));
}

function buildAffectedFilters(resource) {
  return { ...resource, alert: resource.vehicleId ? 'vehicle_unavailable' : 'driver_unavailable' };
}

/** The trips that `{ vehicleId }` or `{ driverId }` can no longer take: those that useReassignReservations tries. */
export function useAffectedReservations(resource, options) {
  return useReservations(buildAffectedFilters(resource), options);
}

/** Returns a function that asks the server whether `{ vehicleId }` or `{ driverId }` has any such trip. */
export function useCheckAffectedReservations() {
  const client = useApiClient();

  return async function checkAffectedReservations(resource) {
    const { items } = await listReservations(client, { ...buildAffectedFilters(resource), limit: 1 });
    return items.length > 0;
  };
}

export function useReassignReservations() {
  const client = useApiClient();
  return useMutation({ mutationFn: (resource) => reassignReservations(client, resource) });
}
