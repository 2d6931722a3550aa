import { z } from 'zod';
import { nameSchema } from './common.js';
import { LIMITS } from './limits.js';
import { organizationSchema } from './organizations.js';
import { privilegeSchema } from './profiles.js';
import { emailSchema, languageSchema, phoneSchema, userSchema } from './users.js';

const passwordSchema = z.string().min(1).max(LIMITS.maxPasswordLength);
const newPasswordSchema = z.string().min(LIMITS.minPasswordLength).max(LIMITS.maxPasswordLength);

export const signUpStatusSchema = z.object({ canSignUp: z.boolean() }).meta({ id: 'SignUpStatus' });

export const signUpSchema = z
  .object({
    displayName: nameSchema,
    email: emailSchema,
    password: newPasswordSchema,
    language: languageSchema.optional(),
  })
  .meta({ id: 'SignUp' });

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema }).meta({ id: 'SignIn' });

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });

export const accountSchema = z
  .object({
    user: userSchema,
    organization: organizationSchema.nullable(),
    privileges: z.array(privilegeSchema),
  })
  .meta({ id: 'Account' });

export const updateAccountSchema = z
  .object({
    displayName: nameSchema,
    phone: phoneSchema,
    language: languageSchema,
    emailNotifications: z.boolean(),
  })
  .partial()
  .meta({ id: 'UpdateAccount' });

export const requestResetSchema = z.object({ email: emailSchema }).meta({ id: 'RequestReset' });

export const setPasswordSchema = z
  .object({
    code: nameSchema.describe('From an invite or a reset mail. Case, spaces and hyphens are ignored'),
    password: newPasswordSchema,
  })
  .meta({ id: 'SetPassword' });

export const changePasswordSchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'ChangePassword' });
