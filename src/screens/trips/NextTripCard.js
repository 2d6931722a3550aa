import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReservationWithQueuedActions } from '../../hooks/useReservationWithQueuedActions';
import { TripCard } from './TripCard';

/** The driver's trip in progress or next trip, with its button. */
export function NextTripCard({ reservation }) {
  const { t, getDate, formatRelativeDay } = useLocale();
  const trip = useReservationWithQueuedActions(reservation);
  const heading =
    trip.status === 'in_progress'
      ? t('myTrips.current')
      : joinDetails(t('myTrips.next'), formatRelativeDay(getDate(trip.startAt)));

  return <TripCard reservation={trip} heading={heading} hasButton />;
}
