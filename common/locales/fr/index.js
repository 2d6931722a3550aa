import absences from './absences.json';
import accounts from './accounts.json';
import activity from './activity.json';
import addresses from './addresses.json';
import assignment from './assignment.json';
import auth from './auth.json';
import clients from './clients.json';
import driving from './driving.json';
import general from './general.json';
import home from './home.json';
import inbox from './inbox.json';
import map from './map.json';
import notifications from './notifications.json';
import profiles from './profiles.json';
import reminders from './reminders.json';
import reports from './reports.json';
import reportScreens from './reportScreens.json';
import reservations from './reservations.json';
import series from './series.json';
import settings from './settings.json';
import sync from './sync.json';
import tracking from './tracking.json';
import trips from './trips.json';
import users from './users.json';
import vehicles from './vehicles.json';

/** The phone's texts. The console adds those of console/ to them. */
export const FRENCH_BUNDLES = [
  absences,
  accounts,
  activity,
  addresses,
  assignment,
  auth,
  clients,
  driving,
  general,
  home,
  inbox,
  map,
  notifications,
  profiles,
  reminders,
  reports,
  reportScreens,
  reservations,
  series,
  settings,
  sync,
  tracking,
  trips,
  users,
  vehicles,
];
