import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import {
  assignReservation,
  listCandidates,
  reassignReservations,
  unassignReservation,
} from '../api/assignment';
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

/** The trips that `{ vehicleId }` or `{ driverId }` can no longer take: those that useReassignReservations tries. */
export function useAffectedReservations(resource, options) {
  const alert = resource.vehicleId ? 'vehicle_unavailable' : 'driver_unavailable';
  return useReservations({ ...resource, alert }, options);
}

export function useReassignReservations() {
  const client = useApiClient();
  return useMutation({ mutationFn: (resource) => reassignReservations(client, resource) });
}
