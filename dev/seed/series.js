import { addMinutes } from 'date-fns';
import { DEMO_LOGINS } from '../organization/users.js';
import { ROUTES } from '../simulator/routes.js';
import { getLocalTime, getRelativeDate } from '../simulator/timetable.js';
import { buildTripRequest } from '../simulator/tripRequests.js';

const START_MINUTE = 7 * 60 + 30;
const DURATION_MINUTES = 60;
const DAY_COUNT = 14;
const WEEKDAYS = [1, 2, 3, 4, 5];

/** Books a client's weekday shuttle, and enters it in the ledger so that the simulator assigns and drives it. */
export async function seedSeries({ sessions, ledger, seedTime }) {
  const client = sessions.getClient(DEMO_LOGINS.client);
  const startAt = [1, 2, 3]
    .map((dayOffset) => getRelativeDate(seedTime, dayOffset))
    .filter((date) => WEEKDAYS.includes(new Date(date).getUTCDay()))
    .map((date) => getLocalTime(date, START_MINUTE))[0];
  const plantRoutes = ROUTES.filter(({ destination }) =>
    destination.label.startsWith('Camino Maldonado 5915'),
  );

  const { id: seriesId } = await client.post('/reservation-series', {
    ...buildTripRequest('series', startAt, plantRoutes).fields,
    purpose: 'pickup',
    endAt: addMinutes(startAt, DURATION_MINUTES),
    passengers: 4,
    notes: 'Morning shuttle to the plant.',
    assignMode: 'manual',
    weekdays: WEEKDAYS,
    endDate: getRelativeDate(seedTime, DAY_COUNT),
  });
  for (const reservation of await client.listAll('/reservations', { seriesId })) {
    await ledger.insertEntry(reservation, { key: `series/${reservation.startAt}`, kind: 'regular' });
  }
}
