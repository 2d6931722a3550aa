import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import { approveReport, getReport, listReports, listReportVersions, saveReport } from '../api/reports';
import { useLocale } from '../locales/LocaleProvider';
import { startFromListedRecord } from './listedRecord';
import { useReservations } from './reservations';
import { usePagedQuery } from './usePagedQuery';

export function useReports(filters, options) {
  return usePagedQuery(['reports'], listReports, filters, options);
}

export function useReport(reportId, options) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['reports', reportId],
    queryFn: () => getReport(client, reportId),
    ...startFromListedRecord(useQueryClient(), ['reports'], reportId),
    ...options,
  });
}

export function useReportVersions(reportId, options) {
  const listVersions = (client, query) => listReportVersions(client, reportId, query);
  return usePagedQuery(['reports', reportId, 'versions'], listVersions, {}, options);
}

/** A report is about a trip that has taken place or is about to, so only a search looks past today. */
export function useLinkableReservations({ q }, options) {
  const { getDate } = useLocale();
  return useReservations({ q, toDate: q ? null : getDate(), order: 'desc' }, options);
}

/** Saves at once, without a queue. The values include the known `version`. */
export function useSaveReport(reportId) {
  const client = useApiClient();
  return useMutation({ mutationFn: (values) => saveReport(client, reportId, values) });
}

/** The mutation takes the version that is on screen. */
export function useApproveReport(reportId) {
  const client = useApiClient();
  return useMutation({ mutationFn: (version) => approveReport(client, reportId, version) });
}
