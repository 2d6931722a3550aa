import { useLocale } from '@redlane/common/locales/LocaleProvider';

/** The last day of a list with more pages may be incomplete, so it has no count. */
function countReportsByDate(reports, getDate, hasNextPage) {
  const countsByDate = new Map();
  const dates = reports.map(({ startedAt }) => getDate(startedAt));
  for (const date of dates) countsByDate.set(date, (countsByDate.get(date) ?? 0) + 1);
  if (hasNextPage) countsByDate.delete(dates.at(-1));
  return countsByDate;
}

/** The props of PagedList that group `reports` by the day of their start, with each day's count. */
export function useDayGroupProps(reports, hasNextPage) {
  const { t, getDate } = useLocale();
  const countsByDate = countReportsByDate(reports, getDate, hasNextPage);

  return {
    getItemDate: ({ startedAt }) => getDate(startedAt),
    getDayAside: (date) =>
      countsByDate.has(date) ? t('reportList.reportCount', { count: countsByDate.get(date) }) : null,
  };
}
