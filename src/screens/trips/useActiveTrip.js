import { estimateProgress } from '@redlane/common/map/travel';
import { POSITION_POLL_INTERVAL_MS } from '@redlane/common/queries/positions';
import { useReservation } from '@redlane/common/queries/reservations';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServerNow } from '../../hooks/useServerNow';
import { useAccount, useSync } from '../../hooks/useAccount';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useReservationWithQueuedActions } from '../../hooks/useReservationWithQueuedActions';

const NO_TRACK_POINTS = [];

/**
 * The trip as the phone knows it: the server's copy or the queue's, with the queued actions applied and its
 * `progress` estimated from the phone's own newest position. `reservation` is undefined while there is no copy.
 */
export function useActiveTrip(reservationId) {
  const { trips } = useSync();
  const { averageSpeedKmh } = useAccount().organization;
  const now = useServerNow();
  const trip = useStore(trips.store, (state) =>
    state.trips.find(({ reservation }) => reservation.id === reservationId),
  );
  const isActive = trip?.isOver === false;
  const trackPoints = useStore(trips.positionStore, (state) =>
    state.reservationId === reservationId ? state.trackPoints : NO_TRACK_POINTS,
  );
  const isPolled = useIsScreenVisible() && isActive;
  const query = useReservation(reservationId, { refetchInterval: isPolled && POSITION_POLL_INTERVAL_MS });
  const knownCopy = query.error?.isAccessDenied ? undefined : (query.data ?? trip?.reservation);
  const reservation = useReservationWithQueuedActions(knownCopy);
  const isRunning = reservation?.status === 'in_progress';

  useEffect(() => {
    if (isRunning !== isActive) trips.requestServerCheck();
  }, [trips, isRunning, isActive]);

  function getProgress() {
    // An estimate from the last position before sharing stopped would never change.
    if (!reservation.positionShared) return null;
    const position = trackPoints.at(-1);
    return position
      ? estimateProgress(reservation, position, { averageSpeedKmh, now })
      : reservation.progress;
  }

  const shownReservation = isRunning ? { ...reservation, progress: getProgress() } : reservation;
  return { query, trip, reservation: shownReservation, trackPoints };
}
