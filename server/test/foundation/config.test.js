import { describe, expect, it } from 'vitest';
import { readConfig } from '../../src/config.js';
import { buildEnvironment } from '../support/environment.js';

const DATABASE_URL = 'postgres://redlane@localhost/redlane';

describe('readConfig', () => {
  it('names every missing variable', () => {
    expect(() => readConfig({ DATABASE_URL, MAIL_FROM: '' })).toThrow(
      'PUBLIC_URL is required; SMTP_URL is required; MAIL_FROM is required',
    );
  });

  it('keeps an invalid value out of its message', () => {
    const environment = buildEnvironment({ DATABASE_URL: 'mysql://root:secret@localhost/redlane' });

    expect(() => readConfig(environment)).toThrow(/^(?!.*secret).*DATABASE_URL/);
  });

  it('closes sign-up and trusts no proxy by default', () => {
    expect(readConfig(buildEnvironment({ DATABASE_URL }))).toMatchObject({
      allowSignUp: false,
      trustProxy: false,
    });
  });

  it('reads a numeric TRUST_PROXY as a count of proxies', () => {
    expect(readConfig(buildEnvironment({ DATABASE_URL, TRUST_PROXY: '1' })).trustProxy).toBe(1);
  });
});
