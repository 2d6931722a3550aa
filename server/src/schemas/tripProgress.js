import { z } from 'zod';
import { timestampSchema } from './common.js';

export const headingSchema = z
  .int()
  .nullable()
  .describe('Clockwise from north. Null until the vehicle moves');

export const tripProgressSchema = z
  .object({
    lat: z.number(),
    lng: z.number(),
    recordedAt: timestampSchema,
    speedKmh: z.number().nullable(),
    headingDegrees: headingSchema,
    nextStop: z.enum(['pickup', 'destination']).meta({ id: 'TripStop' }),
    remainingKm: z.number().describe('An estimate, to nextStop'),
    estimatedArrivalAt: timestampSchema.describe('At nextStop'),
    fractionDone: z.number().describe('From 0 until the pickup to 1 at the destination'),
  })
  .meta({ id: 'TripProgress' });
