import { z } from 'zod';
import {
  createCoordinatePairCheck,
  createPageQuerySchema,
  createPageSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  searchTextSchema,
} from './common.js';
import { LIMITS } from './limits.js';

const addressKindSchema = z
  .enum(['saved', 'recent', 'address', 'street', 'town'])
  .meta({ id: 'AddressKind' });

const addressResultSchema = z
  .object({
    kind: addressKindSchema,
    label: z.string().max(LIMITS.maxNameLength).describe('The full text, as a reservation stores it'),
    primaryText: z.string().describe('The first line of a result row'),
    secondaryText: z.string().describe('The second line of a result row; may be empty'),
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: 'AddressResult' });

export const addressResultListSchema = z
  .object({ items: z.array(addressResultSchema) })
  .meta({ id: 'AddressResultList' });

/** An empty parameter counts as absent: coercion alone would read it as 0. */
function createCoordinateParameterSchema(rangeSchema) {
  return z.preprocess((text) => (text ? Number(text) : undefined), rangeSchema.optional());
}

const checkCoordinatePair = createCoordinatePairCheck('lat', 'lng');

export const geocodeQuerySchema = z
  .object({
    q: searchTextSchema.default('').describe('When empty, only saved and recent addresses are returned'),
    lat: createCoordinateParameterSchema(latitudeSchema).describe('Prefers results near this point'),
    lng: createCoordinateParameterSchema(longitudeSchema),
  })
  .superRefine(checkCoordinatePair);

export const savedAddressSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    clientId: idSchema.nullable(),
    clientName: z.string().nullable(),
  })
  .meta({ id: 'SavedAddress' });

export const savedAddressPageSchema = createPageSchema(savedAddressSchema).meta({ id: 'SavedAddressPage' });

export const listSavedAddressesQuerySchema = createPageQuerySchema([nameSchema, idSchema]).extend({
  q: searchTextSchema.optional(),
  clientId: idSchema.optional(),
});

const savedAddressFieldsSchema = z.object({
  name: nameSchema,
  address: nameSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  clientId: idSchema.nullish().describe("Also shows the address to this client's users"),
});

export const createSavedAddressSchema = savedAddressFieldsSchema.meta({ id: 'CreateSavedAddress' });

export const updateSavedAddressSchema = savedAddressFieldsSchema
  .partial()
  .superRefine(checkCoordinatePair)
  .meta({ id: 'UpdateSavedAddress' });
