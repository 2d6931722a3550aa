/** A complete server configuration, apart from DATABASE_URL. A test that sends mail passes its own SMTP_URL. */
export function buildEnvironment(overrides) {
  return {
    PUBLIC_URL: 'https://redlane.example',
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'Redlane <no-reply@redlane.example>',
    ...overrides,
  };
}
