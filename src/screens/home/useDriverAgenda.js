import { useServerNow } from '../../hooks/useServerNow';
import { useAccount } from '../../hooks/useAccount';
import { useRefreshWhileVisible } from '../../hooks/useRefreshWhileVisible';
import { useReservationWithQueuedActions } from '../../hooks/useReservationWithQueuedActions';
import { useOpenTrips } from '../trips/useMyTrips';

/** The user's `nextTrip` to drive, or null, and their `laterTrips`, with the queued Start and End applied. */
export function useDriverAgenda(dashboard) {
  const now = useServerNow();
  const { isDriver } = useAccount().user;
  const { query, reservations } = useOpenTrips({ ...useRefreshWhileVisible(), enabled: isDriver });
  // A user who is no longer a driver has no list, but may still have a trip to end.
  const dashboardTrip = useReservationWithQueuedActions(dashboard?.myTrips?.nextTrip);
  const trips = isDriver && query.data ? reservations : [dashboardTrip].filter(Boolean);

  const [nextTrip = null, ...laterTrips] = [
    ...trips.filter(({ status }) => status === 'in_progress'),
    ...trips.filter(({ status, endAt }) => status === 'assigned' && Date.parse(endAt) > now),
  ];
  return { nextTrip, laterTrips };
}
