import { getTripGeometry } from '@redlane/common/map/tripGeometry';
import { useTrack } from '@redlane/common/queries/positions';
import { useMemo } from 'react';

/** getTripGeometry with the server's track, which live updates extend. Null without a reservation. */
export function useTripGeometry(reservation) {
  const trackPoints = useTrack(reservation?.id, { enabled: Boolean(reservation?.startedAt) }).data
    ?.trackPoints;
  return useMemo(
    () => (reservation ? getTripGeometry(reservation, { trackPoints }) : null),
    [reservation, trackPoints],
  );
}
