import { z } from 'zod';
import { LIMITS } from '../api/generated/constants';

// Form schemas are functions of `t`, so that their messages are in the user's language.

export function createOptionalTextSchema(t, maxLength = LIMITS.maxNameLength) {
  return z.string().trim().max(maxLength, t('validation.maxLength', { maxLength }));
}

export function createRequiredTextSchema(t, maxLength) {
  return createOptionalTextSchema(t, maxLength).min(1, t('fieldErrors.required'));
}

/** The id or option that the user must pick. */
export function createRequiredChoiceSchema(t) {
  return z.string(t('fieldErrors.required')).min(1, t('fieldErrors.required'));
}

/** Reads `12500`, `12 500`, `12,500` and `12.500` alike. Anything else, such as `12.5`, is NaN. */
function parseInteger(text) {
  const isInteger = /^(\d+|\d{1,3}([\s,.]\d{3})+)$/.test(text);
  return isInteger ? Number(text.replace(/\D/g, '')) : NaN;
}

function createRangeSchema(t, { min, max }) {
  const rangeMessage = t('validation.range', { min, max });
  return z.number(t('validation.integer')).min(min, rangeMessage).max(max, rangeMessage);
}

/** Typed text, parsed to an integer within `{ min, max }`. */
export function createIntegerSchema(t, range) {
  return createRequiredTextSchema(t).transform(parseInteger).pipe(createRangeSchema(t, range));
}

/** The same, with null for an empty field. */
export function createOptionalIntegerSchema(t, range) {
  return createOptionalTextSchema(t)
    .transform((text) => (text === '' ? null : parseInteger(text)))
    .pipe(createRangeSchema(t, range).nullable());
}
