import { millisecondsInHour, secondsInHour } from 'date-fns/constants';
import { addDaysToDate, getIsoWeekday } from './calendar.js';
import { roundToThousandths } from './tripProgress.js';

const MAX_DAYS_BY_DAY = 45;
const MAX_DAYS_BY_WEEK = 26 * 7;
const LONGEST_MONTH_DAYS = 31;

const NEXT_BUCKET_DATE_GETTERS = {
  day: (date) => addDaysToDate(date, 1),
  week: (date) => addDaysToDate(date, 8 - getIsoWeekday(date)),
  month: (date) => getFirstOfMonth(addDaysToDate(getFirstOfMonth(date), LONGEST_MONTH_DAYS)),
};

function getFirstOfMonth(date) {
  return `${date.slice(0, 8)}01`;
}

export function selectBucketUnit({ fromDate, toDate }) {
  if (toDate < addDaysToDate(fromDate, MAX_DAYS_BY_DAY)) return 'day';
  return toDate < addDaysToDate(fromDate, MAX_DAYS_BY_WEEK) ? 'week' : 'month';
}

/** Splits a period into days, weeks from Monday or calendar months, as `{ fromDate, toDate }`. */
export function listBuckets(period, bucketUnit) {
  const buckets = [];
  let { fromDate } = period;
  while (fromDate <= period.toDate) {
    const nextDate = NEXT_BUCKET_DATE_GETTERS[bucketUnit](fromDate);
    buckets.push({
      fromDate,
      toDate: nextDate > period.toDate ? period.toDate : addDaysToDate(nextDate, -1),
    });
    fromDate = nextDate;
  }
  return buckets;
}

function sumField(rows, fieldName) {
  return rows.reduce((sum, row) => sum + row[fieldName], 0);
}

function calculateRatio(numerator, denominator) {
  return denominator > 0 ? numerator / denominator : null;
}

/** The API's StatisticsFigures from partial sums, as models/statistics.js returns them. */
export function sumFigures(rows = []) {
  const { completed = [], cancelled = [] } = Object.groupBy(rows, (row) => row.status);
  const reservationCount = sumField(rows, 'reservationCount');
  const tripCount = sumField(completed, 'reservationCount');
  const cancelledCount = sumField(cancelled, 'reservationCount') - sumField(cancelled, 'unservedCount');
  const unservedCount = sumField(rows, 'unservedCount');
  const measuredTripCount = sumField(completed, 'measuredCount');
  const startedCount = sumField(rows, 'startedCount');
  const onTimeCount = sumField(rows, 'onTimeCount');
  const isDistanceUnknown = tripCount > 0 && measuredTripCount === 0;

  return {
    reservationCount,
    tripCount,
    cancelledCount,
    unservedCount,
    openCount: reservationCount - tripCount - cancelledCount - unservedCount,
    passengerCount: sumField(completed, 'passengerCount'),
    distanceKm: isDistanceUnknown ? null : roundToThousandths(sumField(completed, 'distanceKm')),
    unmeasuredTripCount: tripCount - measuredTripCount,
    startedCount,
    onTimeCount,
    onTimeRatio: calculateRatio(onTimeCount, startedCount),
  };
}

/** The hours of a vehicle in the period: on trips, and in the fleet up to `now`. */
export function measureVehicleHours({ addedAt, retiredAt }, rows, { startAt, endAt, now }) {
  const fleetMs = Math.min(endAt, now, retiredAt ?? endAt) - Math.max(startAt, addedAt ?? startAt);
  return {
    tripHours: sumField(rows, 'tripSeconds') / secondsInHour,
    fleetHours: Math.max(0, fleetMs) / millisecondsInHour,
  };
}

/** `tripHours` and `utilization` of one or more results of measureVehicleHours. */
export function sumUsage(vehicleHours) {
  const tripHours = sumField(vehicleHours, 'tripHours');
  const fleetHours = sumField(vehicleHours, 'fleetHours');
  return {
    tripHours: roundToThousandths(tripHours),
    // A vehicle can be retired during a trip, and trips that were started offline can overlap.
    utilization: calculateRatio(Math.min(tripHours, fleetHours), fleetHours),
  };
}
