import { Fieldset, Stack } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useFormState, useWatch } from 'react-hook-form';
import { FormModal } from '../../components/form/FormModal';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../hooks/useAccount';
import { useHistoryGuard } from '../../hooks/useHistoryGuard';
import { ConflictChoice } from './ConflictChoice';
import { PhotoField } from './PhotoField';
import { ReportFields } from './ReportFields';
import { useReportForm } from './useReportForm';

function getSubmitLabelKey(conflict, hasFailedUpload) {
  if (conflict) return conflict.keepsOwnCopy ? 'conflictChoice.keepOwn' : 'reportConflict.keepServer';
  return hasFailedUpload ? 'actions.retry' : 'reportForm.save';
}

/** `report` must stay as it was when the form opened. A new report has `version` 0. */
export function ReportFormModal({ title, report, onSaved, onClose }) {
  const { t } = useLocale();
  const { user } = useAccount();
  const { submission, uploads, selection, reservation, selectReservation, conflict, setConflict } =
    useReportForm(report, onSaved);
  const { control } = submission.form;
  useHistoryGuard(useFormState({ control }).isDirty);
  const photoIds = useWatch({ control, name: 'photoIds' });
  const hasFailedUpload = uploads.getPhotos(photoIds).some(({ error }) => error);

  return (
    <FormModal
      title={conflict ? t('reportConflict.title') : title}
      size={conflict ? 880 : 'xl'}
      submission={submission}
      submitLabel={t(getSubmitLabelKey(conflict, hasFailedUpload))}
      discardMessage={hasFailedUpload ? t('photoField.discardMessage') : undefined}
      onClose={onClose}
    >
      {conflict ? (
        <ConflictChoice
          key={conflict.serverReport.version}
          conflict={conflict}
          onChange={(keepsOwnCopy) => setConflict({ ...conflict, keepsOwnCopy })}
          onBack={() => setConflict(null)}
        />
      ) : (
        // The form closes after the uploads, which would lose whatever is typed during them.
        <Fieldset variant="unstyled" disabled={uploads.isUploading}>
          <Stack gap="lg">
            {report.approval && report.authorId === user.id && (
              <Notice message={t('reportForm.approvalWarning')} />
            )}
            <ReportFields reservation={reservation} onReservationChange={selectReservation} />
            <PhotoField uploads={uploads} selection={selection} />
          </Stack>
        </Fieldset>
      )}
    </FormModal>
  );
}
