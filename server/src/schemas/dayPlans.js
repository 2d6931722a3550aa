import { z } from 'zod';
import { UNSERVED_CAUSES } from '../rules/dayPlan/unservedCauses.js';
import { dateSchema, idSchema, timestampSchema } from './common.js';

export const createDayPlanSchema = z.object({ date: dateSchema }).meta({ id: 'CreateDayPlan' });

export const createdDayPlanSchema = z.object({ id: idSchema }).meta({ id: 'CreatedDayPlan' });

const metricsSchema = z
  .object({
    servedCount: z.int().describe('Assigned, fit and reachable in time'),
    assignedCount: z.int(),
    unassignedCount: z.int(),
    unreachableCount: z.int().describe('Pickups that the vehicle or the driver cannot reach in time'),
    emptyKm: z.number(),
    vehicleCount: z.int(),
  })
  .describe('Of the trips that start on the date and have not started yet')
  .meta({ id: 'DayPlanMetrics' });

const tripFields = {
  reservationId: idSchema,
  number: z.int(),
  startAt: timestampSchema,
  endAt: timestampSchema,
  passengers: z.int(),
};

const assigneesSchema = z
  .object({ vehicleId: idSchema, plate: z.string(), driverId: idSchema, driverName: z.string() })
  .meta({ id: 'DayPlanAssignees' });

const changeSchema = z
  .object({
    ...tripFields,
    previous: assigneesSchema.nullable().describe('Null when the trip was unassigned'),
    proposed: assigneesSchema.nullable().describe('Null when the plan unassigns it; see unservedTrips'),
    emptyKmChange: z.number().describe('Of the leg to this pickup'),
  })
  .meta({ id: 'DayPlanChange' });

const unservedTripSchema = z
  .object({
    ...tripFields,
    cause: z.enum(UNSERVED_CAUSES).meta({ id: 'UnservedCause' }),
    wasAssigned: z.boolean().describe('Applying the plan takes its vehicle and driver away'),
  })
  .meta({ id: 'DayPlanUnservedTrip' });

export const dayPlanSchema = z
  .object({
    id: idSchema,
    date: dateSchema,
    status: z.enum(['pending', 'ready', 'applied', 'failed']).meta({ id: 'DayPlanStatus' }),
    createdAt: timestampSchema,
    unservedTrips: z.array(unservedTripSchema).describe('In start order'),
    changes: z.array(changeSchema).describe('In start order'),
    assignments: z
      .array(z.object({ reservationId: idSchema, vehicleId: idSchema, driverId: idSchema }))
      .describe('Every trip that has a vehicle in the proposal, changed or not'),
    currentMetrics: metricsSchema.nullable(),
    proposedMetrics: metricsSchema.nullable(),
  })
  .describe('While pending or failed, the lists are empty and the metrics are null')
  .meta({ id: 'DayPlan' });
