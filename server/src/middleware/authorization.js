import { ApiError } from '../errors/ApiError.js';
import { assertSessionCaller } from '../rules/apiKeys.js';
import { assertAnyPrivilege } from '../rules/privileges.js';
import { authenticateToken } from '../services/sessions.js';

function readBearerToken(request) {
  const match = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '');
  if (!match) throw new ApiError('unauthenticated', 'Expected an "Authorization: Bearer <token>" header');
  return match[1];
}

/** Applies the route's access rule and returns the context with its `actor` and `organization`. */
export async function authorizeRequest(context, route, request) {
  if (route.access === 'public') return context;

  const { actor, organization } = await authenticateToken(context, readBearerToken(request));
  if (route.access !== 'account' && !organization) {
    throw new ApiError('organization_required', 'The caller belongs to no organization');
  }
  if (route.anyPrivilege) assertAnyPrivilege(actor, route.anyPrivilege);
  if (route.requiresSession) assertSessionCaller(actor, route.operationId);
  return { ...context, actor, organization };
}
