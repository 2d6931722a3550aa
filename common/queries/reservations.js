import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import { LIMITS } from '../api/generated/constants';
import {
  cancelReservation,
  countReservations,
  getReservation,
  getTimeline,
  getTravelEstimate,
  listReservations,
} from '../api/reservations';
import { cancelFollowingOccurrences } from '../api/series';
import { completeTrip } from '../api/trips';
import { startFromListedRecord } from './listedRecord';
import { usePagedQuery } from './usePagedQuery';

export function useReservations(filters, options) {
  return usePagedQuery(['reservations'], listReservations, filters, options);
}

/** Runs only when `filters` hold `date`, `month`, `seriesId`, or `fromDate` and `toDate`. Every status is counted. */
export function useReservationCounts({ status, order, ...filters }, options) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['reservationCounts', filters],
    queryFn: () => countReservations(client, filters),
    enabled: Boolean(
      filters.date || filters.month || filters.seriesId || (filters.fromDate && filters.toDate),
    ),
    ...options,
  });
}

export function useReservation(reservationId, options) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['reservations', reservationId],
    queryFn: () => getReservation(client, reservationId),
    ...startFromListedRecord(useQueryClient(), ['reservations'], reservationId),
    ...options,
  });
}

/** `data` is the entries, oldest first. */
export function useTimeline(reservationId, options) {
  const listEntries = (client, query) => getTimeline(client, reservationId, query);
  return usePagedQuery(['timeline', reservationId], listEntries, { limit: LIMITS.maxPageSize }, options);
}

/** Runs once both `{ lat, lng }` points are known. */
export function useTravelEstimate(pickup, destination) {
  const client = useApiClient();
  const query = {
    pickupLat: pickup?.lat,
    pickupLng: pickup?.lng,
    destLat: destination?.lat,
    destLng: destination?.lng,
  };
  return useQuery({
    queryKey: ['travelEstimate', query],
    queryFn: () => getTravelEstimate(client, query),
    enabled: Boolean(pickup && destination),
  });
}

/** A write that answers with a reservation. The detail's cache takes it, and also the one of a version conflict. */
export function useReservationMutation(sendRequest, selectReservation = (response) => response) {
  const client = useApiClient();
  const queryClient = useQueryClient();

  function cacheReservation(reservation) {
    if (reservation) queryClient.setQueryData(['reservations', reservation.id], reservation);
  }

  return useMutation({
    mutationFn: (values) => sendRequest(client, values),
    onSuccess: (response) => cacheReservation(selectReservation(response)),
    onError: (error) => cacheReservation(error.details?.currentReservation),
  });
}

/** `saver` comes from createReservationSaver, and lives as long as the form. */
export function useSaveReservation(saver) {
  return useReservationMutation(saver.saveReservation, (outcome) => outcome.reservation);
}

export function useCancelReservation(reservationId) {
  return useReservationMutation((client, values) => cancelReservation(client, reservationId, values));
}

export function useCancelFollowingOccurrences(reservationId) {
  return useReservationMutation(
    (client, values) => cancelFollowingOccurrences(client, reservationId, values),
    (seriesResult) => seriesResult.reservation,
  );
}

/** A dispatcher's completion. A driver's End goes through the phone's queue instead. */
export function useCompleteReservation(reservationId) {
  return useReservationMutation((client, { version }) =>
    completeTrip(client, reservationId, {}, `version-${version}`),
  );
}
