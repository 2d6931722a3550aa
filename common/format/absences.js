import { countDaysBetween } from './calendar';
import { joinDetails } from './names';

/** Tue 12 Jan – Thu 14 Jan · 3 days. `locale` comes from useLocale. */
export function describeAbsencePeriod({ t, formatDay }, { fromDate, toDate }) {
  const days = fromDate === toDate ? formatDay(fromDate) : `${formatDay(fromDate)} – ${formatDay(toDate)}`;
  return joinDetails(days, t('absences.dayCount', { count: countDaysBetween(fromDate, toDate) + 1 }));
}
