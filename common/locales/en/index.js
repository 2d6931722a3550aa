import absences from './absences.json';
import accounts from './accounts.json';
import activity from './activity.json';
import addresses from './addresses.json';
import assignment from './assignment.json';
import auth from './auth.json';
import clients from './clients.json';
import consoleShell from './console.json';
import consoleAccounts from './consoleAccounts.json';
import consoleDispatch from './consoleDispatch.json';
import consoleOverview from './consoleOverview.json';
import consolePlanner from './consolePlanner.json';
import consoleRecords from './consoleRecords.json';
import dayPlans from './dayPlans.json';
import driving from './driving.json';
import exportTexts from './exports.json';
import general from './general.json';
import home from './home.json';
import imports from './imports.json';
import integrations from './integrations.json';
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
import statistics from './statistics.json';
import sync from './sync.json';
import tracking from './tracking.json';
import trips from './trips.json';
import users from './users.json';
import vehicles from './vehicles.json';

export const ENGLISH_BUNDLES = [
  absences,
  accounts,
  activity,
  addresses,
  assignment,
  auth,
  clients,
  consoleShell,
  consoleAccounts,
  consoleDispatch,
  consoleOverview,
  consolePlanner,
  consoleRecords,
  dayPlans,
  driving,
  exportTexts,
  general,
  home,
  imports,
  integrations,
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
  statistics,
  sync,
  tracking,
  trips,
  users,
  vehicles,
];
