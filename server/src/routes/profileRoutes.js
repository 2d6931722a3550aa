import { defineRoute } from '../http/defineRoute.js';
import { PROFILE_READ_PRIVILEGES } from '../rules/privileges.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  createProfileSchema,
  profilePageSchema,
  profileSchema,
  updateProfileSchema,
} from '../schemas/profiles.js';
import { nameListQuerySchema } from '../schemas/users.js';
import { createProfile, editProfile, getProfile, listProfiles, removeProfile } from '../services/profiles.js';

// Writes hold the same lock as changes to users, so that each sees the other's result.
export const profileRoutes = [
  defineRoute({
    operationId: 'listProfiles',
    method: 'get',
    path: '/profiles',
    summary: 'List profiles by name',
    anyPrivilege: PROFILE_READ_PRIVILEGES,
    query: nameListQuerySchema,
    response: profilePageSchema,
    handler: (context, { query }) => listProfiles(context, query),
  }),
  defineRoute({
    operationId: 'createProfile',
    method: 'post',
    path: '/profiles',
    summary: 'Add a profile',
    anyPrivilege: ['profiles.manage'],
    body: createProfileSchema,
    status: 201,
    response: profileSchema,
    transaction: 'schedule',
    handler: (context, { body }) => createProfile(context, body),
  }),
  defineRoute({
    operationId: 'getProfile',
    method: 'get',
    path: '/profiles/:id',
    summary: 'Get a profile',
    anyPrivilege: PROFILE_READ_PRIVILEGES,
    params: idParamsSchema,
    response: profileSchema,
    handler: (context, { params }) => getProfile(context, params.id),
  }),
  defineRoute({
    operationId: 'updateProfile',
    method: 'patch',
    path: '/profiles/:id',
    summary: 'Rename a profile or change its privileges',
    anyPrivilege: ['profiles.manage'],
    params: idParamsSchema,
    body: updateProfileSchema,
    response: profileSchema,
    transaction: 'schedule',
    handler: (context, { params, body }) => editProfile(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteProfile',
    method: 'delete',
    path: '/profiles/:id',
    summary: 'Delete a profile that no user has',
    anyPrivilege: ['profiles.manage'],
    params: idParamsSchema,
    transaction: 'schedule',
    handler: (context, { params }) => removeProfile(context, params.id),
  }),
];
