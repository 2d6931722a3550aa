import { z } from 'zod';
import { dateSchema, idSchema } from './common.js';
import {
  createReservationSchema,
  recurrenceSchema,
  reservationSchema,
  unassignedCauseSchema,
} from './reservations.js';

export const createSeriesSchema = createReservationSchema
  .extend({
    weekdays: recurrenceSchema.shape.weekdays.transform((weekdays) => [...new Set(weekdays)].sort()),
    endDate: recurrenceSchema.shape.endDate,
  })
  .meta({ id: 'CreateSeries' });

const unassignedOccurrenceSchema = z
  .object({ reservationId: idSchema, date: dateSchema, cause: unassignedCauseSchema })
  .meta({ id: 'UnassignedOccurrence' });

export const seriesResultSchema = z
  .object({
    id: idSchema.describe('The seriesId of its occurrences'),
    ...recurrenceSchema.shape,
    reservation: reservationSchema.describe('The first occurrence, or the one in the path'),
    occurrenceCount: z.int().describe('How many occurrences the request covered'),
    assignedCount: z.int(),
    unassigned: z
      .array(unassignedOccurrenceSchema)
      .describe('The covered occurrences for which automatic assignment found nothing, by date'),
  })
  .meta({ id: 'SeriesResult' });
