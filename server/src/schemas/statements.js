import { z } from 'zod';
import { SPREADSHEET_FORMATS } from '../spreadsheets/spreadsheetFile.js';
import { idParamsSchema, idSchema, monthSchema } from './common.js';
import { spreadsheetQuerySchema } from './exports.js';

export const statementParamsSchema = idParamsSchema.extend({ month: monthSchema });

export const statementFileQuerySchema = spreadsheetQuerySchema.extend({
  format: z
    .enum(['pdf', ...SPREADSHEET_FORMATS])
    .meta({ id: 'StatementFormat' })
    .default('pdf'),
});

export const statementSchema = z
  .object({
    clientId: idSchema,
    clientName: z.string(),
    month: z.string(),
    tripCount: z.int().describe('The completed trips whose startAt is in the month'),
    passengerCount: z.int(),
    distanceKm: z.number().nullable().describe('The sum of the known distances. Null when there is none'),
    unknownDistanceCount: z.int(),
    openTripCount: z.int().describe('Trips of the month that may still be completed. They are in no total'),
  })
  .meta({ id: 'Statement' });
