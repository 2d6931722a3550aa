import { z } from 'zod';
import { dateSchema } from './common.js';
import { LIMITS } from './limits.js';

const DEFAULT_DAY_COUNT = 14;

export const tripTrendsQuerySchema = z.object({
  dayCount: z.coerce.number().int().min(1).max(LIMITS.maxCountedDays).default(DEFAULT_DAY_COUNT),
});

export const tripTrendsSchema = z
  .object({
    tripsPerDay: z
      .array(z.object({ date: dateSchema, count: z.int() }))
      .describe('Up to today, without cancelled trips. A trip across midnight counts on both days'),
    starts: z
      .object({ startedCount: z.int(), onTimeCount: z.int().describe('Started less than 10 minutes late') })
      .describe('Of the trips that were due from 6 days before today'),
  })
  .meta({ id: 'TripTrends' });
