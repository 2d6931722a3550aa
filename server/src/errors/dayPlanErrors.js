export const DAY_PLAN_ERRORS = {
  day_plan_too_large: { status: 422 },
  day_plan_not_ready: { status: 409 },
  day_plan_stale: { status: 409 },
};
