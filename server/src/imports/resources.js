import { VEHICLE_SHEET_TITLE } from '../spreadsheets/vehicleColumns.js';
import { USER_FIELDS } from './userFields.js';
import { VEHICLE_FIELDS } from './vehicleFields.js';

/**
 * @typedef {object} ImportField
 * @property {string} name It is accepted as a header too.
 * @property {{ en: string, fr: string }} [header] In the template, which omits a field without one.
 * @property {string[]} synonyms Other headers, best first.
 * @property {import('./fieldTypes.js').FieldType} type
 * @property {import('zod').ZodType} schema The rule of the API's own field. A new record needs every required one.
 * @property {boolean} [acceptsDefault]
 */

/** @type {Record<string, ImportField[]>} The first field of each is the key that identifies a record. */
export const FIELDS_BY_RESOURCE = { vehicles: VEHICLE_FIELDS, users: USER_FIELDS };

export const SHEET_TITLES = { vehicles: VEHICLE_SHEET_TITLE, users: { en: 'Users', fr: 'Utilisateurs' } };

export function isRequiredField({ schema }) {
  return !schema.safeParse(undefined).success;
}
