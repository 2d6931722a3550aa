import { useLocale } from '../locales/LocaleProvider';
import { useApproveReport } from '../queries/reports';

/** Approves the version on screen. `onRefused` should fetch the report again, because it may have changed. */
export function useReportApproval({ id, version }, { showSuccess, showError, onRefused }) {
  const { t } = useLocale();
  const approveMutation = useApproveReport(id);

  async function approveReport() {
    try {
      await approveMutation.mutateAsync(version);
      showSuccess(t('reportDetail.approvedToast'));
    } catch (error) {
      showError(error);
      onRefused();
    }
  }

  return { approveReport, isApproving: approveMutation.isPending };
}
