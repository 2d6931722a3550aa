import { z } from 'zod';
import { DRIVER_UNAVAILABLE_REASONS, VEHICLE_UNAVAILABLE_REASONS } from '../rules/assignment.js';
import { CANDIDATE_WARNINGS } from '../rules/candidateWarnings.js';
import { createPageQuerySchema, dateSchema, idSchema, searchTextSchema, timestampSchema } from './common.js';
import { reservationSchema, reservationVersionSchema, unassignedCauseSchema } from './reservations.js';
import { vehicleSchema } from './vehicles.js';

export const assignReservationSchema = reservationVersionSchema
  .extend({ vehicleId: idSchema, driverId: idSchema })
  .meta({ id: 'AssignReservation' });

export const candidatesQuerySchema = z.object({
  q: searchTextSchema.optional(),
  limit: createPageQuerySchema([]).shape.limit.describe(
    'Applies to the available and to the unavailable ones',
  ),
});

const availabilityFields = {
  bookedUntil: timestampSchema.nullable(),
  freeUntil: timestampSchema
    .nullable()
    .describe('The start of the next trip, when it follows within 24 hours'),
  warnings: z.array(z.enum(CANDIDATE_WARNINGS).meta({ id: 'CandidateWarning' })),
};

const vehicleCandidateSchema = vehicleSchema
  .pick({
    id: true,
    plate: true,
    make: true,
    model: true,
    seats: true,
    fuel: true,
    mileageKm: true,
    nextServiceDate: true,
    insuranceExpiry: true,
  })
  .extend({
    ...availabilityFields,
    distanceKm: z.number().nullable().describe('In a straight line from the last position to the pickup'),
    unavailableReason: z
      .enum(VEHICLE_UNAVAILABLE_REASONS)
      .meta({ id: 'VehicleUnavailableReason' })
      .nullable(),
  })
  .meta({ id: 'VehicleCandidate' });

const driverCandidateSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    ...availabilityFields,
    bookedMinutes: z.int().describe('On the day that the reservation starts'),
    absentUntil: dateSchema.nullable(),
    unavailableReason: z.enum(DRIVER_UNAVAILABLE_REASONS).meta({ id: 'DriverUnavailableReason' }).nullable(),
  })
  .meta({ id: 'DriverCandidate' });

const candidateCountsSchema = z
  .object({ available: z.int(), unavailable: z.int() })
  .meta({ id: 'CandidateCounts' });

export const candidatesSchema = z
  .object({
    suggestion: z.object({ vehicle: vehicleCandidateSchema, driver: driverCandidateSchema }).nullable(),
    unassignedCause: unassignedCauseSchema.nullable().describe('Why there is no suggestion'),
    vehicles: z.array(vehicleCandidateSchema),
    vehicleCounts: candidateCountsSchema,
    drivers: z.array(driverCandidateSchema),
    driverCounts: candidateCountsSchema,
  })
  .meta({ id: 'Candidates' });

export const reassignReservationsSchema = z
  .object({ vehicleId: idSchema.optional(), driverId: idSchema.optional() })
  .refine(({ vehicleId, driverId }) => vehicleId || driverId, {
    path: ['vehicleId'],
    message: 'Expected vehicleId or driverId',
  })
  .refine(({ vehicleId, driverId }) => !(vehicleId && driverId), {
    path: ['driverId'],
    message: 'Expected no driverId together with vehicleId',
  })
  .meta({ id: 'ReassignReservations' });

export const reassignmentSchema = z
  .object({
    reassigned: z.array(reservationSchema),
    unresolved: z
      .array(z.object({ reservation: reservationSchema, cause: unassignedCauseSchema }))
      .describe('These keep their vehicle, their driver and their alert'),
  })
  .meta({ id: 'Reassignment' });
