import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { PRIVILEGES } from '../../src/rules/privileges.js';
import { requireSuccess } from '../support/apiClient.js';
import { createTestApp } from '../support/testApp.js';
import { createTestDatabase } from '../support/testDatabase.js';
import {
  buildUser,
  generateEmail,
  getRefusal,
  listItemValues,
  listSortedStatuses,
  NEW_PASSWORD,
} from './fixtures.js';

const ORGANIZATION = { name: 'Acme Transport', mode: 'internal', timeZone: 'Europe/Paris' };

function buildSignUp(overrides) {
  return { displayName: 'Ana Silva', email: generateEmail(), password: NEW_PASSWORD, ...overrides };
}

async function signUp({ anonymous, createCaller }, overrides) {
  const { token } = await requireSuccess(anonymous.post('/auth/sign-up', buildSignUp(overrides)));
  return createCaller(token);
}

async function createEmptySingleOrganizationApp() {
  return createTestApp({ database: await createTestDatabase(), environment: { ALLOW_SIGN_UP: 'false' } });
}

describe('POST /auth/sign-up', () => {
  it('creates an account without an organization or privileges', async () => {
    const founder = await signUp(await createTestApp());

    expect((await founder.get('/me')).body).toMatchObject({ organization: null, privileges: [] });
    expect(getRefusal(await founder.get('/vehicles'))).toEqual([403, 'organization_required']);
  });

  it('refuses an address that differs only in case', async () => {
    const testApp = await createTestApp();
    await signUp(testApp, { email: 'Taken@Example.com' });

    const response = await testApp.anonymous.post(
      '/auth/sign-up',
      buildSignUp({ email: 'TAKEN@EXAMPLE.COM' }),
    );

    expect(getRefusal(response)).toEqual([409, 'email_taken']);
  });

  it('stores the password as an Argon2id hash', async () => {
    const testApp = await createTestApp();
    const email = generateEmail();

    await signUp(testApp, { email });

    const user = await testApp.db.queryRow(sql`SELECT password_hash FROM users WHERE email = ${email}`);
    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('closes once an organization exists, without ALLOW_SIGN_UP', async () => {
    const testApp = await createEmptySingleOrganizationApp();
    const founder = await signUp(testApp);

    await requireSuccess(founder.post('/orgs', ORGANIZATION));

    expect((await testApp.anonymous.get('/auth/sign-up')).body).toEqual({ canSignUp: false });
    expect(getRefusal(await testApp.anonymous.post('/auth/sign-up', buildSignUp()))).toEqual([
      403,
      'sign_up_closed',
    ]);
  });
});

describe('POST /orgs', () => {
  it('makes the caller an Administrator with every privilege', async () => {
    const founder = await signUp(await createTestApp());

    await requireSuccess(founder.post('/orgs', ORGANIZATION));

    expect((await founder.get('/me')).body).toMatchObject({
      user: { profileName: 'Administrator' },
      organization: ORGANIZATION,
      privileges: PRIVILEGES,
    });
  });

  it.each([
    ['en', ['Administrator', 'Dispatcher', 'Driver', 'Requester', 'Supervisor', 'Technician']],
    ['fr', ['Administrateur', 'Conducteur', 'Demandeur', 'Régulateur', 'Superviseur', 'Technicien']],
  ])("creates the default profiles in the founder's language, %s", async (language, expectedNames) => {
    const founder = await signUp(await createTestApp(), { language });

    await requireSuccess(founder.post('/orgs', ORGANIZATION));

    expect(listItemValues(await founder.get('/profiles'), 'name')).toEqual(expectedNames);
  });

  it.each(['CET', '+01:00', 'SystemV/EST5EDT'])('refuses the time zone %s', async (timeZone) => {
    const founder = await signUp(await createTestApp());

    const response = await founder.post('/orgs', { ...ORGANIZATION, timeZone });

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([422, ['timeZone']]);
  });

  it('accepts one of several concurrent founders, without ALLOW_SIGN_UP', async () => {
    const testApp = await createEmptySingleOrganizationApp();
    const founders = await Promise.all([1, 2, 3, 4].map(() => signUp(testApp)));

    const responses = await Promise.all(founders.map((founder) => founder.post('/orgs', ORGANIZATION)));

    expect(listSortedStatuses(responses)).toEqual([201, 403, 403, 403]);
  });

  it('lets the founder invite someone who signed up too late to found', async () => {
    const testApp = await createEmptySingleOrganizationApp();
    const email = generateEmail();
    const [founder, lateFounder] = [await signUp(testApp), await signUp(testApp, { email })];
    await requireSuccess(founder.post('/orgs', ORGANIZATION));
    const [profileId] = listItemValues(await founder.get('/profiles'), 'id');

    const response = await founder.post('/users', buildUser(profileId, { email }));

    expect(response.body).toMatchObject({ email, status: 'invited' });
    expect((await lateFounder.get('/me')).status).toBe(401);
  });

  it('creates one organization for concurrent requests of one founder', async () => {
    const founder = await signUp(await createTestApp());

    const responses = await Promise.all([1, 2, 3].map(() => founder.post('/orgs', ORGANIZATION)));

    expect(listSortedStatuses(responses)).toEqual([201, 409, 409]);
  });
});
