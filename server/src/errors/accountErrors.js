export const ACCOUNT_ERRORS = {
  invalid_credentials: { status: 401 },
  sign_up_closed: { status: 403 },
  email_taken: { status: 409, constraint: 'users_email_key', field: 'email' },
  organization_exists: { status: 409 },
};
