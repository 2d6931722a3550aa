import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useMileagePrefill } from '@redlane/common/forms/useMileagePrefill';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useSaveReport } from '@redlane/common/queries/reports';
import { createReportFormSchema, getReportFormValues } from '@redlane/common/schemas/reports';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useToast } from '../../hooks/useToast';
import { createReportSaver } from './reportSaver';
import { usePhotoSelection } from './usePhotoSelection';
import { usePhotoUploads } from './usePhotoUploads';

/** Saves the text, then the photos. A conflict pauses it until the user has chosen a copy and submits again. */
function useReportSaving({ report, reservation, uploads, onSaved }) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const queryClient = useQueryClient();
  const saveMutation = useSaveReport(report.id);
  const [saver] = useState(() => createReportSaver(report.version));
  const [conflict, setConflict] = useState(null);

  /** Returns false after a conflict. */
  async function saveText(values) {
    try {
      await saver.saveReport(saveMutation.mutateAsync, values);
      setConflict(null);
      return true;
    } catch (error) {
      // The fields' errors show in the form, so only a failure that may pass keeps the choice on screen.
      if (!error.isRetryable) setConflict(null);
      if (error.code !== 'version_conflict') throw error;
      const serverReport = error.details.currentReport;
      queryClient.setQueryData(['reports', report.id], serverReport);
      const ownReport = { ...values, reservation, photos: uploads.getPhotos(values.photoIds) };
      setConflict({ ownReport, serverReport, keepsOwnCopy: true });
      return false;
    }
  }

  function finishSaving(messageKey) {
    showSuccess(t(messageKey));
    onSaved(report.id);
  }

  async function saveValues(values) {
    if (conflict && !conflict.keepsOwnCopy) return finishSaving('reportConflict.keptServer');
    if (conflict) saver.setBaseVersion(conflict.serverReport.version);
    const isSaved = (await saveText(values)) && (await uploads.uploadFiles(values.photoIds));
    if (isSaved) finishSaving(conflict ? 'reportConflict.keptPhone' : 'reportForm.saved');
  }

  return { saveValues, conflict, setConflict };
}

/** The state of ReportFormModal. */
export function useReportForm(report, draftValues, onSaved) {
  const initialValues = getReportFormValues(report);
  const schemaForm = useSchemaForm(createReportFormSchema, initialValues);
  const [reservation, setReservation] = useState(report.reservation);
  const uploads = usePhotoUploads(report.id, report.photos);
  const selection = usePhotoSelection(schemaForm.form, uploads);
  const { saveValues, conflict, setConflict } = useReportSaving({ report, reservation, uploads, onSaved });
  const submission = useFormSubmit(schemaForm, saveValues);
  const prefillMileage = useMileagePrefill(
    schemaForm.form,
    report.version === 0 ? initialValues.mileageStartKm : '',
  );

  // The defaults stay the report's, so that the restored input counts as unsaved.
  const { reset } = schemaForm.form;
  useEffect(() => {
    if (draftValues) reset(draftValues, { keepDefaultValues: true });
  }, [draftValues, reset]);

  function selectReservation(selectedReservation) {
    setReservation(selectedReservation);
    prefillMileage(selectedReservation);
  }

  return {
    // A save must wait for the files that are still being checked.
    submission: { ...submission, isSubmitting: submission.isSubmitting || selection.isAdding },
    uploads,
    selection,
    reservation,
    selectReservation,
    conflict,
    setConflict,
  };
}
