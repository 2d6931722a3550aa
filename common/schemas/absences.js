import { z } from 'zod';
import { createRequiredChoiceSchema } from './fields';

/** Parses the form's values to the body of POST /absences. */
export function createAbsenceFormSchema(t) {
  return z
    .object({
      driverId: createRequiredChoiceSchema(t),
      fromDate: createRequiredChoiceSchema(t),
      toDate: createRequiredChoiceSchema(t),
    })
    .refine(({ fromDate, toDate }) => toDate >= fromDate, {
      path: ['toDate'],
      message: t('fieldErrors.before_first_day'),
    });
}

export function getAbsenceFormValues(driverId, today) {
  return { driverId, fromDate: today, toDate: today };
}
