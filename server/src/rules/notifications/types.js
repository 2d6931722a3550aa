export const ITEM_TYPES = [
  'trip_assigned',
  'trip_confirmed',
  'trip_changed',
  'trip_unassigned',
  'trip_removed',
  'trip_cancelled',
  'trip_started',
  'vehicle_needed',
  'trip_not_started',
  'trip_overdue',
  'incident_reported',
  'service_due',
  'insurance_due',
];

/** The types of a notification whose items differ in type. */
export const MIXED_TYPES = ['trips_updated', 'trips_late', 'vehicles_due'];

/** What a driver or a requester hears of when it changes, with the reservation's fields that make it up. */
export const FIELDS_BY_TRIP_CHANGE = {
  time: ['startAt', 'endAt'],
  pickup: ['pickupAddress', 'pickupLat', 'pickupLng'],
  destination: ['destAddress', 'destLat', 'destLng'],
  vehicle: ['vehicleId'],
  driver: ['driverId'],
  requester: ['requesterId'],
  passengers: ['passengers'],
  purpose: ['purpose'],
  notes: ['notes'],
};
