import { ApiError } from '../errors/ApiError.js';
import { findOrganization, hasAnyOrganization } from '../models/organizations.js';
import { findCredentials, findUser, insertUser, lockCredentials, updateUser } from '../models/users.js';
import { recordUpdateEvent } from './events.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { assertAccountActive, createSession } from './sessions.js';
import { runWriteTransaction } from './transactions.js';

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

function createInvalidCredentialsError() {
  return new ApiError('invalid_credentials', 'email and password match no account');
}

export async function signIn(context, { email, password }) {
  const credentials = await findCredentials(context.db, email);
  if (!(await verifyPassword(credentials?.passwordHash, password))) throw createInvalidCredentialsError();

  return runWriteTransaction(context, async (transactionContext) => {
    // A password change during the slow check above must not leave a session of the old password.
    const currentCredentials = await lockCredentials(transactionContext.db, credentials.userId);
    if (currentCredentials.passwordHash !== credentials.passwordHash) throw createInvalidCredentialsError();
    assertAccountActive(currentCredentials);

    const user = await findUser(transactionContext.db, credentials.userId);
    return { token: await createSession(transactionContext, user.id), user };
  });
}

export async function getAccount({ db, actor, organization }) {
  return {
    user: await findUser(db, actor.userId),
    organization: organization && (await findOrganization(db, organization.id)),
    privileges: actor.privileges,
  };
}

export async function editAccount(context, changes) {
  const user = await findUser(context.db, context.actor.userId);
  const updatedUser = await updateUser(context.db, user.id, changes);
  if (context.organization) recordUpdateEvent(context, 'user', user, updatedUser);
  return getAccount(context);
}
