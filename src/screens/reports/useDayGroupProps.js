import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useMemo } from 'react';

/** Converting to the organization's zone is slow on Hermes, and the list renders again on every autosave. */
function createCachedGetDate(getDate) {
  const datesByInstant = new Map();
  return (instant) => {
    if (!datesByInstant.has(instant)) datesByInstant.set(instant, getDate(instant));
    return datesByInstant.get(instant);
  };
}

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
  const getCachedDate = useMemo(() => createCachedGetDate(getDate), [getDate]);
  const countsByDate = countReportsByDate(reports, getCachedDate, hasNextPage);

  return {
    getItemDate: ({ startedAt }) => getCachedDate(startedAt),
    getDayAside: (date) =>
      countsByDate.has(date) ? t('reportList.reportCount', { count: countsByDate.get(date) }) : null,
  };
}
