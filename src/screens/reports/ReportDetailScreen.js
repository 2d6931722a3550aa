import { useNavigation } from '@react-navigation/native';
import { useReportApproval } from '@redlane/common/hooks/useReportApproval';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QueryErrorNotice } from '../../components/QueryError';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { useSync } from '../../hooks/useAccount';
import { useIsOffline } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { describeSyncError } from './describeSyncError';
import { ReportContent } from './ReportContent';
import { ReportSummaryCard } from './ReportSummaryCard';
import { ReportVersions } from './ReportVersions';
import { useMergedReport } from './usePhoneReports';

/** Explains every state but `synced`. */
function SyncStateNotice({ report }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { reports } = useSync();
  const { showError } = useToast();
  const navigateTo = (screenName) => navigation.navigate(screenName, { reportId: report.id });

  if (report.syncState === 'conflict') {
    const action = { actionLabel: t('reportList.chooseCopy'), onAction: () => navigateTo('ReportConflict') };
    return (
      <Notice tone="danger" icon={GitCompareArrows} message={t('reportList.editedElsewhere')} {...action} />
    );
  }
  if (report.syncError) {
    const action = {
      actionLabel: t('actions.retry'),
      onAction: () => reports.retryReport(report.id).catch(showError),
    };
    return (
      <Notice
        tone="danger"
        title={t('reportDetail.notSent')}
        message={describeSyncError(t, report)}
        {...action}
      />
    );
  }
  if (report.hasDraft) {
    const action = { actionLabel: t('reportList.continue'), onAction: () => navigateTo('ReportForm') };
    return <Notice tone="info" icon={Smartphone} message={t('reportList.unsavedChanges')} {...action} />;
  }
  if (report.syncState === 'synced') return null;
  const message = t(report.hasUnsentEdit ? 'reportDetail.waitingToSync' : 'reportDetail.photosOnTheirWay');
  return <Notice icon={Clock} message={message} />;
}

function ApproveBar({ report, onRefused }) {
  const { t } = useLocale();
  const { showSuccess, showError } = useToast();
  const { approveReport, isApproving } = useReportApproval(report, { showSuccess, showError, onRefused });

  return (
    <BottomBar>
      <Button
        variant="success"
        icon={BadgeCheck}
        label={t('reportDetail.approve')}
        isBusy={isApproving}
        isDisabled={useIsOffline()}
        onPress={approveReport}
      />
    </BottomBar>
  );
}

export function ReportDetailScreen({ route }) {
  const { t } = useLocale();
  const query = useMergedReport(route.params.reportId);
  const shownReport = query.error?.isAccessDenied ? undefined : query.data;
  const canApprove = Boolean(shownReport?.allowedActions.includes('approve') && !shownReport.hasUnsentEdit);

  return (
    <Screen
      offlineMessage={t(canApprove ? 'reportDetail.needsConnection' : 'reportDetail.pdfNeedsConnection')}
    >
      <QueryState query={query}>
        {(report) => (
          <ScrollContent>
            <QueryErrorNotice query={query} />
            <SyncStateNotice report={report} />
            <ReportSummaryCard report={report} />
            <ReportContent report={report} />
            {report.version > 1 && <ReportVersions reportId={report.id} />}
          </ScrollContent>
        )}
      </QueryState>
      {canApprove && <ApproveBar report={shownReport} onRefused={query.refetch} />}
    </Screen>
  );
}
