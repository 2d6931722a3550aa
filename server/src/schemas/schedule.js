import { z } from 'zod';
import { dateSchema, idSchema, timestampInputSchema, timestampSchema } from './common.js';
import { reservationSchema, reservationVersionSchema } from './reservations.js';
import { vehicleSchema } from './vehicles.js';

export const scheduleQuerySchema = z.object({ date: dateSchema });

const legSchema = z
  .object({ emptyKm: z.number(), travelMinutes: z.int(), isReachable: z.boolean() })
  .describe('The estimated drive from the previous trip. Only an assigned trip that follows another has one')
  .meta({ id: 'ScheduleLeg' });

const tripSchema = reservationSchema
  .pick({
    id: true,
    number: true,
    version: true,
    status: true,
    purpose: true,
    passengers: true,
    clientName: true,
    pickupAddress: true,
    destAddress: true,
    startAt: true,
    endAt: true,
    vehicleId: true,
    driverId: true,
    unassignedCause: true,
  })
  .extend({
    occupiedUntil: timestampSchema.describe('Differs from endAt once the trip is completed or overdue'),
    vehicleLeg: legSchema.nullable(),
    driverLeg: legSchema.nullable(),
  })
  .meta({ id: 'ScheduleTrip' });

const scheduleVehicleSchema = vehicleSchema
  .pick({ id: true, plate: true, make: true, model: true, seats: true, status: true })
  .extend({ unavailableReason: z.enum(['maintenance', 'retired', 'service_day']).nullable() })
  .meta({ id: 'ScheduleVehicle' });

const scheduleDriverSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    unavailableReason: z.enum(['inactive', 'absent']).nullable(),
  })
  .meta({ id: 'ScheduleDriver' });

export const scheduleSchema = z
  .object({
    date: dateSchema,
    startAt: timestampSchema,
    endAt: timestampSchema,
    vehicles: z.array(scheduleVehicleSchema).describe('By plate. A retired one only when it has a trip'),
    drivers: z.array(scheduleDriverSchema).describe('By name. A former one only when they have a trip'),
    trips: z.array(tripSchema).describe('Those that touch the day and are not cancelled, in start order'),
  })
  .meta({ id: 'Schedule' });

export const moveReservationSchema = reservationVersionSchema
  .extend({
    startAt: timestampInputSchema.optional().describe('The duration stays'),
    vehicleId: idSchema
      .optional()
      .describe('By default the current vehicle if it fits, else the best free one'),
    driverId: idSchema
      .optional()
      .describe('By default the current driver if they fit, else the best free one'),
  })
  .meta({ id: 'MoveReservation' });
