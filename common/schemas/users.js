import { z } from 'zod';
import { LANGUAGE_VALUES } from '../api/generated/constants';
import { createEmailSchema, createPhoneSchema } from './accountFields';
import { createRequiredChoiceSchema, createRequiredTextSchema } from './fields';

/**
 * Parses the form's values to the body of POST or PATCH /users. A client's user is never a driver.
 * `language` is that of the invite, for a new user only.
 */
export function createUserFormSchema(t) {
  return z
    .object({
      displayName: createRequiredTextSchema(t),
      email: createEmailSchema(t),
      phone: createPhoneSchema(t),
      profileId: createRequiredChoiceSchema(t),
      clientId: z.string().nullable(),
      isDriver: z.boolean(),
      language: z.enum(LANGUAGE_VALUES).optional(),
    })
    .transform((values) => ({ ...values, isDriver: values.isDriver && !values.clientId }));
}

export function getUserFormValues(user) {
  return {
    displayName: user?.displayName ?? '',
    email: user?.email ?? '',
    phone: user?.phone ?? '',
    profileId: user?.profileId ?? null,
    clientId: user?.clientId ?? null,
    isDriver: user?.isDriver ?? false,
  };
}
