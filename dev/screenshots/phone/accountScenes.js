import { DEMO_LOGINS } from '../../organization/users.js';
import { NO_ORGANIZATION_LOGIN } from '../backend.js';
import { FORM_VARIANTS } from './variants.js';

export const ACCOUNT_SCENES = [
  { screen: 'SignIn', login: null, variants: FORM_VARIANTS },
  { screen: 'SignUp', login: null },
  { screen: 'ForgotPassword', login: null, params: { email: DEMO_LOGINS.driver.email } },
  { screen: 'SetPassword', login: null, params: { codeKind: 'invite' } },
  { screen: 'OrganizationSetup', login: NO_ORGANIZATION_LOGIN },
  { screen: 'Settings', variants: FORM_VARIANTS },
  { screen: 'Settings', name: 'DriverSettings', login: DEMO_LOGINS.driver },
  { screen: 'OwnDetails' },
  { screen: 'ChangePassword' },
  { screen: 'OrganizationSettings' },
];
