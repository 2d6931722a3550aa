import { InvalidFieldError } from '../errors/ApiError.js';
import { countReservationsByStatus, findReservationPage } from '../models/reservationLists.js';
import { addDaysToDate } from '../rules/calendar.js';
import { RESERVATION_STATUSES } from '../rules/reservationTransitions.js';
import { buildStatusCounts } from '../rules/statusCounts.js';
import { LIMITS } from '../schemas/limits.js';
import { presentReservation } from './reservationAccess.js';

export async function listReservations(context, query) {
  const page = await findReservationPage(context, query);
  return { ...page, items: page.items.map((reservation) => presentReservation(context, reservation)) };
}

/** A count reads every match, so it needs a bounded period. */
function assertBoundedPeriod({ date, month, fromDate, toDate, seriesId }) {
  if (date || month || seriesId) return;
  if (!fromDate || !toDate)
    throw new InvalidFieldError('date', 'required', 'Expected date, month, or fromDate and toDate');
  if (toDate >= addDaysToDate(fromDate, LIMITS.maxCountedDays)) {
    throw new InvalidFieldError(
      'toDate',
      'too_big',
      `Expected a period of at most ${LIMITS.maxCountedDays} days`,
    );
  }
}

export async function countReservations(context, filters) {
  assertBoundedPeriod(filters);
  const counts = buildStatusCounts(await countReservationsByStatus(context, filters), RESERVATION_STATUSES);
  return { ...counts, open: counts.total - counts.completed - counts.cancelled };
}
