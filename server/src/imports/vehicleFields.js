import { createVehicleSchema, vehicleStatusSchema } from '../schemas/vehicles.js';
import { VEHICLE_COLUMNS } from '../spreadsheets/vehicleColumns.js';
import {
  createChoiceType,
  DATE_TYPE,
  INTEGER_TYPE,
  KILOMETERS_TYPE,
  SEAT_COUNT_TYPE,
  TEXT_TYPE,
} from './fieldTypes.js';

// What people write besides the headers and labels of an export.
const HEADER_SYNONYMS = {
  plate: [
    ...['License plate', 'Licence plate', 'Number plate', 'Plate number', 'Plate no', 'License plate number'],
    ...['Registration', 'Registration number', 'Registration no', 'Reg', 'Reg no', 'License', 'Licence'],
    ...['Plaque', 'Plaque d’immatriculation', 'Numéro d’immatriculation', 'N° d’immatriculation', 'Immat'],
  ],
  make: ['Brand', 'Manufacturer', 'Constructeur'],
  model: ['Model name', 'Vehicle model'],
  year: ['Model year', 'Year built', 'Millésime'],
  fuel: ['Fuel type', 'Energy', 'Carburant', 'Motorisation'],
  seats: ['Number of seats', 'Seat count', 'Seating capacity', 'Nombre de places', 'Nb places', 'Sièges'],
  mileageKm: ['Odometer', 'Km', 'Kms', 'Kilometres', 'Kilometers', 'Compteur'],
  nextServiceDate: ['Service due', 'Service due date', 'Prochaine révision', 'Date du prochain entretien'],
  insuranceExpiry: ['Insurance expiry date', 'Insurance expiration', 'Fin d’assurance', 'Échéance assurance'],
  status: ['État'],
};

const LABEL_SYNONYMS = {
  petrol: ['Gasoline', 'Gas', 'Unleaded', 'Sans plomb', 'SP95', 'SP98'],
  diesel: ['Gazole', 'Gasoil'],
  electric: ['Electricity', 'Électricité', 'EV', 'BEV'],
  hybrid: ['Plug-in hybrid', 'Hybride rechargeable', 'HEV', 'PHEV'],
  available: ['Active', 'Actif', 'In service'],
  in_use: [],
  maintenance: ['In maintenance', 'En maintenance', 'En entretien', 'In repair', 'En réparation'],
  retired: ['Sold', 'Vendu', 'Réformé'],
};

const TYPES_BY_FIELD = { seats: SEAT_COUNT_TYPE, mileageKm: KILOMETERS_TYPE };
const TYPES_BY_COLUMN_TYPE = { text: TEXT_TYPE, integer: INTEGER_TYPE, date: DATE_TYPE };

// The status also takes in_use, so that an exported list can be imported.
const SCHEMAS_BY_FIELD = { ...createVehicleSchema.shape, status: vehicleStatusSchema.optional() };

function getFieldType({ field, type, labels }) {
  if (!labels) return TYPES_BY_FIELD[field] ?? TYPES_BY_COLUMN_TYPE[type];
  return createChoiceType(
    Object.entries(labels).map(([value, label]) => [
      value,
      [...Object.values(label), ...LABEL_SYNONYMS[value]],
    ]),
  );
}

/** @type {import('./resources.js').ImportField[]} */
export const VEHICLE_FIELDS = VEHICLE_COLUMNS.map((column) => ({
  name: column.field,
  header: column.header,
  synonyms: HEADER_SYNONYMS[column.field],
  type: getFieldType(column),
  schema: SCHEMAS_BY_FIELD[column.field],
  acceptsDefault: column.field !== 'plate',
}));
