import { defineRoute } from '../http/defineRoute.js';
import { idParamsSchema } from '../schemas/common.js';
import { createDayPlanSchema, createdDayPlanSchema, dayPlanSchema } from '../schemas/dayPlans.js';
import { applyDayPlan } from '../services/dayPlanApplication.js';
import { createDayPlan, getDayPlan } from '../services/dayPlans.js';

export const dayPlanRoutes = [
  defineRoute({
    operationId: 'createDayPlan',
    method: 'post',
    path: '/day-plans',
    summary: 'Start optimizing the assignments of one day',
    anyPrivilege: ['reservations.assign'],
    body: createDayPlanSchema,
    response: createdDayPlanSchema,
    status: 202,
    handler: (context, { body }) => createDayPlan(context, body),
  }),
  defineRoute({
    operationId: 'getDayPlan',
    method: 'get',
    path: '/day-plans/:id',
    summary: 'Get the status and the preview of a day plan',
    anyPrivilege: ['reservations.assign'],
    params: idParamsSchema,
    response: dayPlanSchema,
    handler: (context, { params }) => getDayPlan(context, params.id),
  }),
  defineRoute({
    operationId: 'applyDayPlan',
    method: 'post',
    path: '/day-plans/:id/apply',
    summary: 'Store the changes of a day plan in one transaction',
    anyPrivilege: ['reservations.assign'],
    params: idParamsSchema,
    response: dayPlanSchema,
    transaction: 'schedule',
    handler: (context, { params }) => applyDayPlan(context, params.id),
  }),
];
