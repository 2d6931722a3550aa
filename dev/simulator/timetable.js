import { addMinutes } from 'date-fns';
import { addDaysToDate, getDayBounds, getLocalDate } from '../../server/src/rules/calendar.js';
import { ORGANIZATION } from '../organization/users.js';
import { createRandom } from './random.js';
import { buildTripRequest, TIME_STEP_MINUTES } from './tripRequests.js';

const FIRST_START_MINUTE = 6.5 * 60;
const LAST_START_MINUTE = 19.5 * 60;
const WEEKEND_DAYS = [0, 6];

/** The organization's calendar date, `dayOffset` days after that of `now`. */
export function getRelativeDate(now, dayOffset) {
  return addDaysToDate(getLocalDate(now, ORGANIZATION.timeZone), dayOffset);
}

/** The instant at `minuteOfDay` of the organization's `date`. */
export function getLocalTime(date, minuteOfDay) {
  return addMinutes(getDayBounds(date, ORGANIZATION.timeZone).startAt, minuteOfDay);
}

/** The regular trips of a date, in start order. Each starts in its own share of the day, so few overlap. */
export function buildTimetable(date) {
  const random = createRandom(date);
  const isWeekend = WEEKEND_DAYS.includes(new Date(date).getUTCDay());
  const tripCount = isWeekend ? random.drawInteger(4, 7) : random.drawInteger(11, 16);
  const intervalMinutes = (LAST_START_MINUTE - FIRST_START_MINUTE) / tripCount;

  return Array.from({ length: tripCount }, (_, index) => {
    const exactMinute = FIRST_START_MINUTE + (index + random.drawFraction()) * intervalMinutes;
    const startMinute = Math.floor(exactMinute / TIME_STEP_MINUTES) * TIME_STEP_MINUTES;
    return buildTripRequest(`${date}/${index}`, getLocalTime(date, startMinute));
  });
}
