import { buildRecordRequest } from './requests.js';

const DISPATCHERS = ['reservations.assign'];

export const DAY_PLAN_CASES = {
  createDayPlan: { access: DISPATCHERS, buildRequest: () => ({ body: { date: '2027-01-12' } }) },
  getDayPlan: { access: DISPATCHERS, buildRequest: buildRecordRequest('dayPlan') },
  applyDayPlan: { access: DISPATCHERS, buildRequest: buildRecordRequest('dayPlan') },
};
