import { z } from 'zod';
import { PRIVILEGES } from '../rules/privileges.js';
import { nameSchema } from './common.js';
import { LIMITS } from './limits.js';
import { organizationSchema } from './organizations.js';
import { emailSchema, languageSchema, userSchema } from './users.js';

const passwordSchema = z.string().min(1).max(LIMITS.maxPasswordLength);
const newPasswordSchema = z.string().min(LIMITS.minPasswordLength).max(LIMITS.maxPasswordLength);

export const privilegeSchema = z.enum(PRIVILEGES).meta({ id: 'Privilege' });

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
