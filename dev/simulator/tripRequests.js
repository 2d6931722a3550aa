import { addMinutes } from 'date-fns';
import { CLIENT_USERS, DEMO_LOGINS, SECOND_TECHNICIAN } from '../organization/users.js';
import { getDrivingSeconds, MAX_START_DELAY_MINUTES } from './driving.js';
import { createRandom } from './random.js';
import { ROUTES } from './routes.js';

export const TIME_STEP_MINUTES = 5;

const REQUESTERS = [
  DEMO_LOGINS.requester,
  DEMO_LOGINS.client,
  DEMO_LOGINS.technician,
  SECOND_TECHNICIAN,
  ...CLIENT_USERS,
];
const PASSENGER_COUNTS = [1, 1, 1, 2, 2, 2, 3, 3, 4];

const NOTES_BY_PURPOSE = {
  pickup: [
    '',
    '',
    'Please call on arrival.',
    'Meet at the main entrance.',
    'Two suitcases and a carry-on.',
    'Visitors from the São Paulo office. Please bring a name sign.',
    'One passenger uses a folding wheelchair.',
  ],
  mission: [
    '',
    'Tool case and a folding ladder on board.',
    'Ask for the site manager at the gate.',
    'Spare parts are at the depot counter.',
  ],
};

/** The reservation's window covers the drive after the latest possible start. */
function getWindowMinutes(route) {
  const minutes = getDrivingSeconds(route) / 60 + MAX_START_DELAY_MINUTES;
  return Math.ceil(minutes / TIME_STEP_MINUTES) * TIME_STEP_MINUTES;
}

/** A `requester` and the `fields` of POST /reservations, which depend only on the arguments. */
export function buildTripRequest(key, startAt, routes = ROUTES) {
  const random = createRandom(key);
  const requester = random.drawItem(REQUESTERS);
  const route = random.drawItem(routes);
  const purpose = requester.profileName === 'Technician' ? 'mission' : 'pickup';
  const fields = {
    purpose,
    pickupAddress: route.pickup.label,
    pickupLat: route.pickup.lat,
    pickupLng: route.pickup.lng,
    destAddress: route.destination.label,
    destLat: route.destination.lat,
    destLng: route.destination.lng,
    startAt,
    endAt: addMinutes(startAt, getWindowMinutes(route)),
    passengers: purpose === 'mission' ? random.drawInteger(1, 2) : random.drawItem(PASSENGER_COUNTS),
    notes: random.drawItem(NOTES_BY_PURPOSE[purpose]),
  };
  return { key, requester, fields };
}
