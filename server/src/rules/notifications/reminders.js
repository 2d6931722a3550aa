import { TZDate } from '@date-fns/tz';
import { addDaysToDate, getLocalDate } from '../calendar.js';
import { buildDispatchNotice, buildDueDateNotice } from './notices.js';

// A reminder's key holds the time or date that it is about, so a moved one is announced again.

/** A trip that has been late for longer, as after an outage, is left to the dispatchers' list of alerts. */
export const MAX_LATENESS_HOURS = 24;

const REMINDER_DAY_COUNTS = [7, 30];
const FIRST_REMINDER_HOUR = 7;
const DUE_DATE_FIELDS = { service_due: 'nextServiceDate', insurance_due: 'insuranceExpiry' };

export function buildLateTripNotice(reservation) {
  const [type, missedTime] =
    reservation.status === 'assigned'
      ? ['trip_not_started', reservation.startAt]
      : ['trip_overdue', reservation.endAt];
  const key = `${type}:${reservation.id}:${missedTime.toISOString()}`;
  return { ...buildDispatchNotice(type, reservation), key };
}

/** A reminder of a date is not urgent enough to arrive at night. */
export function isReminderHour(now, timeZone) {
  return new TZDate(now, timeZone).getHours() >= FIRST_REMINDER_HOUR;
}

/** Today, and for each reminder the last due date that it covers, the nearest reminder first. */
export function getReminderDates(now, timeZone) {
  const today = getLocalDate(now, timeZone);
  const reminders = REMINDER_DAY_COUNTS.map((dayCount) => ({
    dayCount,
    lastDate: addDaysToDate(today, dayCount),
  }));
  return { today, reminders, lastDate: reminders.at(-1).lastDate };
}

/** Only the nearest reminder of each date, so that a date first seen 5 days ahead is announced once. */
export function listDueDateNotices(vehicle, { today, reminders }) {
  return Object.entries(DUE_DATE_FIELDS).flatMap(([type, field]) => {
    const dueDate = vehicle[field];
    if (dueDate === null || dueDate < today) return [];
    const reminder = reminders.find(({ lastDate }) => dueDate <= lastDate);
    if (!reminder) return [];
    const key = `${type}:${vehicle.id}:${dueDate}:${reminder.dayCount}`;
    return [{ ...buildDueDateNotice(type, vehicle, dueDate), key }];
  });
}
