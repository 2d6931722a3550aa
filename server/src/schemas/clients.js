import { z } from 'zod';
import { createPageSchema, createTextSchema, idSchema, nameSchema } from './common.js';
import { LIMITS } from './limits.js';
import { nameListQuerySchema } from './users.js';

export const clientSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    contactLabel: z.string(),
    active: z.boolean(),
    userCount: z.int().describe('Its invited and active users'),
  })
  .meta({ id: 'Client' });

export const clientPageSchema = createPageSchema(clientSchema).meta({ id: 'ClientPage' });

export const listClientsQuerySchema = nameListQuerySchema.extend({ active: z.stringbool().optional() });

export const createClientSchema = z
  .object({
    name: nameSchema,
    contactLabel: createTextSchema(LIMITS.maxNameLength).optional(),
    active: z.boolean().optional(),
  })
  .meta({ id: 'CreateClient' });

export const updateClientSchema = createClientSchema.partial().meta({ id: 'UpdateClient' });
