import { z } from 'zod';
import { DUE_DATE_WARNINGS } from '../rules/vehicleDueDates.js';
import {
  createCoordinatePairCheck,
  createPageQuerySchema,
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  searchTextSchema,
  timestampSchema,
} from './common.js';
import { LIMITS } from './limits.js';

const fuelSchema = z.enum(['petrol', 'diesel', 'electric', 'hybrid']).meta({ id: 'Fuel' });

export const vehicleStatusSchema = z
  .enum(['available', 'in_use', 'maintenance', 'retired'])
  .meta({ id: 'VehicleStatus' });

const baseStatusSchema = z.enum(['available', 'maintenance', 'retired']).meta({ id: 'VehicleBaseStatus' });

const plateSchema = createTextSchema(LIMITS.maxPlateLength)
  .min(1)
  .refine((plate) => /[\p{L}\p{N}]/u.test(plate), 'Expected at least one letter or digit');

export const mileageSchema = z.int().min(0).max(LIMITS.maxMileageKm);

export const vehicleSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    plate: z.string(),
    make: z.string(),
    model: z.string(),
    year: z.int(),
    fuel: fuelSchema,
    seats: z.int().describe("Includes the driver's seat"),
    mileageKm: z.int(),
    nextServiceDate: dateSchema.nullable(),
    insuranceExpiry: dateSchema.nullable(),
    status: vehicleStatusSchema,
    baseStatus: baseStatusSchema.describe('The status that was set by hand, which applies outside a trip'),
    lastLat: z.number().nullable().describe('Null without fleet.track'),
    lastLng: z.number().nullable().describe('Null without fleet.track'),
    lastSeenAt: timestampSchema.nullable(),
    warnings: z.array(z.enum(DUE_DATE_WARNINGS).meta({ id: 'VehicleWarning' })),
  })
  .meta({ id: 'Vehicle' });

export const vehiclePageSchema = createPageSchema(vehicleSchema).meta({ id: 'VehiclePage' });

export const listVehiclesQuerySchema = createPageQuerySchema([plateSchema]).extend({
  q: searchTextSchema.optional(),
  status: vehicleStatusSchema.optional(),
  hasWarnings: z.stringbool().optional().describe('Service or insurance is overdue, or due within 30 days'),
});

const vehicleFieldsSchema = z.object({
  plate: plateSchema,
  make: nameSchema,
  model: nameSchema,
  year: z.int().min(LIMITS.minVehicleYear).max(LIMITS.maxVehicleYear),
  fuel: fuelSchema,
  seats: z.int().min(1).max(LIMITS.maxSeats),
  mileageKm: mileageSchema,
  nextServiceDate: dateSchema.nullish(),
  insuranceExpiry: dateSchema.nullish(),
  status: baseStatusSchema.optional(),
  lastLat: latitudeSchema
    .nullish()
    .describe('Where the vehicle is parked. Null leaves the position as it is'),
  lastLng: longitudeSchema.nullish(),
});

const checkCoordinatePair = createCoordinatePairCheck('lastLat', 'lastLng');

export const createVehicleSchema = vehicleFieldsSchema
  .superRefine(checkCoordinatePair)
  .meta({ id: 'CreateVehicle' });

export const updateVehicleSchema = vehicleFieldsSchema
  .partial()
  .superRefine(checkCoordinatePair)
  .meta({ id: 'UpdateVehicle' });
