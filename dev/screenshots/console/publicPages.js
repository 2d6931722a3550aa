import { NO_ORGANIZATION_LOGIN } from '../backend.js';
import { buildPhoneVariants, FILLED_VARIANTS } from './variants.js';

function createTrackingPathGetter(status) {
  return async function getTrackingPath({ api }) {
    const { items } = await api.get(`/reservations?status=${status}&limit=1`);
    const { token } = await api.post(`/reservations/${items[0].id}/tracking-link`);
    return `/track#${token}`;
  };
}

const AUTH_SCENES = [
  { name: 'signIn', path: '/sign-in' },
  { name: 'signUp', path: '/sign-up' },
  { name: 'forgotPassword', path: '/forgot-password' },
  { name: 'setPassword', path: '/set-password' },
  { name: 'organizationSetup', path: '/setup', login: NO_ORGANIZATION_LOGIN },
].map((scene) => ({ login: null, variants: FILLED_VARIANTS, ...scene }));

const TRACKING_SCENES = [
  {
    name: 'tracking',
    getPath: createTrackingPathGetter('in_progress'),
    variants: buildPhoneVariants(['filled', 'loading', 'error', 'offline']),
  },
  { name: 'desktopTracking', getPath: createTrackingPathGetter('in_progress'), variants: FILLED_VARIANTS },
  { name: 'requestedTracking', getPath: createTrackingPathGetter('requested') },
  { name: 'assignedTracking', getPath: createTrackingPathGetter('assigned') },
  { name: 'expiredTracking', path: '/track#expired', isRefused: true },
].map((scene) => ({ login: null, variants: buildPhoneVariants(['filled']), ...scene }));

export const PUBLIC_SCENES = [...AUTH_SCENES, ...TRACKING_SCENES];
