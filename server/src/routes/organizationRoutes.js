import { defineRoute } from '../http/defineRoute.js';
import { createOrganizationSchema, organizationSchema } from '../schemas/organizations.js';
import { createOrganization } from '../services/organizations.js';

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
];
