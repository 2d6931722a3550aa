import { subHours } from 'date-fns/subHours';
import { findLateTrips, findOrganizationTimeZones, findVehiclesWithDueDates } from '../models/reminders.js';
import {
  buildLateTripNotice,
  getReminderDates,
  isReminderHour,
  listDueDateNotices,
  MAX_LATENESS_HOURS,
} from '../rules/notifications/reminders.js';
import { sendNoticesOnce } from './notifications.js';
import { runWriteTransaction } from './transactions.js';

async function notifyEachOrganization(jobContext, findNotices) {
  for (const organization of await findOrganizationTimeZones(jobContext.db)) {
    const context = { ...jobContext, organization };
    const notices = await findNotices(context);
    if (notices.length === 0) continue;
    await runWriteTransaction(context, (transactionContext) => sendNoticesOnce(transactionContext, notices));
  }
}

async function findLateTripNotices(context) {
  const lateTrips = await findLateTrips(context, subHours(context.now, MAX_LATENESS_HOURS));
  return lateTrips.map(buildLateTripNotice);
}

async function findDueDateNotices(context) {
  const { now, organization } = context;
  if (!isReminderHour(now, organization.timeZone)) return [];
  const dates = getReminderDates(now, organization.timeZone);
  const vehicles = await findVehiclesWithDueDates(context, dates.today, dates.lastDate);
  return vehicles.flatMap((vehicle) => listDueDateNotices(vehicle, dates));
}

export function notifyOfLateTrips(context) {
  return notifyEachOrganization(context, findLateTripNotices);
}

export function notifyOfDueDates(context) {
  return notifyEachOrganization(context, findDueDateNotices);
}
