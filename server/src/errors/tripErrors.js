export const TRIP_ERRORS = {};
