import { subDays } from 'date-fns/subDays';
import { isConnectionError } from '../database/connectionErrors.js';
import { InvalidFieldError, NotFoundError } from '../errors/ApiError.js';
import { deleteDayPlansBefore, findDayPlan, insertDayPlan, updateDayPlan } from '../models/dayPlans.js';
import { enqueueJob } from '../models/jobs.js';
import { findOrganization } from '../models/organizations.js';
import { getLocalDate } from '../rules/calendar.js';
import { assertDayWithinLimits, loadDay } from './dayPlanInputs.js';
import { solveDayInWorker } from './solverWorkerPool.js';

const PENDING_TIMEOUT_MS = 120_000;
const RETENTION_DAYS = 7;

const EMPTY_PREVIEW = {
  unservedTrips: [],
  changes: [],
  assignments: [],
  currentMetrics: null,
  proposedMetrics: null,
};

function getRemainingMs({ createdAt }, now) {
  return PENDING_TIMEOUT_MS - (now - createdAt);
}

/** A plan that is pending past the timeout has failed: the process that ran its job may have died. */
function getStatus(dayPlan, now) {
  return dayPlan.status === 'pending' && getRemainingMs(dayPlan, now) <= 0 ? 'failed' : dayPlan.status;
}

export function presentDayPlan({ now }, dayPlan) {
  const { id, date, createdAt, preview } = dayPlan;
  return { id, date, status: getStatus(dayPlan, now), createdAt, ...(preview ?? EMPTY_PREVIEW) };
}

export async function findVisibleDayPlan(context, dayPlanId) {
  const dayPlan = await findDayPlan(context, dayPlanId);
  if (!dayPlan) throw new NotFoundError('day plan', dayPlanId);
  return dayPlan;
}

export async function getDayPlan(context, dayPlanId) {
  return presentDayPlan(context, await findVisibleDayPlan(context, dayPlanId));
}

export async function createDayPlan(context, { date }) {
  const today = getLocalDate(context.now, context.organization.timeZone);
  if (date < today) throw new InvalidFieldError('date', 'date_in_past', `Expected ${today} or a later date`);
  await assertDayWithinLimits(context, date);

  const { id } = await insertDayPlan(context, date);
  await enqueueJob(context.db, 'solveDayPlan', { orgId: context.organization.id, dayPlanId: id });
  return { id };
}

/** Any failure but a lost connection is final: a dispatcher is waiting for the outcome and can start another plan. */
export async function solveDayPlan(jobContext, { orgId, dayPlanId }) {
  const { db, now, logger } = jobContext;
  const context = { ...jobContext, organization: await findOrganization(db, orgId) };
  const dayPlan = await findDayPlan(context, dayPlanId);
  if (!dayPlan || getStatus(dayPlan, now) !== 'pending') return;

  try {
    await assertDayWithinLimits(context, dayPlan.date);
    const { day, fingerprint } = await loadDay(context, dayPlan.date);
    const preview = await solveDayInWorker(day, getRemainingMs(dayPlan, now));
    await updateDayPlan(db, dayPlanId, { status: 'ready', fingerprint, preview });
  } catch (error) {
    if (isConnectionError(error)) throw error;
    logger.error({ err: error, dayPlanId }, 'Solving the day plan failed');
    await updateDayPlan(db, dayPlanId, { status: 'failed' });
  }
}

export function deleteExpiredDayPlans({ db, now }) {
  return deleteDayPlansBefore(db, subDays(now, RETENTION_DAYS));
}
