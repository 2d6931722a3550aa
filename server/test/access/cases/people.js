import { buildUser } from '../../accounts/fixtures.js';
import { buildRecordRequest } from './requests.js';

const USER_MANAGERS = ['users.manage'];
const PROFILE_MANAGERS = ['profiles.manage'];
const PROFILE_READERS = ['users.manage', 'profiles.manage', 'organization.manage'];
const CLIENT_MANAGERS = ['clients.manage'];
const CLIENT_READERS = [
  'clients.manage',
  'users.manage',
  'reservations.create',
  'reservations.assign',
  'reservations.viewAll',
];

export const PEOPLE_CASES = {
  listUsers: { access: USER_MANAGERS },
  createUser: {
    access: USER_MANAGERS,
    buildRequest: ({ profileIds }) => ({ body: buildUser(profileIds.Requester) }),
  },
  getUser: { access: USER_MANAGERS, buildRequest: buildRecordRequest('clientUser') },
  updateUser: {
    access: USER_MANAGERS,
    buildRequest: buildRecordRequest('clientUser', { displayName: 'Renamed' }),
  },
  renewInvite: { access: USER_MANAGERS, buildRequest: buildRecordRequest('invitedUser') },
  listPeople: { access: ['reservations.assign', 'reservations.viewAll', 'activity.view'] },

  listProfiles: { access: PROFILE_READERS },
  createProfile: {
    access: PROFILE_MANAGERS,
    buildRequest: () => ({ body: { name: 'Guest', privileges: [] } }),
  },
  getProfile: { access: PROFILE_READERS, buildRequest: buildRecordRequest('profile') },
  updateProfile: {
    access: PROFILE_MANAGERS,
    buildRequest: buildRecordRequest('profile', { name: 'Renamed' }),
  },
  deleteProfile: { access: PROFILE_MANAGERS, buildRequest: buildRecordRequest('profile') },

  listClients: { access: CLIENT_READERS },
  createClient: { access: CLIENT_MANAGERS, buildRequest: () => ({ body: { name: 'Acme' } }) },
  getClient: { access: CLIENT_READERS, buildRequest: buildRecordRequest('client') },
  updateClient: { access: CLIENT_MANAGERS, buildRequest: buildRecordRequest('client', { active: false }) },
};
