import { formatReservationNumber, joinDetails, omitSharedLocality } from '@redlane/common/format/names';
import { describeWindow } from '@redlane/common/format/reservations';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { StatusBadge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useReservationWithQueuedActions } from '../../hooks/useReservationWithQueuedActions';

/** A reservation as one row of a Card, with its day. `onPress` gets the reservation. */
export function ReservationRow({ reservation: cachedReservation, onPress }) {
  const reservation = useReservationWithQueuedActions(cachedReservation);
  const locale = useLocale();
  const route = omitSharedLocality([reservation.pickupAddress, reservation.destAddress]).join(' → ');

  return (
    <ListRow
      title={describeWindow(locale, reservation)}
      subtitle={joinDetails(formatReservationNumber(reservation), route)}
      trailing={<StatusBadge status={reservation.status} />}
      onPress={() => onPress(reservation)}
    />
  );
}
