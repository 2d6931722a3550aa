import { joinDetails } from '@redlane/common/format/names';
import { describeWindow } from '@redlane/common/format/reservations';
import { describeActualDuration } from '@redlane/common/format/trips';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Card, CardSection } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { ContactRow } from './ContactRow';

/** The requester, the notes, and how the trip was booked and driven. */
export function FactsCard({ reservation }) {
  const locale = useLocale();
  const { t, formatKilometers, formatTimeRange } = locale;
  const isStaff = !useAccount().user.clientId;
  const { requester, clientName, notes, assignMode, startedAt, completedAt, distanceKm } = reservation;

  return (
    <Card>
      <ContactRow contact={requester}>
        <Text variant="small" color="textTertiary">
          {joinDetails(t('reservationDetail.requester'), clientName)}
        </Text>
      </ContactRow>
      {notes !== '' && (
        <CardSection>
          <Text color="textTertiary">{t('reservation.fields.notes')}</Text>
          <Text selectable>{notes}</Text>
        </CardSection>
      )}
      <CardSection>
        <DetailRow label={t('reservationDetail.bookedTime')} value={describeWindow(locale, reservation)} />
        {completedAt && (
          <DetailRow
            label={t('reservationDetail.actualTime')}
            value={joinDetails(
              formatTimeRange(startedAt, completedAt),
              describeActualDuration(locale, reservation),
            )}
          />
        )}
        {distanceKm !== null && (
          <DetailRow label={t('reservationDetail.distance')} value={formatKilometers(distanceKm)} />
        )}
        {isStaff && (
          <DetailRow label={t('reservation.fields.assignMode')} value={t(`assignModes.${assignMode}`)} />
        )}
      </CardSection>
    </Card>
  );
}
