import { z } from 'zod';
import { idSchema, timestampSchema } from './common.js';
import { LIMITS } from './limits.js';

export const languageSchema = z.enum(['en', 'fr']).meta({ id: 'Language' });

export const emailSchema = z.string().trim().toLowerCase().max(LIMITS.maxEmailLength).check(z.email());

export const userSchema = z
  .object({
    id: idSchema,
    orgId: idSchema.nullable(),
    displayName: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
    language: languageSchema,
    profileId: idSchema.nullable(),
    profileName: z.string().nullable(),
    clientId: idSchema.nullable(),
    clientName: z.string().nullable(),
    isDriver: z.boolean(),
    active: z.boolean(),
    status: z.enum(['invited', 'active', 'deactivated']).meta({ id: 'UserStatus' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
