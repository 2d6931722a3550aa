import { defineRoute } from '../http/defineRoute.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  createOrganizationSchema,
  organizationSchema,
  updateOrganizationSchema,
} from '../schemas/organizations.js';
import { createOrganization, editOrganization } from '../services/organizations.js';

export const organizationRoutes = [
  defineRoute({
    operationId: 'createOrganization',
    method: 'post',
    path: '/orgs',
    summary: 'Create an organization with the default profiles; the caller becomes its Administrator',
    access: 'account',
    body: createOrganizationSchema,
    status: 201,
    response: organizationSchema,
    handler: (context, { body }) => createOrganization(context, body),
  }),
  defineRoute({
    operationId: 'updateOrganization',
    method: 'patch',
    path: '/orgs/:id',
    summary: "Edit the settings of the caller's organization",
    anyPrivilege: ['organization.manage'],
    params: idParamsSchema,
    body: updateOrganizationSchema,
    response: organizationSchema,
    transaction: 'schedule',
    handler: (context, { params, body }) => editOrganization(context, params.id, body),
  }),
];
