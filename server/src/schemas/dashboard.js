import { z } from 'zod';
import { dateSchema } from './common.js';
import { reservationCountsSchema } from './reservationLists.js';
import { reservationSchema } from './reservations.js';
import { vehicleSchema, vehicleStatusSchema } from './vehicles.js';

const myTripsSchema = z
  .object({
    todayCount: z.int().describe('Without cancelled trips'),
    remainingTodayCount: z.int(),
    nextTrip: reservationSchema.nullable().describe('The trip in progress, or the next one to start'),
  })
  .meta({ id: 'MyTrips' });

const fleetCountsSchema = z
  .object({
    ...Object.fromEntries(vehicleStatusSchema.options.map((status) => [status, z.int()])),
    total: z.int(),
  })
  .meta({ id: 'FleetCounts' });

const needsAttentionSchema = z
  .object({
    reservations: z
      .array(reservationSchema)
      .describe('The most urgent of GET /reservations?needsAttention=true'),
    reservationCount: z.int(),
    vehicles: z.array(vehicleSchema).describe('The soonest due of GET /vehicles?hasWarnings=true'),
    vehicleCount: z.int(),
  })
  .meta({ id: 'NeedsAttention' });

export const dashboardSchema = z
  .object({
    date: dateSchema.describe("Today in the organization's time zone"),
    todayCounts: reservationCountsSchema,
    myTrips: myTripsSchema.nullable().describe('Null for a user who does not drive'),
    fleetCounts: fleetCountsSchema.nullable().describe('Null for a user who may not list the fleet'),
    needsAttention: needsAttentionSchema,
  })
  .meta({ id: 'Dashboard' });
