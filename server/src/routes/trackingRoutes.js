import { defineRoute } from '../http/defineRoute.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  trackedTripSchema,
  trackingLinkSchema,
  trackingLinkStatusSchema,
  trackingParamsSchema,
} from '../schemas/tracking.js';
import {
  createTrackingLink,
  getTrackedTrip,
  getTrackingLinkStatus,
  revokeTrackingLinks,
} from '../services/trackingLinks.js';

export const trackingRoutes = [
  defineRoute({
    operationId: 'getTrackingLinkStatus',
    method: 'get',
    path: '/reservations/:id/tracking-link',
    summary: 'Tell whether a reservation has valid tracking links',
    access: 'member',
    params: idParamsSchema,
    response: trackingLinkStatusSchema,
    handler: (context, { params }) => getTrackingLinkStatus(context, params.id),
  }),
  defineRoute({
    operationId: 'createTrackingLink',
    method: 'post',
    path: '/reservations/:id/tracking-link',
    summary: 'Add a tracking link, as a dispatcher or the requester',
    access: 'member',
    params: idParamsSchema,
    status: 201,
    response: trackingLinkSchema,
    handler: (context, { params }) => createTrackingLink(context, params.id),
  }),
  defineRoute({
    operationId: 'revokeTrackingLinks',
    method: 'delete',
    path: '/reservations/:id/tracking-link',
    summary: "Revoke all of a reservation's tracking links, as a dispatcher or the requester",
    access: 'member',
    params: idParamsSchema,
    handler: (context, { params }) => revokeTrackingLinks(context, params.id),
  }),
  // No rateLimit: a 256-bit token cannot be guessed, and counting a failure would cost more than its index lookup.
  defineRoute({
    operationId: 'getTrackedTrip',
    method: 'get',
    path: '/tracking/:token',
    summary: 'Follow a trip with a tracking token; an unknown, revoked or expired one answers 404',
    access: 'public',
    params: trackingParamsSchema,
    response: trackedTripSchema,
    handler: (context, { params }) => getTrackedTrip(context, params.token),
  }),
];
