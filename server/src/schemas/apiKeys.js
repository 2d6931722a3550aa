import { z } from 'zod';
import { createPageQuerySchema, createPageSchema, idSchema, nameSchema, timestampSchema } from './common.js';

const apiKeyStatusSchema = z.enum(['active', 'revoked']).meta({ id: 'ApiKeyStatus' });

export const apiKeySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    status: apiKeyStatusSchema,
    profileId: idSchema.nullable().describe('Null once the profile of a revoked key is deleted'),
    profileName: z.string().nullable(),
    creatorId: idSchema.describe('The user that the key acts as'),
    creatorName: z.string(),
    tokenSuffix: z.string().describe('The last 4 characters of the token'),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema.nullable().describe('Accurate to a minute'),
    revokedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'ApiKey' });

export const createdApiKeySchema = apiKeySchema
  .extend({ token: z.string().describe('The bearer token. No later response holds it') })
  .meta({ id: 'CreatedApiKey' });

export const apiKeyPageSchema = createPageSchema(apiKeySchema).meta({ id: 'ApiKeyPage' });

export const createApiKeySchema = z
  .object({ name: nameSchema, profileId: idSchema.describe('A profile whose privileges the caller holds') })
  .meta({ id: 'CreateApiKey' });

export const listApiKeysQuerySchema = createPageQuerySchema([nameSchema, idSchema]).extend({
  status: apiKeyStatusSchema.optional(),
});
