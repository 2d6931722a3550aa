import { z } from 'zod';
import { LIMITS } from '../api/generated/constants';
import { addYearsToDate, getLocalDate } from '../format/calendar';

/** `scope` is 'single', or 'following' for an occurrence and the following ones. */
export const SERIES_FORM_VALUES = { isRepeating: false, weekdays: [], endDate: null, scope: 'single' };

function getLatestEndDate(firstDate) {
  return addYearsToDate(firstDate, LIMITS.maxSeriesYears);
}

/** The translation key of what is wrong with `endDate`, or null. */
export function getEndDateErrorKey(firstDate, endDate) {
  if (!endDate) return 'validation.required';
  if (endDate < firstDate) return 'fieldErrors.series_end_before_start';
  return endDate > getLatestEndDate(firstDate) ? 'fieldErrors.series_too_long' : null;
}

/** Parses the reservation form's series fields to `{ scope, recurrence }`. `recurrence` is null for one trip. */
export function createSeriesFormSchema(t, timeZone) {
  return z
    .object({
      startAt: z.string().nullable(),
      isRepeating: z.boolean(),
      weekdays: z.array(z.number()),
      endDate: z.string().nullable(),
      scope: z.string(),
    })
    .superRefine(({ startAt, isRepeating, weekdays, endDate }, refinement) => {
      if (!isRepeating) return;
      const addError = (name, key) => refinement.addIssue({ code: 'custom', path: [name], message: t(key) });
      if (weekdays.length === 0) addError('weekdays', 'fieldErrors.series_no_weekday');
      const endDateErrorKey = startAt && getEndDateErrorKey(getLocalDate(startAt, timeZone), endDate);
      if (endDateErrorKey) addError('endDate', endDateErrorKey);
    })
    .transform(({ isRepeating, weekdays, endDate, scope }) => ({
      scope,
      recurrence: isRepeating ? { weekdays, endDate } : null,
    }));
}
