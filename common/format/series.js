import { addDaysToDate, getNoonOfDate } from './calendar';
import { describeError } from './errors';
import { joinDetails } from './names';

// `locale` comes from useLocale. Monday is weekday 1.

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const MONDAY_DATE = '2024-01-01';
const MIN_RANGE_LENGTH = 3;

function formatWeekday({ formatInstant, timeZone }, weekday, pattern = 'EEE') {
  return formatInstant(getNoonOfDate(addDaysToDate(MONDAY_DATE, weekday - 1), timeZone), pattern);
}

export function listWeekdayOptions(locale) {
  return WEEKDAYS.map((weekday) => ({
    value: weekday,
    label: formatWeekday(locale, weekday),
    fullLabel: formatWeekday(locale, weekday, 'EEEE'),
  }));
}

/** Sorted `weekdays` as "every day", "Mon–Fri" or "Mon, Wed". */
function describeWeekdays(locale, weekdays) {
  if (weekdays.length === WEEKDAYS.length) return locale.t('series.everyDay');
  const names = weekdays.map((weekday) => formatWeekday(locale, weekday));
  const isRange =
    weekdays.length >= MIN_RANGE_LENGTH && weekdays.at(-1) - weekdays[0] === weekdays.length - 1;
  return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

/** Repeats Mon–Fri until 30 Jun 2027 */
export function describeRecurrence(locale, { weekdays, endDate }) {
  return locale.t('series.repeats', {
    days: describeWeekdays(locale, weekdays),
    date: locale.formatDate(endDate),
  });
}

/** 22 trips · Mon 1 Mar to Tue 30 Mar */
export function describeOccurrences({ t, formatDay }, { count, firstDate, lastDate }) {
  return joinDetails(
    t('series.tripCount', { count }),
    count > 1 ? t('series.span', { firstDay: formatDay(firstDate), lastDay: formatDay(lastDate) }) : null,
  );
}

export function listScopeOptions({ t }) {
  return ['single', 'following'].map((scope) => ({ value: scope, label: t(`series.${scope}`) }));
}

/** The API's SeriesResult of a creation (`isNew`) or an edit, as `{ title, detail }`. */
export function describeSeriesResult({ t }, { occurrenceCount, assignedCount }, isNew) {
  return {
    title: t(isNew ? 'series.created' : 'series.saved', { count: occurrenceCount }),
    detail: assignedCount > 0 ? t('series.assigned', { count: assignedCount }) : undefined,
  };
}

/** Why the occurrence of one date made the server refuse a whole edit. */
export function describeOccurrenceRefusal({ t, formatDay }, error) {
  return t('series.refusedOn', {
    day: formatDay(error.details.occurrenceDate),
    reason: describeError(t, error),
  });
}
