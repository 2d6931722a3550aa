import { countStarts, countTripsPerDay } from '../models/tripTrends.js';
import { addDaysToDate, getDayBounds, getLocalDate } from '../rules/calendar.js';

const PUNCTUALITY_DAY_COUNT = 7;

/** The last `dayCount` days in the organization's time zone, today last. */
function listRecentDays({ now, organization: { timeZone } }, dayCount) {
  const today = getLocalDate(now, timeZone);
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDaysToDate(today, index + 1 - dayCount);
    return { date, ...getDayBounds(date, timeZone) };
  });
}

export async function getTripTrends(context, { dayCount }) {
  const punctualityDays = listRecentDays(context, PUNCTUALITY_DAY_COUNT);
  const [tripsPerDay, starts] = await Promise.all([
    countTripsPerDay(context, listRecentDays(context, dayCount)),
    countStarts(context, { startAt: punctualityDays[0].startAt, endAt: punctualityDays.at(-1).endAt }),
  ]);
  return { tripsPerDay, starts };
}
