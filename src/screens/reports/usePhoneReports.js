import { useNavigation } from '@react-navigation/native';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReport, useReports } from '@redlane/common/queries/reports';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount, useSync } from '../../hooks/useAccount';
import { matchesFilters } from '../../sync/reports/matchesFilters';
import { findNewestServerReport, mergeReport, mergeReportList } from '../../sync/reports/mergeReports';
import { hasUnsentWork } from '../../sync/reports/reportEntry';

/** What the phone holds of the report, or undefined. */
export function useReportEntry(reportId) {
  return useStore(useSync().reports.store, ({ entries }) => entries[reportId]);
}

/** The server's `query`, and `reports`: its items merged with the phone's. */
export function useMergedReports(filters, queryOptions) {
  const { getDate } = useLocale();
  const { user } = useAccount();
  const entries = useStore(useSync().reports.store, (state) => state.entries);
  const query = useReports(filters, queryOptions);
  const reports = mergeReportList({
    entries,
    fetchedReports: query.data ?? [],
    fetchedAt: query.dataUpdatedAt,
    isMatch: (report) => matchesFilters(report, filters, getDate),
    user,
  });
  return { query, reports };
}

/** A query whose `data` is the merged report. It asks the server only for a report that the server has. */
export function useMergedReport(reportId) {
  const { user } = useAccount();
  const entry = useReportEntry(reportId);
  const query = useReport(reportId, { enabled: entry?.serverReport !== null });
  const { dataUpdatedAt, isFetching, refetch } = query;
  // Unsent work stays readable whatever the server answers.
  const isErrorIgnored = entry && hasUnsentWork(entry) && query.error?.isAccessDenied;
  const error = isErrorIgnored ? null : query.error;
  const serverReport = findNewestServerReport(entry, query.data);
  return {
    data: mergeReport(entry, query.data, user),
    serverReport,
    error,
    dataUpdatedAt,
    isFetching,
    refetch,
  };
}

export function isNeverSaved({ version, hasUnsentEdit }) {
  return version === 0 && !hasUnsentEdit;
}

/** Returns the function that opens a report: its form while it is only a draft, and else its detail. */
export function useOpenReport() {
  const navigation = useNavigation();
  return useCallback(
    (report) =>
      navigation.navigate(isNeverSaved(report) ? 'ReportForm' : 'ReportDetail', { reportId: report.id }),
    [navigation],
  );
}
