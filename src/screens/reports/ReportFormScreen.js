import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReservation } from '@redlane/common/queries/reservations';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonFields } from '../../components/Skeleton';
import { useAccount } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import { getExistingFormState, getNewFormState } from './initialFormState';
import { ReportForm } from './ReportForm';
import { isNeverSaved, useMergedReport, useReportEntry } from './usePhoneReports';

function NewReportForm({ reservationId = null }) {
  const { t } = useLocale();
  const { device, connectionStore } = useRuntime();
  const { data: reservation } = useReservation(reservationId, { enabled: reservationId !== null });
  const [reportId] = useState(() => device.createId());
  const [initialState] = useState(() =>
    getNewFormState({
      startedAt: startOfMinute(connectionStore.getState().getServerTimeMs()).toISOString(),
      reservationId,
      reservation,
    }),
  );
  return <ReportForm reportId={reportId} initialState={initialState} title={t('reportList.add')} />;
}

/** The form is filled once. A later change on the server surfaces as a conflict, not under the user's fingers. */
function ExistingReportForm({ reportId }) {
  const { t } = useLocale();
  const { user } = useAccount();
  const query = useMergedReport(reportId);
  const entry = useReportEntry(reportId);
  const [formProps, setFormProps] = useState(null);

  function getTitle(report) {
    if (isNeverSaved(report)) return t('reportList.add');
    return t(report.authorId === user.id ? 'reportForm.editTitle' : 'reportForm.correctTitle');
  }

  if (formProps) return <ReportForm reportId={reportId} {...formProps} />;
  if (query.data) {
    const report = query.data;
    setFormProps({
      report,
      title: getTitle(report),
      initialState: getExistingFormState(report, entry, query.serverReport),
    });
  }
  return (
    <Screen>
      <QueryState query={query} skeleton={<SkeletonFields />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

/** Edits `route.params.reportId`, or starts a report, linked to `route.params.reservationId` if given. */
export function ReportFormScreen({ route }) {
  const { reportId, reservationId } = route.params ?? {};
  return reportId ? (
    <ExistingReportForm reportId={reportId} />
  ) : (
    <NewReportForm reservationId={reservationId} />
  );
}
