import { defineRoute } from '../http/defineRoute.js';
import {
  accountSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
  signUpStatusSchema,
} from '../schemas/auth.js';
import { getAccount, getSignUpStatus, signIn, signUp } from '../services/auth.js';
import { endSession } from '../services/sessions.js';

export const authRoutes = [
  defineRoute({
    operationId: 'getSignUpStatus',
    method: 'get',
    path: '/auth/sign-up',
    summary: 'Tell whether an account can be created without an invite',
    access: 'public',
    response: signUpStatusSchema,
    handler: getSignUpStatus,
  }),
  defineRoute({
    operationId: 'signUp',
    method: 'post',
    path: '/auth/sign-up',
    summary: 'Create an account that will set up an organization',
    access: 'public',
    body: signUpSchema,
    status: 201,
    response: sessionSchema,
    handler: (context, { body }) => signUp(context, body),
  }),
  defineRoute({
    operationId: 'signIn',
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Start a session',
    access: 'public',
    body: signInSchema,
    response: sessionSchema,
    // Its only write is one statement, and a transaction would hold a connection during the password check.
    transaction: 'none',
    handler: (context, { body }) => signIn(context, body),
  }),
  defineRoute({
    operationId: 'signOut',
    method: 'post',
    path: '/auth/sign-out',
    summary: "End the caller's session",
    access: 'account',
    handler: endSession,
  }),
  defineRoute({
    operationId: 'getAccount',
    method: 'get',
    path: '/me',
    summary: "Get the caller's user, organization and privileges",
    access: 'account',
    response: accountSchema,
    handler: getAccount,
  }),
];
