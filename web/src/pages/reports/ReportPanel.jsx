import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReport } from '@redlane/common/queries/reports';
import { useState } from 'react';
import { DetailPanel } from '../../components/DetailPanel';
import { QueryState } from '../../components/QueryState';
import { useAccount } from '../../hooks/useAccount';
import { ReportActions } from './ReportActions';
import { ReportContent } from './ReportContent';
import { ReportFormModal } from './ReportFormModal';

export function ReportPanel({ reportId, onClose }) {
  const { t } = useLocale();
  const { user } = useAccount();
  const reportQuery = useReport(reportId);
  const report = reportQuery.error?.isAccessDenied ? undefined : reportQuery.data;
  // The form keeps the version that it opened with, so that a change by someone else ends in a conflict.
  const [editedReport, setEditedReport] = useState(null);
  const closeForm = () => setEditedReport(null);

  const actions = report && (
    <ReportActions report={report} onEdit={() => setEditedReport(report)} onRefused={reportQuery.refetch} />
  );

  return (
    <DetailPanel title={report?.title} footer={actions} onClose={onClose}>
      <QueryState query={reportQuery}>{() => <ReportContent report={report} />}</QueryState>
      {editedReport && (
        <ReportFormModal
          title={t(editedReport.authorId === user.id ? 'reportForm.editTitle' : 'reportForm.correctTitle')}
          report={editedReport}
          onSaved={closeForm}
          onClose={closeForm}
        />
      )}
    </DetailPanel>
  );
}
