import { FRENCH_BUNDLES } from '..';
import accounts from './accounts.json';
import dayPlans from './dayPlans.json';
import dispatch from './dispatch.json';
import exportTexts from './exports.json';
import imports from './imports.json';
import integrations from './integrations.json';
import mapControls from './mapControls.json';
import overview from './overview.json';
import planner from './planner.json';
import records from './records.json';
import shell from './shell.json';
import statistics from './statistics.json';

export const FRENCH_CONSOLE_BUNDLES = [
  ...FRENCH_BUNDLES,
  accounts,
  dayPlans,
  dispatch,
  exportTexts,
  imports,
  integrations,
  mapControls,
  overview,
  planner,
  records,
  shell,
  statistics,
];
