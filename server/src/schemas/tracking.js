import { z } from 'zod';
import { timestampSchema } from './common.js';
import { reservationSchema } from './reservations.js';
import { tripProgressSchema } from './tripProgress.js';

export const trackingParamsSchema = z.object({ token: z.string() });

export const trackingLinkSchema = z
  .object({
    token: z.string().describe('Returned only once'),
    url: z.string().describe("The passenger's page"),
    createdAt: timestampSchema,
  })
  .meta({ id: 'TrackingLink' });

export const trackingLinkStatusSchema = z
  .object({
    linkCount: z.int().describe('The links that are valid now'),
    firstCreatedAt: timestampSchema.nullable().describe('Of the oldest valid link'),
    canCreate: z.boolean(),
    canRevoke: z.boolean(),
  })
  .meta({ id: 'TrackingLinkStatus' });

export const trackedTripSchema = reservationSchema
  .pick({
    status: true,
    pickupAddress: true,
    pickupLat: true,
    pickupLng: true,
    destAddress: true,
    destLat: true,
    destLng: true,
    startAt: true,
    endAt: true,
    pickupReachedAt: true,
    completedAt: true,
    positionShared: true,
  })
  .extend({
    timeZone: z.string().describe("The organization's"),
    vehicle: z.object({ plate: z.string(), make: z.string(), model: z.string() }).nullable(),
    driverFirstName: z.string().nullable(),
    progress: tripProgressSchema
      .omit({ speedKmh: true })
      .nullable()
      .describe('Null unless the trip is in progress and shares a position'),
  })
  .meta({ id: 'TrackedTrip' });
