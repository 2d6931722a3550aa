import { z } from 'zod';
import {
  createPageQuerySchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  searchTextSchema,
  timestampSchema,
} from './common.js';
import { LIMITS } from './limits.js';

export const languageSchema = z.enum(['en', 'fr']).meta({ id: 'Language' });

export const emailSchema = z.string().trim().toLowerCase().max(LIMITS.maxEmailLength).check(z.email());

export const phoneSchema = createTextSchema(LIMITS.maxPhoneLength)
  .regex(/^$|^[+(]*\d[\d\s()./-]*$/, 'Expected digits, with an optional + and separators')
  .transform((phone) => phone || null)
  .nullable();

/** The query of a list that is ordered and searched by name. */
export const nameListQuerySchema = createPageQuerySchema([nameSchema, idSchema]).extend({
  q: searchTextSchema.optional(),
});

const userStatusSchema = z.enum(['invited', 'active', 'deactivated']).meta({ id: 'UserStatus' });

export const userSchema = z
  .object({
    id: idSchema,
    orgId: idSchema.nullable(),
    displayName: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
    language: languageSchema,
    emailNotifications: z.boolean().describe('Whether notifications also go by e-mail'),
    profileId: idSchema.nullable(),
    profileName: z.string().nullable(),
    clientId: idSchema.nullable(),
    clientName: z.string().nullable(),
    isDriver: z.boolean(),
    active: z.boolean(),
    status: userStatusSchema,
    isInviteDeferred: z.boolean().describe('True while an import has left the user without an invite'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const managedUserSchema = userSchema
  .extend({
    canEdit: z.boolean().describe("False when the user's profile holds a privilege that the caller lacks"),
  })
  .meta({ id: 'ManagedUser' });

export const userPageSchema = createPageSchema(managedUserSchema).meta({ id: 'UserPage' });

export const listUsersQuerySchema = nameListQuerySchema.extend({
  status: userStatusSchema.optional(),
  profileId: idSchema.optional(),
  clientId: idSchema.optional(),
  isDriver: z.stringbool().optional(),
});

const userFieldsSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  phone: phoneSchema.optional(),
  profileId: idSchema,
  clientId: idSchema.nullish(),
  isDriver: z.boolean().optional(),
});

export const createUserSchema = userFieldsSchema
  .extend({
    language: languageSchema.optional().describe("The language of the invite; the caller's by default"),
  })
  .meta({ id: 'CreateUser' });

export const updateUserSchema = userFieldsSchema
  .extend({ active: z.boolean() })
  .partial()
  .meta({ id: 'UpdateUser' });

export const inviteSchema = z
  .object({ code: z.string(), url: z.string(), expiresAt: timestampSchema })
  .meta({ id: 'Invite' });

const personSchema = userSchema
  .pick({ id: true, displayName: true, isDriver: true, clientId: true, clientName: true })
  .extend({ active: z.boolean().describe('False when the user or their client is deactivated') })
  .meta({ id: 'Person' });

export const personPageSchema = createPageSchema(personSchema).meta({ id: 'PersonPage' });

export const listPeopleQuerySchema = nameListQuerySchema.extend({
  isDriver: z.stringbool().optional(),
  active: z.stringbool().optional(),
});
