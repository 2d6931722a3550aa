import { formatReservationNumber, formatRoute, joinDetails } from '@redlane/common/format/names';
import { describeWindow } from '@redlane/common/format/reservations';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Link } from 'react-router';
import { StatusBadge } from '../../components/Badge';
import { StackedCell } from '../../components/DataTable';
import classes from './ReservationRow.module.css';

/** A link to a reservation, for a panel or a dialog. `trailing` replaces the status badge. */
export function ReservationRow({ reservation, trailing }) {
  const locale = useLocale();
  const route = formatRoute(reservation);

  return (
    <Link to={`/reservations/${reservation.id}`} className={classes.row}>
      <StackedCell
        primary={describeWindow(locale, reservation)}
        secondary={joinDetails(formatReservationNumber(reservation), route)}
      />
      {trailing ?? <StatusBadge status={reservation.status} />}
    </Link>
  );
}
