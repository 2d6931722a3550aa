export const TRIP_ERRORS = {
  start_too_early: { status: 409 },
  trip_in_progress: { status: 409 },
  trip_not_started: { status: 409 },
  trip_already_started: { status: 409 },
  trip_completed: { status: 409 },
  trip_cancelled: { status: 409 },
  trip_reassigned: { status: 409 },
};
