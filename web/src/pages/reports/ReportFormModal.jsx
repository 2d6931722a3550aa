import { Fieldset, Stack } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { History } from 'lucide-react';
import { useWatch } from 'react-hook-form';
import { FormModal } from '../../components/form/FormModal';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../hooks/useAccount';
import { ConflictChoice } from './ConflictChoice';
import { PhotoField } from './PhotoField';
import { ReportFields } from './ReportFields';
import { useDraftSaving } from './useReportDraft';
import { useReportForm } from './useReportForm';

function getSubmitLabelKey(conflict, hasFailedUpload) {
  if (conflict) return conflict.keepsOwnCopy ? 'conflictChoice.keepOwn' : 'reportConflict.keepServer';
  return hasFailedUpload ? 'actions.retry' : 'reportForm.save';
}

/** `report` must stay as it was when the form opened. A new report has `version` 0. `draft` is useReportDraft's. */
export function ReportFormModal({ title, report, draft, onSaved, onClose }) {
  const { t } = useLocale();
  const { user } = useAccount();
  const { submission, uploads, selection, reservation, selectReservation, conflict, setConflict } =
    useReportForm(report, draft?.values, onSaved);
  const { control } = submission.form;
  useDraftSaving({ form: submission.form, title, report, reservation });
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
            {draft && (
              <Notice
                tone="info"
                icon={History}
                title={t('reportTable.draftRestored')}
                message={draft.hasLostPhotos && t('reportTable.draftPhotosLost')}
              />
            )}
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
