export const SCHEDULE_ERRORS = {
  schedule_too_large: { status: 422 },
  no_free_vehicle: { status: 409 },
  no_free_driver: { status: 409 },
};
