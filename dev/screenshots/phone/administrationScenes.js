import { createIdGetter } from './records.js';
import { buildVariants, FORM_VARIANTS, LIST_VARIANTS, RECORD_VARIANTS } from './variants.js';

const isDriver = (user) => user.isDriver;
const isDispatcherProfile = ({ name }) => name === 'Dispatcher';

export const ADMINISTRATION_SCENES = [
  { screen: 'UserList', isPaged: true, variants: LIST_VARIANTS },
  {
    screen: 'UserDetail',
    getParams: createIdGetter('userId', '/users', isDriver),
    variants: RECORD_VARIANTS,
  },
  { screen: 'UserDetail', name: 'InvitedUser', getParams: createIdGetter('userId', '/users?status=invited') },
  { screen: 'UserForm', variants: FORM_VARIANTS },
  {
    screen: 'UserForm',
    name: 'ProfilePicker',
    interact: ({ t, tapControl }) => tapControl(t('user.profile')),
  },
  { screen: 'ProfileList', variants: RECORD_VARIANTS },
  {
    screen: 'ProfileForm',
    getParams: createIdGetter('profileId', '/profiles', isDispatcherProfile),
    variants: buildVariants('loading', 'error'),
  },
  { screen: 'ClientList', variants: LIST_VARIANTS },
  {
    screen: 'ClientForm',
    getParams: createIdGetter('clientId', '/clients'),
    variants: buildVariants('loading', 'error'),
  },
  { screen: 'Activity', isPaged: true, variants: LIST_VARIANTS },
  {
    screen: 'Activity',
    name: 'ActivityTypePicker',
    interact: ({ t, tapControl }) => tapControl(t('activity.filters.recordType')),
  },
];
