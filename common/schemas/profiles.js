import { z } from 'zod';
import { PRIVILEGE_VALUES } from '../api/generated/constants';
import { createRequiredTextSchema } from './fields';

/** Parses the form's values to the body of POST or PATCH /profiles. */
export function createProfileFormSchema(t) {
  return z.object({ name: createRequiredTextSchema(t), privileges: z.array(z.enum(PRIVILEGE_VALUES)) });
}

export function getProfileFormValues(profile) {
  return { name: profile?.name ?? '', privileges: profile?.privileges ?? [] };
}
