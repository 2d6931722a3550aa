export const ENGLISH_NOTIFICATION_TEXTS = {
  dateLocale: 'en-GB',
  greeting: (name) => `Hello ${name},`,
  /** `one` takes the record's label, and `other` the count of records. */
  subjects: {
    trip_assigned: {
      one: (label) => `Trip ${label} is assigned to you`,
      other: (count) => `${count} trips are assigned to you`,
    },
    trip_confirmed: {
      one: (label) => `Your trip ${label} is confirmed`,
      other: (count) => `${count} of your trips are confirmed`,
    },
    trip_changed: {
      one: (label) => `Trip ${label} has changed`,
      other: (count) => `${count} of your trips have changed`,
    },
    trip_unassigned: {
      one: (label) => `Your trip ${label} no longer has a vehicle`,
      other: (count) => `${count} of your trips no longer have a vehicle`,
    },
    trip_removed: {
      one: (label) => `Trip ${label} is no longer yours`,
      other: (count) => `${count} trips are no longer yours`,
    },
    trip_cancelled: {
      one: (label) => `Trip ${label} is cancelled`,
      other: (count) => `${count} of your trips are cancelled`,
    },
    trip_started: {
      one: (label) => `Your trip ${label} has started`,
      other: (count) => `${count} of your trips have started`,
    },
    vehicle_needed: {
      one: (label) => `Request ${label} needs a vehicle`,
      other: (count) => `${count} requests need a vehicle`,
    },
    trip_not_started: {
      one: (label) => `Trip ${label} hasn’t started`,
      other: (count) => `${count} trips haven’t started`,
    },
    trip_overdue: {
      one: (label) => `Trip ${label} is running over`,
      other: (count) => `${count} trips are running over`,
    },
    incident_reported: {
      one: (label) => `Incident: ${label}`,
      other: (count) => `${count} incidents reported`,
    },
    service_due: {
      one: (label) => `Service is due soon for ${label}`,
      other: (count) => `Service is due soon for ${count} vehicles`,
    },
    insurance_due: {
      one: (label) => `Insurance expires soon for ${label}`,
      other: (count) => `Insurance expires soon for ${count} vehicles`,
    },
    trips_updated: { other: (count) => `${count} trips were updated` },
    trips_late: { other: (count) => `${count} trips are late` },
    vehicles_due: { other: (count) => `${count} service and insurance dates are near` },
  },
  introductions: {
    reservation: (organizationName) => `There is news about trips at ${organizationName}.`,
    report: (organizationName) => `An incident was reported at ${organizationName}.`,
    vehicle: (organizationName) => `The fleet of ${organizationName} needs your attention.`,
  },
  labels: {
    time: 'When',
    pickup: 'From',
    destination: 'To',
    vehicle: 'Vehicle',
    driver: 'Driver',
    changes: 'Changed',
    reason: 'Reason',
    report: 'Report',
    author: 'Reported by',
    service_due: 'Service due',
    insurance_due: 'Insurance expires',
  },
  changes: {
    time: 'time',
    pickup: 'pickup',
    destination: 'destination',
    vehicle: 'vehicle',
    driver: 'driver',
    requester: 'booked for',
    passengers: 'passengers',
    purpose: 'purpose',
    notes: 'notes',
  },
  formatField: (label, value) => `${label}: ${value}`,
  omittedItems: (count) => `And ${count} more.`,
  recordActions: { reservation: 'View the trip', report: 'Read the report', vehicle: 'View the vehicle' },
  listActions: { reservation: 'View the trips', report: 'View the reports', vehicle: 'View the vehicles' },
  footer: (timeZone) => `Dates and times are in the ${timeZone} time zone.`,
  settingsAction: 'Switch these e-mails off in Settings',
};
