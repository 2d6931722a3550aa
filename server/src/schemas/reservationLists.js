import { z } from 'zod';
import { OPEN_STATUSES, RESERVATION_STATUSES } from '../rules/reservationTransitions.js';
import {
  createPageQuerySchema,
  createPageSchema,
  dateSchema,
  idSchema,
  monthSchema,
  searchTextSchema,
  timestampInputSchema,
} from './common.js';
import { alertSchema, reservationSchema, reservationStatusSchema } from './reservations.js';

const statusListSchema = z
  .string()
  .transform((text) => text.split(',').flatMap((status) => (status === 'open' ? OPEN_STATUSES : [status])))
  .refine(
    (statuses) => statuses.every((status) => RESERVATION_STATUSES.includes(status)),
    `Expected a comma-separated list of open, ${RESERVATION_STATUSES.join(', ')}`,
  );

export const reservationCountsQuerySchema = z.object({
  q: searchTextSchema
    .optional()
    .describe('Finds the number, an address, the client, the driver or the plate'),
  date: dateSchema.optional().describe("A day that the trip touches, in the organization's time zone"),
  fromDate: dateSchema.optional(),
  toDate: dateSchema.optional(),
  month: monthSchema.optional().describe('The month of startAt, so that each trip belongs to exactly one'),
  clientId: idSchema.optional(),
  driverId: idSchema.optional(),
  vehicleId: idSchema.optional(),
  requesterId: idSchema.optional(),
  seriesId: idSchema.optional(),
  alert: alertSchema.optional(),
  hasAlerts: z.stringbool().optional(),
  needsAttention: z.stringbool().optional().describe('Has an alert, or automatic assignment found nothing'),
});

export const listReservationsQuerySchema = createPageQuerySchema([timestampInputSchema, idSchema]).extend({
  ...reservationCountsQuerySchema.shape,
  status: statusListSchema
    .optional()
    .describe('Comma-separated. "open" is requested, assigned and in_progress'),
  order: z.enum(['asc', 'desc']).default('asc').describe('By startAt'),
});

export const reservationPageSchema = createPageSchema(reservationSchema).meta({ id: 'ReservationPage' });

export const reservationCountsSchema = z
  .object({
    ...Object.fromEntries(reservationStatusSchema.options.map((status) => [status, z.int()])),
    open: z.int(),
    total: z.int(),
  })
  .meta({ id: 'ReservationCounts' });
