import { z } from 'zod';
import { addDaysToDate } from '../rules/calendar.js';
import { dateSchema, idSchema } from './common.js';
import { LIMITS } from './limits.js';

const hasNoIssue = ({ issues }) => issues.length === 0;

export const statisticsQuerySchema = z
  .object({
    fromDate: dateSchema.describe("The first day, in the organization's time zone"),
    toDate: dateSchema.describe('The last day'),
    clientId: idSchema.optional(),
  })
  .refine(({ fromDate, toDate }) => toDate >= fromDate, {
    when: hasNoIssue,
    path: ['toDate'],
    params: { code: 'before_first_day' },
    message: 'Expected fromDate or a later date',
  })
  .refine(({ fromDate, toDate }) => toDate < addDaysToDate(fromDate, LIMITS.maxStatisticsDays), {
    when: hasNoIssue,
    path: ['toDate'],
    params: { code: 'period_too_long' },
    message: `Expected a period of at most ${LIMITS.maxStatisticsDays} days`,
  });

const ratioSchema = z.number().min(0).max(1).nullable();

const figuresSchema = z
  .object({
    reservationCount: z.int().describe('Planned to start in the period, in any status'),
    tripCount: z.int().describe('Completed'),
    cancelledCount: z.int().describe('Cancelled, and not unserved'),
    unservedCount: z.int().describe('Without a vehicle after its start: still requested, or cancelled since'),
    openCount: z.int().describe('Neither completed, cancelled nor unserved'),
    passengerCount: z.int().describe('Of the completed trips'),
    distanceKm: z
      .number()
      .nullable()
      .describe('Of the completed trips. Null when none of them has a distance'),
    unmeasuredTripCount: z.int().describe('Completed without a distance'),
    startedCount: z.int(),
    onTimeCount: z.int().describe('Started less than 10 minutes late'),
    onTimeRatio: ratioSchema.describe('Null without a started trip'),
  })
  .meta({ id: 'StatisticsFigures' });

const usageShape = {
  tripHours: z.number().describe('From actual start to actual end, within the period'),
  utilization: ratioSchema.describe('tripHours over the elapsed hours in the fleet. Null without such hours'),
};

const bucketSchema = figuresSchema
  .extend({ fromDate: dateSchema, toDate: dateSchema })
  .meta({ id: 'StatisticsBucket' });

const vehicleStatisticsSchema = figuresSchema
  .extend({ id: idSchema, plate: z.string(), make: z.string(), model: z.string(), ...usageShape })
  .meta({ id: 'VehicleStatistics' });

const clientStatisticsSchema = figuresSchema
  .extend({ id: idSchema.nullable(), name: z.string().nullable() })
  .meta({ id: 'ClientStatistics' });

export const statisticsSchema = z
  .object({
    totals: figuresSchema,
    bucketUnit: z.enum(['day', 'week', 'month']).meta({ id: 'BucketUnit' }),
    buckets: z.array(bucketSchema).describe('Cover the period. The first and the last may be partial'),
    fleet: z
      .object({ ...usageShape, vehicles: z.array(vehicleStatisticsSchema).describe('By plate') })
      .nullable()
      .describe('Null unless the caller may read the fleet and every reservation'),
    clients: z
      .array(clientStatisticsSchema)
      .nullable()
      .describe('Those with a reservation, by name, then null for no client. Null in internal mode'),
  })
  .meta({ id: 'Statistics' });
