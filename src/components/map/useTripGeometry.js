import { getTripGeometry } from '@redlane/common/map/tripGeometry';
import { useTrack } from '@redlane/common/queries/positions';
import { useMemo } from 'react';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

/** getTripGeometry with the server's track, which is polled during the trip. Null without a reservation. */
export function useTripGeometry(reservation, localTrackPoints) {
  const isVisible = useIsScreenVisible();
  const isLive = reservation?.status === 'in_progress';
  const hasStarted = isLive || Boolean(reservation?.startedAt);
  const trackPoints = useTrack(reservation?.id, { enabled: isVisible && hasStarted, isLive }).data
    ?.trackPoints;

  return useMemo(
    () => (reservation ? getTripGeometry(reservation, { trackPoints, localTrackPoints }) : null),
    [reservation, trackPoints, localTrackPoints],
  );
}
