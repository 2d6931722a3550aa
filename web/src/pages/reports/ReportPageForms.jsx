import { useNavigate } from 'react-router';
import { NewReportModal } from './NewReportModal';
import { ReportFormModal } from './ReportFormModal';
import { useReportDraft } from './useReportDraft';

/** The form that an ended session interrupted, or else that of a new report when `formParams` ask for one. */
export function ReportPageForms({ formParams, canWrite }) {
  const navigate = useNavigate();
  const { draft, deleteDraft } = useReportDraft();

  function openSavedReport(reportId) {
    deleteDraft();
    navigate(`/reports/${reportId}`, { replace: true });
  }

  function closeForm() {
    deleteDraft();
    formParams.clearFilters();
  }

  const formProps = { onSaved: openSavedReport, onClose: closeForm };
  if (draft)
    return <ReportFormModal title={draft.title} report={draft.report} draft={draft} {...formProps} />;
  if (!canWrite || !formParams.filters.new) return null;
  return <NewReportModal reservationId={formParams.filters.reservationId} {...formProps} />;
}
