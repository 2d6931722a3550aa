import { defineRoute } from '../http/defineRoute.js';
import { PEOPLE_READ_PRIVILEGES } from '../rules/privileges.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  createUserSchema,
  inviteSchema,
  listPeopleQuerySchema,
  listUsersQuerySchema,
  managedUserSchema,
  personPageSchema,
  updateUserSchema,
  userPageSchema,
} from '../schemas/users.js';
import { editUser, getUser, inviteUser, listPeople, listUsers, renewInvite } from '../services/users.js';

// Writes hold the organization's schedule lock: they change who can drive and who remains to administer.
export const userRoutes = [
  defineRoute({
    operationId: 'listUsers',
    method: 'get',
    path: '/users',
    summary: 'List users by name',
    anyPrivilege: ['users.manage'],
    query: listUsersQuerySchema,
    response: userPageSchema,
    handler: (context, { query }) => listUsers(context, query),
  }),
  defineRoute({
    operationId: 'createUser',
    method: 'post',
    path: '/users',
    summary: 'Add a user and mail them an invite',
    anyPrivilege: ['users.manage'],
    body: createUserSchema,
    status: 201,
    response: managedUserSchema,
    transaction: 'schedule',
    handler: (context, { body }) => inviteUser(context, body),
  }),
  defineRoute({
    operationId: 'getUser',
    method: 'get',
    path: '/users/:id',
    summary: 'Get a user',
    anyPrivilege: ['users.manage'],
    params: idParamsSchema,
    response: managedUserSchema,
    handler: (context, { params }) => getUser(context, params.id),
  }),
  defineRoute({
    operationId: 'updateUser',
    method: 'patch',
    path: '/users/:id',
    summary: 'Edit, deactivate or reactivate a user',
    anyPrivilege: ['users.manage'],
    params: idParamsSchema,
    body: updateUserSchema,
    response: managedUserSchema,
    transaction: 'schedule',
    handler: (context, { params, body }) => editUser(context, params.id, body),
  }),
  defineRoute({
    operationId: 'renewInvite',
    method: 'post',
    path: '/users/:id/invite',
    summary: 'Mail a new invite to a user without a password, and get a code to share',
    anyPrivilege: ['users.manage'],
    params: idParamsSchema,
    response: inviteSchema,
    transaction: 'schedule',
    handler: (context, { params }) => renewInvite(context, params.id),
  }),
  defineRoute({
    operationId: 'listPeople',
    method: 'get',
    path: '/people',
    summary: 'List the names that pickers and filters offer',
    anyPrivilege: PEOPLE_READ_PRIVILEGES,
    query: listPeopleQuerySchema,
    response: personPageSchema,
    handler: (context, { query }) => listPeople(context, query),
  }),
];
