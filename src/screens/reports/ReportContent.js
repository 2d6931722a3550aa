import { useNavigation } from '@react-navigation/native';
import { formatReservationNumber, formatRoute, joinDetails } from '@redlane/common/format/names';
import { formatReportField, getReportFieldLabel } from '@redlane/common/format/reportDifferences';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReservation } from '@redlane/common/queries/reservations';
import Route from 'lucide-react-native/icons/route';
import { Card, CardSection } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { PhotoGrid } from './PhotoGrid';
import { usePhotoSources } from './usePhotoSources';

const DETAIL_FIELDS = ['startedAt', 'endedAt', 'mileageStartKm', 'mileageEndKm', 'signatureName'];

function TitledSection({ title, children }) {
  return (
    <CardSection>
      <Text role="heading" variant="small" weight="semibold" color="textSecondary">
        {title}
      </Text>
      {children}
    </CardSection>
  );
}

/** Leads to the reservation only when the user may read it. */
function ReservationLink({ reservation }) {
  const navigation = useNavigation();
  const { data, error } = useReservation(reservation.id);
  const trip = error?.isAccessDenied ? undefined : data;

  return (
    <ListRow
      leading={<IconTile icon={Route} />}
      title={joinDetails(formatReservationNumber(reservation), reservation.plate)}
      subtitle={trip && formatRoute(trip)}
      onPress={trip && (() => navigation.navigate('ReservationDetail', { reservationId: trip.id }))}
    />
  );
}

export function ReportContent({ report }) {
  const locale = useLocale();
  const { t } = locale;
  const photos = usePhotoSources(report.id, report.photoIds, report.photos);
  const hasBody = report.body !== '';

  return (
    <>
      {(hasBody || photos.length > 0) && (
        <Card>
          {hasBody && (
            <TitledSection title={getReportFieldLabel(t, 'body', report)}>
              <Text variant="control" selectable>
                {report.body}
              </Text>
            </TitledSection>
          )}
          {photos.length > 0 && (
            <TitledSection title={t('report.photoCount', { count: photos.length })}>
              <PhotoGrid photos={photos} columnCount={3} />
            </TitledSection>
          )}
        </Card>
      )}
      <Card>
        <CardSection>
          {DETAIL_FIELDS.filter((field) => report[field] !== null).map((field) => (
            <DetailRow
              key={field}
              label={getReportFieldLabel(t, field, report)}
              value={formatReportField(report, field, locale)}
            />
          ))}
        </CardSection>
        {report.reservation && <ReservationLink reservation={report.reservation} />}
      </Card>
    </>
  );
}
