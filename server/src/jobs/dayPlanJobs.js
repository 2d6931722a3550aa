import { deleteExpiredDayPlans, solveDayPlan } from '../services/dayPlans.js';

export const dayPlanJobs = [
  { name: 'solveDayPlan', handler: solveDayPlan },
  { name: 'deleteExpiredDayPlans', schedule: '29 3 * * *', handler: deleteExpiredDayPlans },
];
