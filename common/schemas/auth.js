import { z } from 'zod';
import { LIMITS } from '../api/generated/constants';
import {
  createEmailSchema,
  createNewPasswordSchema,
  createPasswordSchema,
  createPhoneSchema,
} from './accountFields';
import { createRequiredTextSchema } from './fields';

/** Takes the code as it was typed, or the whole link pasted in its place. */
function createCodeSchema(t) {
  const { codeLength } = LIMITS;
  return createRequiredTextSchema(t)
    .transform((text) => text.replace(/^.*#code=/s, '').replace(/[^0-9a-z]/gi, ''))
    .pipe(z.string().length(codeLength, t('validation.codeLength', { codeLength })));
}

export function createSignInFormSchema(t) {
  return z.object({ email: createEmailSchema(t), password: createPasswordSchema(t) });
}

export function createSignUpFormSchema(t) {
  return z.object({
    displayName: createRequiredTextSchema(t),
    email: createEmailSchema(t),
    password: createNewPasswordSchema(t),
  });
}

export function createForgotPasswordFormSchema(t) {
  return z.object({ email: createEmailSchema(t) });
}

export function createSetPasswordFormSchema(t) {
  return z.object({ code: createCodeSchema(t), password: createNewPasswordSchema(t) });
}

export function createChangePasswordFormSchema(t) {
  return z.object({ currentPassword: createPasswordSchema(t), newPassword: createNewPasswordSchema(t) });
}

/** Parses the form's values to the body of PATCH /me. */
export function createOwnDetailsFormSchema(t) {
  return z.object({ displayName: createRequiredTextSchema(t), phone: createPhoneSchema(t) });
}

export function getOwnDetailsFormValues(user) {
  return { displayName: user.displayName, phone: user.phone ?? '' };
}
