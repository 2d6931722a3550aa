export const INTEGRATION_ERRORS = {
  api_key_revoked: { status: 401 },
  session_required: { status: 403 },
  too_many_api_keys: { status: 422 },
  too_many_webhooks: { status: 422 },
  webhook_paused: { status: 409 },
};
