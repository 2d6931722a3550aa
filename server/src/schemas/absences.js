import { z } from 'zod';
import { createPageQuerySchema, createPageSchema, dateSchema, idSchema } from './common.js';

const absenceFields = {
  driverId: idSchema,
  fromDate: dateSchema.describe("The first day, in the organization's time zone"),
  toDate: dateSchema.describe('The last day'),
};

export const absenceSchema = z
  .object({ id: idSchema, ...absenceFields, driverName: z.string() })
  .meta({ id: 'Absence' });

export const absencePageSchema = createPageSchema(absenceSchema).meta({ id: 'AbsencePage' });

export const listAbsencesQuerySchema = createPageQuerySchema([dateSchema, idSchema]).extend({
  driverId: idSchema.optional(),
  fromDate: dateSchema.optional().describe('Leaves out the absences that end before this day'),
  toDate: dateSchema.optional().describe('Leaves out the absences that start after this day'),
});

export const createAbsenceSchema = z
  .object(absenceFields)
  .refine(({ fromDate, toDate }) => toDate >= fromDate, {
    path: ['toDate'],
    params: { code: 'before_first_day' },
    message: 'Expected fromDate or a later date',
  })
  .meta({ id: 'CreateAbsence' });
