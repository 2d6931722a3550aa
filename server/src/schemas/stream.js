import { z } from 'zod';
import { idSchema, timestampSchema } from './common.js';
import { vehiclePositionListSchema } from './positions.js';
import { headingSchema } from './tripProgress.js';

const livePositionSchema = z
  .object({
    vehicleId: idSchema,
    reservationId: idSchema.nullable().describe('Null when the caller may not read the reservation'),
    pickupReachedAt: timestampSchema.nullable(),
    lat: z.number(),
    lng: z.number(),
    speedKmh: z.number().nullable(),
    headingDegrees: headingSchema,
    recordedAt: timestampSchema,
  })
  .meta({ id: 'LivePosition' });

const recordUpdateSchema = z
  .object({ type: z.string().describe('Such as reservation.assigned'), id: idSchema })
  .meta({ id: 'RecordUpdate' });

function createEventSchema(eventName, dataSchema, description) {
  return z.object({ event: z.literal(eventName), data: dataSchema }).describe(description);
}

export const streamEventSchema = z
  .union([
    createEventSchema(
      'ready',
      z.object({}),
      'First, and in place of the events of a write with over maxStreamedChanges of x-limits: fetch the current state now',
    ),
    createEventSchema('heartbeat', z.object({}), 'Every streamHeartbeatSeconds of x-limits'),
    createEventSchema(
      'record.updated',
      recordUpdateSchema,
      'A record that the caller may or could read changed',
    ),
    createEventSchema(
      'vehicles.updated',
      vehiclePositionListSchema,
      'With fleet.track: the vehicles that changed, or whose trip started, changed or ended',
    ),
    createEventSchema('positions.updated', z.object({ items: z.array(livePositionSchema) }), 'Trips moved'),
  ])
  .meta({ id: 'StreamEvent' });
