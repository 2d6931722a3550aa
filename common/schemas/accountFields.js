import { z } from 'zod';
import { LIMITS } from '../api/generated/constants';
import { createOptionalTextSchema, createRequiredTextSchema } from './fields';

export function createEmailSchema(t) {
  return createRequiredTextSchema(t, LIMITS.maxEmailLength)
    .toLowerCase()
    .pipe(z.email(t('validation.email')));
}

/** Null for an empty field. */
export function createPhoneSchema(t) {
  return createOptionalTextSchema(t, LIMITS.maxPhoneLength)
    .regex(/^$|^[+(]*\d[\d\s()./-]*$/, t('validation.phone'))
    .transform((phone) => phone || null);
}

/** A password is never trimmed. */
export function createPasswordSchema(t) {
  const maxLength = LIMITS.maxPasswordLength;
  return z
    .string()
    .min(1, t('fieldErrors.required'))
    .max(maxLength, t('validation.maxLength', { maxLength }));
}

export function createNewPasswordSchema(t) {
  const minLength = LIMITS.minPasswordLength;
  return createPasswordSchema(t).min(minLength, t('validation.minLength', { minLength }));
}
