import { ApiError } from '../errors/ApiError.js';
import { findOrganization, hasAnyOrganization } from '../models/organizations.js';
import { findCredentials, findUser, insertUser } from '../models/users.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { createSession } from './sessions.js';

export async function getSignUpStatus({ db, config }) {
  return { canSignUp: config.allowSignUp || !(await hasAnyOrganization(db)) };
}

export async function assertSignUpOpen(context) {
  const { canSignUp } = await getSignUpStatus(context);
  if (!canSignUp) throw new ApiError('sign_up_closed', 'An organization exists and ALLOW_SIGN_UP is not set');
}

export async function signUp(context, { password, ...values }) {
  await assertSignUpOpen(context);

  const passwordHash = await hashPassword(password);
  const user = await insertUser(context.db, { ...values, passwordHash, createdAt: context.now });
  return { token: await createSession(context, user.id), user };
}

export async function signIn(context, { email, password }) {
  const credentials = await findCredentials(context.db, email);
  if (!(await verifyPassword(credentials?.passwordHash, password))) {
    throw new ApiError('invalid_credentials', 'email and password match no account');
  }
  if (!credentials.isActive)
    throw new ApiError('account_deactivated', 'The user or their client is deactivated');

  const user = await findUser(context.db, credentials.userId);
  return { token: await createSession(context, user.id), user };
}

export async function getAccount({ db, actor, organization }) {
  return {
    user: await findUser(db, actor.userId),
    organization: organization && (await findOrganization(db, organization.id)),
    privileges: actor.privileges,
  };
}
