import {
  CLIENT_USERS,
  CLIENTS,
  DEACTIVATED_USER,
  DEMO_LOGINS,
  DEMO_PASSWORD,
  ORGANIZATION,
  SECOND_TECHNICIAN,
  SIMULATED_DISPATCHER,
  SIMULATED_DRIVERS,
  SPARE_DRIVERS,
} from '../organization/users.js';

const { administrator: FOUNDER, ...OTHER_LOGINS } = DEMO_LOGINS;
const MEMBERS = [
  ...Object.values(OTHER_LOGINS),
  SIMULATED_DISPATCHER,
  SECOND_TECHNICIAN,
  ...CLIENT_USERS,
  ...SIMULATED_DRIVERS,
  ...SPARE_DRIVERS,
  DEACTIVATED_USER,
];

function indexIdsByName(records) {
  return new Map(records.map(({ name, id }) => [name, id]));
}

export function inviteUser({ administrator, profileIdsByName, clientIdsByName }, user) {
  return administrator.post('/users', {
    displayName: user.displayName,
    email: user.email,
    phone: user.phone,
    profileId: profileIdsByName.get(user.profileName),
    clientId: clientIdsByName.get(user.clientName),
  });
}

async function createMember(accounts, sessions, user) {
  const { id } = await inviteUser(accounts, user);
  const { code } = await accounts.administrator.post(`/users/${id}/invite`);
  await sessions.anonymousClient.post('/auth/set-password', { code, password: DEMO_PASSWORD });
  return { ...user, id };
}

/** Creates the organization, its clients and every user who has a password. */
export async function seedAccounts(sessions) {
  const { displayName, email, phone } = FOUNDER;
  const { user: founder } = await sessions.anonymousClient.post('/auth/sign-up', {
    displayName,
    email,
    password: DEMO_PASSWORD,
  });
  const administrator = sessions.getClient(FOUNDER);
  await administrator.post('/orgs', ORGANIZATION);
  await administrator.patch(`/users/${founder.id}`, { phone });

  const clients = await Promise.all(CLIENTS.map((client) => administrator.post('/clients', client)));
  const accounts = {
    administrator,
    clientIdsByName: indexIdsByName(clients),
    profileIdsByName: indexIdsByName(await administrator.listAll('/profiles')),
  };
  const members = await Promise.all(MEMBERS.map((user) => createMember(accounts, sessions, user)));
  return {
    ...accounts,
    membersById: new Map(members.map((member) => [member.id, member])),
    getUserId: (user) => members.find((member) => member.email === user.email).id,
  };
}
