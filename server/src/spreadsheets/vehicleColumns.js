export const VEHICLE_SHEET_TITLE = { en: 'Vehicles', fr: 'Véhicules' };

const FUEL_LABELS = {
  petrol: { en: 'Petrol', fr: 'Essence' },
  diesel: { en: 'Diesel', fr: 'Diesel' },
  electric: { en: 'Electric', fr: 'Électrique' },
  hybrid: { en: 'Hybrid', fr: 'Hybride' },
};

const STATUS_LABELS = {
  available: { en: 'Available', fr: 'Disponible' },
  // Derived from the trip in progress, so an import accepts it and leaves the vehicle's own status as it is.
  in_use: { en: 'In use', fr: 'En service' },
  maintenance: { en: 'Maintenance', fr: 'Entretien' },
  retired: { en: 'Retired', fr: 'Retiré' },
};

/**
 * What an export writes and an import reads.
 * @type {import('./cellValues.js').Column[]}
 */
export const VEHICLE_COLUMNS = [
  { field: 'plate', header: { en: 'Plate', fr: 'Immatriculation' }, type: 'text', width: 14 },
  { field: 'make', header: { en: 'Make', fr: 'Marque' }, type: 'text', width: 16 },
  { field: 'model', header: { en: 'Model', fr: 'Modèle' }, type: 'text', width: 20 },
  { field: 'year', header: { en: 'Year', fr: 'Année' }, type: 'integer', width: 8 },
  { field: 'fuel', header: { en: 'Fuel', fr: 'Énergie' }, type: 'text', width: 12, labels: FUEL_LABELS },
  { field: 'seats', header: { en: 'Seats', fr: 'Places' }, type: 'integer', width: 8 },
  { field: 'mileageKm', header: { en: 'Mileage (km)', fr: 'Kilométrage (km)' }, type: 'integer', width: 12 },
  {
    field: 'nextServiceDate',
    header: { en: 'Next service', fr: 'Prochain entretien' },
    type: 'date',
    width: 12,
  },
  {
    field: 'insuranceExpiry',
    header: { en: 'Insured until', fr: 'Assuré jusqu’au' },
    type: 'date',
    width: 12,
  },
  { field: 'status', header: { en: 'Status', fr: 'Statut' }, type: 'text', width: 14, labels: STATUS_LABELS },
];

/** Exported with fleet.track only. An import ignores them: an old file would move the vehicles back. */
export const VEHICLE_POSITION_COLUMNS = [
  { field: 'lastLat', header: { en: 'Last latitude', fr: 'Dernière latitude' }, type: 'decimal', width: 12 },
  {
    field: 'lastLng',
    header: { en: 'Last longitude', fr: 'Dernière longitude' },
    type: 'decimal',
    width: 12,
  },
  {
    field: 'lastSeenAt',
    header: { en: 'Last seen', fr: 'Dernière position le' },
    type: 'dateTime',
    width: 18,
  },
];
