import { formatReservationNumber, formatRoute, joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { SelectField } from '../../components/form/SelectField';
import { useSearchText } from '../../hooks/useSearchText';
import { useReservationChoices } from './useReservationChoices';

/** `onSelect` gets the chosen reservation, or null. */
export function ReservationField({ initialReservation, onSelect }) {
  const { t, formatDateTime } = useLocale();
  const search = useSearchText();
  const { reservations, query } = useReservationChoices(search.q);
  const options = reservations.map((reservation) => ({
    value: reservation.id,
    label: formatReservationNumber(reservation),
    description: [
      joinDetails(formatDateTime(reservation.startAt), reservation.vehicle?.plate),
      formatRoute(reservation),
    ].join('\n'),
    reservation,
  }));
  const noneOption = { value: null, label: t('reportForm.noReservation'), reservation: null };

  return (
    <SelectField
      name="reservationId"
      label={t('report.reservationId')}
      initialLabel={initialReservation ? formatReservationNumber(initialReservation) : undefined}
      options={search.q ? options : [noneOption, ...options]}
      query={query}
      search={search}
      onSelect={(option) => onSelect(option.reservation)}
    />
  );
}
