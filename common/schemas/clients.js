import { z } from 'zod';
import { createOptionalTextSchema, createRequiredTextSchema } from './fields';

/** Parses the form's values to the body of POST or PATCH /clients. */
export function createClientFormSchema(t) {
  return z.object({
    name: createRequiredTextSchema(t),
    contactLabel: createOptionalTextSchema(t),
    active: z.boolean(),
  });
}

export function getClientFormValues(client) {
  return {
    name: client?.name ?? '',
    contactLabel: client?.contactLabel ?? '',
    active: client?.active ?? true,
  };
}
