import { addDaysToDate, getLocalDate } from './calendar.js';

const DUE_SOON_DAYS = 30;

export const DUE_DATE_WARNINGS = ['insurance_expired', 'service_overdue', 'insurance_due', 'service_due'];

/** A date before `referenceDate` is overdue, and one up to `lastDueDate` is due. The reference is today by default. */
export function getDueDateBounds({ now, organization }, referenceInstant = now) {
  const referenceDate = getLocalDate(referenceInstant, organization.timeZone);
  return { referenceDate, lastDueDate: addDaysToDate(referenceDate, DUE_SOON_DAYS) };
}

/** Most serious first. A retired vehicle has none. */
export function listDueDateWarnings(vehicle, { referenceDate, lastDueDate }) {
  if (vehicle.baseStatus === 'retired') return [];

  const isOverdue = (date) => date !== null && date < referenceDate;
  const isDue = (date) => date !== null && date >= referenceDate && date <= lastDueDate;
  return [
    isOverdue(vehicle.insuranceExpiry) && 'insurance_expired',
    isOverdue(vehicle.nextServiceDate) && 'service_overdue',
    isDue(vehicle.insuranceExpiry) && 'insurance_due',
    isDue(vehicle.nextServiceDate) && 'service_due',
  ].filter(Boolean);
}
