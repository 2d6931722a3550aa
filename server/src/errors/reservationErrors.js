export const RESERVATION_ERRORS = {
  plate_taken: { status: 409, constraint: 'vehicles_plate_key', field: 'plate' },
};
