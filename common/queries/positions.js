import { useQuery } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import { getTrack, listVehiclePositions } from '../api/positions';

export const POSITION_POLL_INTERVAL_MS = 10_000;

/** Polls while `enabled`. A map that is not visible passes false and keeps the last positions. */
export function useVehiclePositions(options) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['vehiclePositions'],
    queryFn: () => listVehiclePositions(client),
    refetchInterval: POSITION_POLL_INTERVAL_MS,
    ...options,
  });
}

/** Polls while `isLive`, which a caller sets for a trip in progress. */
export function useTrack(reservationId, { enabled = true, isLive = false } = {}) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['tracks', reservationId],
    queryFn: () => getTrack(client, reservationId),
    enabled,
    refetchInterval: isLive && POSITION_POLL_INTERVAL_MS,
  });
}
