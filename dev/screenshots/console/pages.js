import { SECTIONS } from '../../../web/src/sections.js';
import { DEMO_LOGINS } from '../../organization/users.js';
import { buildConsoleVariants, FILLED_VARIANTS, LAPTOP_VARIANTS, PAGE_VARIANTS } from './variants.js';

export const PAGE_SCENES = [
  // Built from the console's own list, so that no page is left without a capture.
  ...SECTIONS.map(({ name, path }) => ({ name, path, variants: PAGE_VARIANTS })),
  {
    name: 'webhooks',
    path: '/integrations?tab=webhooks',
    variants: buildConsoleVariants(['filled', 'empty']),
  },
  { name: 'driverPlanner', path: '/planner?view=drivers', variants: FILLED_VARIANTS },
  { name: 'clientReservations', login: DEMO_LOGINS.client, variants: FILLED_VARIANTS },
  { name: 'noMatch', path: '/fleet?q=zeppelin', variants: FILLED_VARIANTS },
  { name: 'noAccess', path: '/users', login: DEMO_LOGINS.supervisor, variants: FILLED_VARIANTS },
  { name: 'notFound', path: '/unknown', variants: FILLED_VARIANTS },
  { name: 'laptopOverview', variants: LAPTOP_VARIANTS },
];
