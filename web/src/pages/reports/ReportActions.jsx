import { Button } from '@mantine/core';
import { useApiClient } from '@redlane/common/api/ApiClientContext';
import { downloadReportPdf } from '@redlane/common/api/reports';
import { useReportApproval } from '@redlane/common/hooks/useReportApproval';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Check, Download } from 'lucide-react';
import { useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useToast } from '../../hooks/useToast';
import { saveFile } from '../../runtime/files';

function savePdfFile({ bytes, fileName }) {
  saveFile({ blob: new Blob([bytes], { type: 'application/pdf' }), fileName });
}

function PdfButton({ reportId }) {
  const { t, language } = useLocale();
  const client = useApiClient();
  const { showError } = useToast();
  const [isDownloading, setIsDownloading] = useState(false);

  async function downloadPdf() {
    setIsDownloading(true);
    await downloadReportPdf(client, reportId, language).then(savePdfFile, showError);
    setIsDownloading(false);
  }

  return (
    <Button
      variant="default"
      px="md"
      mr="auto"
      aria-label={t('reportPanel.downloadPdf')}
      leftSection={<Download size={16} />}
      loading={isDownloading}
      onClick={downloadPdf}
    >
      {t('reportPanel.pdf')}
    </Button>
  );
}

function ApproveButton({ report, onRefused }) {
  const { t } = useLocale();
  const { showSuccess, showError } = useToast();
  const { approveReport, isApproving } = useReportApproval(report, { showSuccess, showError, onRefused });

  return (
    <Button
      color="green"
      px="md"
      leftSection={<Check size={16} />}
      loading={isApproving}
      onClick={approveReport}
    >
      {t('reportPanel.approve')}
    </Button>
  );
}

export function ReportActions({ report, onEdit, onRefused }) {
  const { t } = useLocale();
  const { user } = useAccount();

  return (
    <>
      <PdfButton reportId={report.id} />
      {report.allowedActions.includes('edit') && (
        <Button variant="default" px="md" onClick={onEdit}>
          {t(report.authorId === user.id ? 'actions.edit' : 'reportDetail.correct')}
        </Button>
      )}
      {report.allowedActions.includes('approve') && <ApproveButton report={report} onRefused={onRefused} />}
    </>
  );
}
