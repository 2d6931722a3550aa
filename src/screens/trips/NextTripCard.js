import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useServerNow } from '../../components/map/useServerNow';
import { useReservationWithQueuedActions } from '../../hooks/useReservationWithQueuedActions';
import { TripCard } from './TripCard';
import { isTripOpen, useOpenTrips } from './useMyTrips';

/**
 * The driver's trip in progress, or else `reservation`, which may be null. When that one was ended offline, the card
 * moves on to the following trip. It renders nothing without a trip.
 */
export function NextTripCard({ reservation }) {
  const { t, getDate, formatRelativeDay } = useLocale();
  const now = useServerNow();
  const givenTrip = useReservationWithQueuedActions(reservation);
  const openTrips = useOpenTrips({ enabled: false }).reservations;
  const runningTrip = openTrips.find(({ status }) => status === 'in_progress');
  const followingTrip = openTrips.find(({ endAt }) => Date.parse(endAt) > now);
  const trip = runningTrip ?? (givenTrip && isTripOpen(givenTrip) ? givenTrip : followingTrip);
  if (!trip) return null;

  const heading =
    trip.status === 'in_progress'
      ? t('myTrips.current')
      : joinDetails(t('myTrips.next'), formatRelativeDay(getDate(trip.startAt)));
  return <TripCard reservation={trip} heading={heading} hasButton />;
}
