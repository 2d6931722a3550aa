import { z } from 'zod';
import { createRequiredTextSchema } from './fields';

/** The value of an address field: a search result, pasted coordinates or a pin. Null until one is picked. */
export function createPickedAddressSchema(t) {
  return z.object(
    { label: createRequiredTextSchema(t), lat: z.number(), lng: z.number() },
    t('fieldErrors.required'),
  );
}

/** Parses the form's values to the body of POST or PATCH /saved-addresses. */
export function createSavedAddressFormSchema(t) {
  return z
    .object({
      name: createRequiredTextSchema(t),
      address: createPickedAddressSchema(t),
      clientId: z.string().nullable(),
    })
    .transform(({ address: { label, lat, lng }, ...values }) => ({ ...values, address: label, lat, lng }));
}

export function getSavedAddressFormValues(savedAddress) {
  if (!savedAddress) return { name: '', address: null, clientId: null };
  const { name, address, lat, lng, clientId } = savedAddress;
  return { name, address: { label: address, lat, lng }, clientId };
}
