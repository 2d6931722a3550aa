import { useServerNow } from '../../components/map/useServerNow';
import { useReservationWithQueuedActions } from '../../hooks/useReservationWithQueuedActions';
import { isTripOpen, useOpenTrips } from '../trips/useMyTrips';

/** The user's `nextTrip` to drive, or null, and their `laterTrips`, with the queued Start and End applied. */
export function useDriverAgenda(dashboard) {
  const now = useServerNow();
  // TripMonitor keeps this list current.
  const { reservations } = useOpenTrips({ enabled: false });
  const dashboardTrip = useReservationWithQueuedActions(dashboard?.myTrips?.nextTrip);
  const listedIds = reservations.map(({ id }) => id);
  // The dashboard may know of a new trip before the list does.
  const isDashboardTripNew =
    dashboardTrip && isTripOpen(dashboardTrip) && !listedIds.includes(dashboardTrip.id);
  const trips = isDashboardTripNew ? [dashboardTrip, ...reservations] : reservations;

  const [nextTrip = null, ...laterTrips] = [
    ...trips.filter(({ status }) => status === 'in_progress'),
    ...trips.filter(({ status, endAt }) => status === 'assigned' && Date.parse(endAt) > now),
  ];
  return { nextTrip, laterTrips };
}
