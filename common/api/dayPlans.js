/** @import { CreateDayPlan, CreatedDayPlan, DayPlan } from './generated/schema' */

/**
 * @param {CreateDayPlan} values
 * @returns {Promise<CreatedDayPlan>}
 */
export function createDayPlan(client, values) {
  return client.post('/day-plans', values);
}

/** @returns {Promise<DayPlan>} */
export function getDayPlan(client, dayPlanId) {
  return client.get(`/day-plans/${dayPlanId}`);
}

/** @returns {Promise<DayPlan>} */
export function applyDayPlan(client, dayPlanId) {
  return client.post(`/day-plans/${dayPlanId}/apply`);
}
