import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from './common.js';

/** An empty parameter stays text, so that it is refused instead of being read as 0. */
function createNumberParameterSchema(numberSchema) {
  return z.preprocess(
    (text) => (typeof text === 'string' && text.trim() ? Number(text) : text),
    numberSchema,
  );
}

export const travelEstimateQuerySchema = z.object({
  pickupLat: createNumberParameterSchema(latitudeSchema),
  pickupLng: createNumberParameterSchema(longitudeSchema),
  destLat: createNumberParameterSchema(latitudeSchema),
  destLng: createNumberParameterSchema(longitudeSchema),
});

export const travelEstimateSchema = z
  .object({
    distanceKm: z.number(),
    durationMinutes: z.number(),
    suggestedWindowMinutes: z
      .int()
      .describe('The duration rounded up to a quarter of an hour, at most 24 hours'),
  })
  .meta({ id: 'TravelEstimate' });
