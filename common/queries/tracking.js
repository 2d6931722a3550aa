import { useMutation, useQuery } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import {
  createTrackingLink,
  getTrackedTrip,
  getTrackingLinkStatus,
  revokeTrackingLinks,
} from '../api/tracking';
import { POSITION_POLL_INTERVAL_MS } from './positions';

const IDLE_POLL_INTERVAL_MS = 30_000;

export function useTrackingLinkStatus(reservationId, options) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['trackingLinks', reservationId],
    queryFn: () => getTrackingLinkStatus(client, reservationId),
    ...options,
  });
}

export function useCreateTrackingLink(reservationId) {
  const client = useApiClient();
  return useMutation({ mutationFn: () => createTrackingLink(client, reservationId) });
}

export function useRevokeTrackingLinks(reservationId) {
  const client = useApiClient();
  return useMutation({ mutationFn: () => revokeTrackingLinks(client, reservationId) });
}

function getPollInterval({ state: { data, error } }) {
  if (data === null) return false;
  return error || data?.status === 'in_progress' ? POSITION_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
}

/** `data` is null once the link has been refused. */
export function buildTrackedTripQuery(client, token) {
  return {
    queryKey: ['trackedTrip', token],
    queryFn: () =>
      getTrackedTrip(client, token).catch((error) => (error.isNotFound ? null : Promise.reject(error))),
  };
}

/** Polls while the page is visible. */
export function useTrackedTrip(token) {
  return useQuery({ ...buildTrackedTripQuery(useApiClient(), token), refetchInterval: getPollInterval });
}
