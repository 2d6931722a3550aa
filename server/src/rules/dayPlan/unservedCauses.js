import { UNASSIGNED_CAUSES } from '../assignment.js';

/** The causes that only a day plan gives, each with the nearest `unassignedCause` that a reservation can store. */
const UNASSIGNED_CAUSES_BY_PLAN_CAUSE = {
  due_soon: null,
  vehicles_too_far: 'vehicles_booked',
  drivers_too_far: 'drivers_booked',
  requester_unavailable: 'drivers_booked',
};

export const UNSERVED_CAUSES = [...UNASSIGNED_CAUSES, ...Object.keys(UNASSIGNED_CAUSES_BY_PLAN_CAUSE)];
