import { z } from 'zod';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampInputSchema,
  timestampSchema,
} from './common.js';
import { LIMITS } from './limits.js';
import { headingSchema } from './tripProgress.js';
import { vehicleStatusSchema } from './vehicles.js';

const MAX_STORED_SPEED_KMH = 1000;

// iOS reports an unknown speed as a negative number. The fix is still good.
function normalizeSpeed(speedKmh) {
  if (speedKmh < 0 || speedKmh > MAX_STORED_SPEED_KMH) return null;
  return Math.round(speedKmh * 10) / 10;
}

const pingSchema = z
  .object({
    reservationId: idSchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
    speedKmh: z.number().transform(normalizeSpeed).nullish(),
    recordedAt: timestampInputSchema,
  })
  .meta({ id: 'Ping' });

// A malformed ping is parsed to null, so that it is rejected alone.
export const pingBatchSchema = z
  .object({ pings: z.array(pingSchema.nullable().catch(null)).max(LIMITS.maxPingsPerRequest) })
  .meta({ id: 'PingBatch' });

const pingRejectionCodeSchema = z
  .enum([
    'invalid_ping',
    'not_trip_driver',
    'trip_not_started',
    'zero_coordinates',
    'before_trip_start',
    'after_trip_end',
    'future_timestamp',
    'retention_expired',
  ])
  .meta({ id: 'PingRejectionCode' });

export const pingBatchResultSchema = z
  .object({
    rejected: z.array(z.object({ index: z.int(), code: pingRejectionCodeSchema })),
    endedReservationIds: z.array(idSchema).describe("The batch's completed or cancelled trips: stop sharing"),
  })
  .meta({ id: 'PingBatchResult' });

const trackPointSchema = z
  .object({ lat: z.number(), lng: z.number(), speedKmh: z.number().nullable(), recordedAt: timestampSchema })
  .meta({ id: 'TrackPoint' });

export const trackSchema = z
  .object({
    trackPoints: z.array(trackPointSchema).max(LIMITS.maxTrackPoints),
    distanceKm: z.number().describe('Also counts the pings that were sampled out or deleted after retention'),
  })
  .meta({ id: 'Track' });

const vehicleTripSchema = z
  .object({
    reservationId: idSchema.nullable().describe('Null when the caller may not read the reservation'),
    driverName: z.string(),
    positionShared: z.boolean(),
    speedKmh: z.number().nullable(),
    headingDegrees: headingSchema,
  })
  .meta({ id: 'VehicleTrip' });

const vehiclePositionSchema = z
  .object({
    id: idSchema,
    plate: z.string(),
    make: z.string(),
    model: z.string(),
    status: vehicleStatusSchema,
    lastLat: z.number().nullable(),
    lastLng: z.number().nullable(),
    lastSeenAt: timestampSchema.nullable(),
    trip: vehicleTripSchema.nullable().describe('The trip in progress'),
  })
  .meta({ id: 'VehiclePosition' });

export const vehiclePositionListSchema = z
  .object({ items: z.array(vehiclePositionSchema) })
  .meta({ id: 'VehiclePositionList' });
