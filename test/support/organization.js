import { randomUUID } from 'node:crypto';
import { createApiClient } from '@redlane/common/api/client';

export const TEST_PASSWORD = 'correct horse battery';

function createServerClient(token = null) {
  return createApiClient({ baseUrl: `${process.env.TEST_SERVER_ORIGIN}/api`, getToken: () => token });
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** A user's fields, their token, and `api`, which calls the server as them from outside any phone. */
function buildTestUser({ token, user }) {
  return { ...user, token, api: createServerClient(token) };
}

/** An organization in Europe/Paris with only its administrator, made through the public API. */
export async function createTestOrganization({ mode = 'internal' } = {}) {
  const anonymous = createServerClient();
  const administrator = buildTestUser(
    await anonymous.post('/auth/sign-up', {
      displayName: 'Alex Admin',
      email: createEmail(),
      password: TEST_PASSWORD,
    }),
  );
  const { api } = administrator;
  const organization = await api.post('/orgs', { name: 'Test Transport', mode, timeZone: 'Europe/Paris' });
  let vehicleCount = 0;

  async function findProfile(profileName) {
    const { items } = await api.get('/profiles');
    return items.find(({ name }) => name === profileName);
  }

  /** Invites a user into the named default profile and accepts the invite. */
  async function createUser(profileName, values) {
    const { id: profileId } = await findProfile(profileName);
    const isDriver = profileName === 'Driver';
    const user = await api.post('/users', {
      displayName: `Test ${profileName}`,
      email: createEmail(),
      profileId,
      isDriver,
      ...values,
    });
    const { code } = await api.post(`/users/${user.id}/invite`);
    return buildTestUser(await anonymous.post('/auth/set-password', { code, password: TEST_PASSWORD }));
  }

  function createVehicle({ position, ...values } = {}) {
    vehicleCount += 1;
    const defaults = {
      plate: `TS ${vehicleCount}`,
      make: 'Renault',
      model: 'Trafic',
      year: 2024,
      fuel: 'diesel',
      seats: 9,
      mileageKm: 20_000,
    };
    return api.post('/vehicles', { ...defaults, lastLat: position?.lat, lastLng: position?.lng, ...values });
  }

  return { organization, administrator, findProfile, createUser, createVehicle };
}

/** A user whose profile, named `profileName`, holds exactly `privileges`. */
export async function createUserWithPrivileges({ administrator, createUser }, profileName, privileges) {
  await administrator.api.post('/profiles', { name: profileName, privileges });
  return createUser(profileName);
}
