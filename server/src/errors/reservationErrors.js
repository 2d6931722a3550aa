export const RESERVATION_ERRORS = {
  plate_taken: { status: 409, constraint: 'vehicles_plate_key', field: 'plate' },
  absence_overlap: { status: 409, constraint: 'absences_overlap', field: 'fromDate' },
  invalid_transition: { status: 409 },
  not_in_series: { status: 409 },
  vehicle_booked: { status: 409, constraint: 'reservations_vehicle_overlap', field: 'vehicleId' },
  vehicle_maintenance: { status: 409 },
  vehicle_retired: { status: 409 },
  vehicle_service_day: { status: 409 },
  vehicle_not_enough_seats: { status: 422 },
  driver_booked: { status: 409, constraint: 'reservations_driver_overlap', field: 'driverId' },
  driver_absent: { status: 409 },
  driver_inactive: { status: 422 },
};
