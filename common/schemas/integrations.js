import { z } from 'zod';
import { LIMITS, WEBHOOK_EVENT_TYPE_VALUES } from '../api/generated/constants';
import { createOptionalTextSchema, createRequiredChoiceSchema, createRequiredTextSchema } from './fields';

/** Parses the form's values to the body of POST /api-keys. */
export function createApiKeyFormSchema(t) {
  return z.object({ name: createRequiredTextSchema(t), profileId: createRequiredChoiceSchema(t) });
}

/** Parses the form's values to the body of POST or PATCH /webhooks. */
export function createWebhookFormSchema(t) {
  return z.object({
    url: createRequiredTextSchema(t, LIMITS.maxWebhookUrlLength).regex(
      /^https?:\/\/\S+$/i,
      t('fieldErrors.invalid_webhook_url'),
    ),
    description: createOptionalTextSchema(t),
    eventTypes: z.array(z.enum(WEBHOOK_EVENT_TYPE_VALUES)).min(1, t('webhooks.chooseEvents')),
  });
}

export function getWebhookFormValues(webhook) {
  return {
    url: webhook?.url ?? '',
    description: webhook?.description ?? '',
    eventTypes: webhook?.eventTypes ?? [],
  };
}
