import { z } from 'zod';
import { PRIVILEGES } from '../rules/privileges.js';
import { createPageSchema, idSchema, nameSchema } from './common.js';

export const privilegeSchema = z.enum(PRIVILEGES).meta({ id: 'Privilege' });

export const profileSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    privileges: z.array(privilegeSchema),
    isDefault: z.boolean(),
    isAdministrator: z.boolean().describe('It can be renamed, but its privileges are fixed'),
    marksDriver: z.boolean().describe('Choosing it in the user form switches isDriver on'),
    userCount: z.int().describe('Includes invited and deactivated users'),
    apiKeyCount: z.int().describe('Leaves out revoked keys'),
    canEdit: z.boolean(),
    canDelete: z.boolean(),
    canAssign: z.boolean().describe('Whether the caller may give it to a user'),
  })
  .meta({ id: 'Profile' });

export const profilePageSchema = createPageSchema(profileSchema).meta({ id: 'ProfilePage' });

export const createProfileSchema = z
  .object({ name: nameSchema, privileges: z.array(privilegeSchema) })
  .meta({ id: 'CreateProfile' });

export const updateProfileSchema = createProfileSchema.partial().meta({ id: 'UpdateProfile' });
