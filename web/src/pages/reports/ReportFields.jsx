import { REPORT_TYPE_VALUES } from '@redlane/common/api/generated/constants';
import { formatReservationNumber, formatRoute, joinDetails } from '@redlane/common/format/names';
import { getReportFieldLabel } from '@redlane/common/format/reportDifferences';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useLinkableReservations } from '@redlane/common/queries/reports';
import { useWatch } from 'react-hook-form';
import { DateTimeField } from '../../components/form/dateFields';
import { FieldRow, MultilineField, SegmentedField, TextField } from '../../components/form/fields';
import { RecordField, RecordSelect } from '../../components/form/RecordSelect';

function ReservationField({ reservation, onChange }) {
  const { t, formatDateTime } = useLocale();

  function describeReservation({ number, startAt, vehicle, pickupAddress, destAddress }) {
    return {
      label: joinDetails(formatReservationNumber({ number }), formatDateTime(startAt), vehicle?.plate),
      description: formatRoute({ pickupAddress, destAddress }),
    };
  }

  return (
    <RecordField
      component={RecordSelect}
      name="reservationId"
      label={t('report.reservationId')}
      isOptional
      useRecords={useLinkableReservations}
      describeRecord={describeReservation}
      emptyLabel={t('form.none')}
      valueLabel={reservation ? formatReservationNumber(reservation) : t('report.reservationId')}
      onRecordChange={onChange}
    />
  );
}

/** Every field but the photos. `reservation` is the record of the form's `reservationId`. */
export function ReportFields({ reservation, onReservationChange }) {
  const { t } = useLocale();
  const type = useWatch({ name: 'type' });
  const typeOptions = REPORT_TYPE_VALUES.map((value) => ({ value, label: t(`reportType.${value}`) }));
  const mileageProps = { inputMode: 'numeric', rightSection: t('units.km'), isOptional: true };

  return (
    <>
      <FieldRow>
        <TextField name="title" label={t('report.title')} data-autofocus />
        <SegmentedField name="type" label={t('report.type')} options={typeOptions} />
      </FieldRow>
      <MultilineField name="body" label={getReportFieldLabel(t, 'body', { type })} minRows={4} />
      <FieldRow>
        <DateTimeField name="startedAt" label={t('report.startedAt')} />
        <DateTimeField name="endedAt" label={t('report.endedAt')} isOptional />
      </FieldRow>
      <FieldRow>
        <ReservationField reservation={reservation} onChange={onReservationChange} />
        <TextField name="signatureName" label={t('reportForm.signatureName')} isOptional />
      </FieldRow>
      <FieldRow>
        <TextField name="mileageStartKm" label={t('report.mileageStartKm')} {...mileageProps} />
        <TextField name="mileageEndKm" label={t('report.mileageEndKm')} {...mileageProps} />
      </FieldRow>
    </>
  );
}
