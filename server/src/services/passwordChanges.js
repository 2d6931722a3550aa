import { InvalidFieldError } from '../errors/ApiError.js';
import {
  deletePasswordCode,
  deleteUserPasswordCodes,
  findUnexpiredPasswordCode,
} from '../models/passwordCodes.js';
import { deleteUserSessions } from '../models/sessions.js';
import { lockCredentials, updateUser } from '../models/users.js';
import { hashCode } from '../rules/secrets.js';
import { queueResetMail } from './accountMail.js';
import { recordEvent } from './events.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { assertAccountActive, createSession } from './sessions.js';

/** Also revokes the user's codes and every session but the caller's. */
async function replacePassword(context, userId, password, eventType) {
  const { db, actor } = context;
  const user = await updateUser(db, userId, { passwordHash: await hashPassword(password) });
  await deleteUserPasswordCodes(db, [userId]);
  await deleteUserSessions(db, [userId], { exceptTokenHash: actor?.tokenHash });

  if (user.orgId) {
    const eventContext = { ...context, actor: { userId }, organization: { id: user.orgId } };
    recordEvent(eventContext, eventType, { previousValues: user, newValues: user });
  }
  return user;
}

/** Returns the locked credentials of the code's user, or null. */
async function redeemCode({ db, now }, code) {
  const codeHash = hashCode(code);
  const passwordCode = await findUnexpiredPasswordCode(db, codeHash, now);
  if (!passwordCode) return null;

  const credentials = await lockCredentials(db, passwordCode.userId);
  // Another request may have used or revoked the code while this one waited for the lock.
  return (await deletePasswordCode(db, codeHash)) ? credentials : null;
}

/** The job looks the account up, so that this call does the same work whether or not it exists. */
export async function requestPasswordReset({ db }, email) {
  await queueResetMail(db, email);
}

export async function setPassword(context, { code, password }) {
  const credentials = await redeemCode(context, code);
  if (!credentials) {
    throw new InvalidFieldError('code', 'invalid_code', 'The code is unknown, expired, used or revoked');
  }
  assertAccountActive(credentials);

  const eventType = credentials.passwordHash ? 'user.passwordReset' : 'user.joined';
  const user = await replacePassword(context, credentials.userId, password, eventType);
  return { token: await createSession(context, user.id), user };
}

export async function changePassword(context, { currentPassword, newPassword }) {
  const { userId, passwordHash } = await lockCredentials(context.db, context.actor.userId);
  if (!(await verifyPassword(passwordHash, currentPassword))) {
    throw new InvalidFieldError('currentPassword', 'wrong_password', "Does not match the caller's password");
  }
  await replacePassword(context, userId, newPassword, 'user.passwordChanged');
}
