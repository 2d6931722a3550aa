import { LIMITS } from '../api/generated/constants';
import { addDaysToDate, addYearsToDate, countDaysBetween } from './calendar';

// A "period" is `{ fromDate, toDate }`, both included.

const getFirstOfMonth = (date) => `${date.slice(0, 7)}-01`;
const getFirstOfYear = (date) => `${date.slice(0, 4)}-01-01`;
const buildMonthToDate = (toDate) => ({ fromDate: getFirstOfMonth(toDate), toDate });
const buildYearToDate = (toDate) => ({ fromDate: getFirstOfYear(toDate), toDate });
const getPreviousMonth = (date) => buildMonthToDate(addDaysToDate(getFirstOfMonth(date), -1));

function getPrecedingDays({ fromDate, toDate }) {
  const dayCount = countDaysBetween(fromDate, toDate) + 1;
  return { fromDate: addDaysToDate(fromDate, -dayCount), toDate: addDaysToDate(fromDate, -1) };
}

function getSameDaysOfPreviousMonth({ toDate }) {
  const month = getPreviousMonth(toDate);
  const sameDate = month.fromDate.slice(0, 8) + toDate.slice(8);
  return buildMonthToDate(sameDate < month.toDate ? sameDate : month.toDate);
}

function getSameDaysOfPreviousYear({ toDate }) {
  return buildYearToDate(addYearsToDate(toDate, -1));
}

const PRESETS = {
  last7Days: {
    getPeriod: (today) => ({ fromDate: addDaysToDate(today, -6), toDate: today }),
    getPreviousPeriod: getPrecedingDays,
  },
  last30Days: {
    getPeriod: (today) => ({ fromDate: addDaysToDate(today, -29), toDate: today }),
    getPreviousPeriod: getPrecedingDays,
  },
  thisMonth: { getPeriod: buildMonthToDate, getPreviousPeriod: getSameDaysOfPreviousMonth },
  lastMonth: { getPeriod: getPreviousMonth, getPreviousPeriod: ({ toDate }) => getPreviousMonth(toDate) },
  thisYear: { getPeriod: buildYearToDate, getPreviousPeriod: getSameDaysOfPreviousYear },
  lastYear: {
    getPeriod: (today) => buildYearToDate(addDaysToDate(getFirstOfYear(today), -1)),
    getPreviousPeriod: getSameDaysOfPreviousYear,
  },
};

export const PRESET_NAMES = Object.keys(PRESETS);

/** A preset's `period`, and the `previousPeriod` to compare it with. */
export function resolvePreset(presetName, today) {
  const { getPeriod, getPreviousPeriod } = PRESETS[presetName];
  const period = getPeriod(today);
  return { period, previousPeriod: getPreviousPeriod(period) };
}

/** As resolvePreset. A period that reaches into the future has no `previousPeriod`. */
export function resolveCustomPeriod(period, today) {
  return { period, previousPeriod: period.toDate <= today ? getPrecedingDays(period) : null };
}

/** The field error code with which the server would refuse the period, or null. */
export function getPeriodErrorCode({ fromDate, toDate }) {
  if (toDate < fromDate) return 'before_first_day';
  return countDaysBetween(fromDate, toDate) >= LIMITS.maxStatisticsDays ? 'period_too_long' : null;
}
