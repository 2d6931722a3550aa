import { buildRecordRequest } from './requests.js';

export const ACCOUNT_CASES = {
  checkHealth: { access: 'public' },
  getSignUpStatus: { access: 'public' },
  signUp: { access: 'public' },
  signIn: { access: 'public' },
  requestPasswordReset: { access: 'public' },
  setPassword: { access: 'public' },
  signOut: { access: 'account' },
  changePassword: { access: 'account' },
  getAccount: { access: 'account' },
  updateAccount: { access: 'account' },
  createOrganization: { access: 'account' },
  updateOrganization: {
    access: ['organization.manage'],
    buildRequest: buildRecordRequest('organization', { name: 'Renamed' }),
  },
  listEvents: { access: ['activity.view'] },
};
