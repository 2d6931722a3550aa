import { z } from 'zod';
import { timestampInputSchema } from './common.js';

const occurredAtSchema = timestampInputSchema
  .optional()
  .describe('The time of the tap. Now by default and at most');

export const startTripSchema = z
  .object({
    occurredAt: occurredAtSchema,
    positionShared: z.boolean().optional().describe('True by default'),
  })
  .meta({ id: 'StartTrip' });

export const completeTripSchema = z.object({ occurredAt: occurredAtSchema }).meta({ id: 'CompleteTrip' });

export const positionSharingSchema = z
  .object({ positionShared: z.boolean() })
  .meta({ id: 'PositionSharing' });
