import { REPORT_TYPE_VALUES } from '@redlane/common/api/generated/constants';
import { getReportFieldLabel } from '@redlane/common/format/reportDifferences';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FieldRow } from '../../components/form/Field';
import { FormLayout } from '../../components/form/FormLayout';
import { SegmentedField } from '../../components/form/SegmentedField';
import { SubmitError } from '../../components/form/SubmitError';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAccount } from '../../hooks/useAccount';
import { DeleteDraftButton, DraftStatus } from './DraftControls';
import { PhotoField } from './PhotoField';
import { ReservationField } from './ReservationField';
import { usePhotoImport } from './usePhotoImport';
import { useReportEntry } from './usePhoneReports';
import { useReportForm } from './useReportForm';

function ContentFields() {
  const { t } = useLocale();
  const type = useWatch({ name: 'type' });
  const typeOptions = REPORT_TYPE_VALUES.map((value) => ({ value, label: t(`reportType.${value}`) }));
  const mileageProps = { inputMode: 'numeric', unit: t('units.km') };

  return (
    <>
      <SegmentedField name="type" label={t('report.type')} isLabelHidden options={typeOptions} />
      <TextField name="title" label={t('report.title')} />
      <TextField name="body" label={getReportFieldLabel(t, 'body', { type })} multiline />
      <FieldRow>
        <DateTimeField name="startedAt" label={t('report.startedAt')} />
        <DateTimeField name="endedAt" label={t('report.endedAt')} isOptional />
      </FieldRow>
      <FieldRow>
        <TextField name="mileageStartKm" label={t('report.mileageStartKm')} {...mileageProps} />
        <TextField name="mileageEndKm" label={t('report.mileageEndKm')} {...mileageProps} />
      </FieldRow>
    </>
  );
}

/** `report` is the merged report that `initialState` was taken from, and is missing for a new one. */
export function ReportForm({ reportId, report, initialState, title }) {
  const { t } = useLocale();
  const { user } = useAccount();
  const { submission, draft, selectReservation } = useReportForm(reportId, initialState);
  const photoImport = usePhotoImport({ form: submission.form, reportId, storeDraft: draft.storeDraft });
  const hasDraft = Boolean(useReportEntry(reportId)?.draft);

  const footer = (
    <>
      <SubmitError submission={submission} />
      {draft.hasFailed && !submission.submitError && (
        <Notice isAnnounced tone="danger" message={t('errors.storage_write_failed')} />
      )}
      <Button
        label={t('reportForm.save')}
        onPress={submission.submitForm}
        isBusy={submission.isSubmitting || photoImport.busySource !== null}
      />
    </>
  );

  return (
    <FormLayout form={submission.form} footer={footer} offlineMessage={t('reportForm.offlineMessage')}>
      <ScreenHeader
        title={title}
        right={(hasDraft || draft.hasFailed) && <DraftStatus hasFailed={draft.hasFailed} />}
      />
      {report?.approval && report.authorId === user.id && (
        <Notice message={t('reportForm.approvalWarning')} />
      )}
      <ContentFields />
      <PhotoField reportId={reportId} serverPhotos={report?.photos} photoImport={photoImport} />
      <FieldRow>
        <ReservationField initialReservation={initialState.reservation} onSelect={selectReservation} />
        <TextField
          name="signatureName"
          label={t('reportForm.signatureName')}
          icon={PenLine}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </FieldRow>
      {hasDraft && (
        <DeleteDraftButton
          reportId={reportId}
          isWholeReport={initialState.isNew || initialState.savedValues === null}
          closeDraft={draft.closeDraft}
        />
      )}
    </FormLayout>
  );
}
