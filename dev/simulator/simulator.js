import { SIMULATED_DISPATCHER, SIMULATED_DRIVERS } from '../organization/users.js';
import { ACTION_HANDLERS, bookTrip } from './actions.js';
import { listTimetableBookings, planExtraBookings, selectAction } from './planning.js';

const TICK_INTERVAL_MS = 5000;

/** The only source of the trips that the simulator acts on: open reservations that its ledger lists. */
async function listOwnTrips({ dispatcher, ledger, userIdsByName }) {
  const reservations = await dispatcher.listAll('/reservations', { status: 'open' });
  const entries = await ledger.findEntries(reservations.map(({ id }) => id));
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));

  return reservations
    .filter(({ id }) => entriesById.has(id))
    .map((reservation) => ({
      ...reservation,
      kind: entriesById.get(reservation.id).kind,
      isModified: reservation.version !== entriesById.get(reservation.id).version,
      simulatedDriver: SIMULATED_DRIVERS.find(
        ({ displayName }) => userIdsByName.get(displayName) === reservation.driverId,
      ),
    }))
    .sort((first, second) => new Date(first.startAt) - new Date(second.startAt));
}

/** One refused action does not hold up the others. */
async function runDueActions(context, trips) {
  const dueTrips = trips.filter((trip) => selectAction(trip, context.now));
  for (const trip of dueTrips) {
    await ACTION_HANDLERS[selectAction(trip, context.now)](context, trip).catch(context.onError);
  }
}

async function bookTrips(context, bookings) {
  for (const booking of bookings) await bookTrip(context, booking).catch(context.onError);
}

async function bookTimetable(context) {
  const bookings = listTimetableBookings(context.now);
  const bookedKeys = await context.ledger.findBookedKeys(bookings.map(({ key }) => key));
  await bookTrips(
    context,
    bookings.filter(({ key }) => !bookedKeys.includes(key)),
  );
}

/** Books the missing trips, then takes at most one action on each trip. `onError` receives each refused request. */
export async function runTick({ sessions, ledger, clock }, onError) {
  const dispatcher = sessions.getClient(SIMULATED_DISPATCHER);
  const people = await dispatcher.listAll('/people');
  const userIdsByName = new Map(people.map(({ displayName, id }) => [displayName, id]));
  const context = { sessions, ledger, dispatcher, userIdsByName, onError, now: clock.now() };

  await bookTimetable(context);
  await bookTrips(context, planExtraBookings(await listOwnTrips(context), context.now));
  await runDueActions(context, await listOwnTrips(context));
}

/** Resolves after the first tick. */
export async function startSimulator(api) {
  const reportedMessages = new Set();
  let tickPromise = null;

  function reportError({ message }) {
    if (!reportedMessages.has(message)) console.warn(`[simulator] ${message}`);
    reportedMessages.add(message);
  }

  async function runLockedTick() {
    if (await api.ledger.tryAcquireLock()) await runTick(api, reportError);
  }

  function startTick() {
    tickPromise ??= runLockedTick()
      .catch(reportError)
      .finally(() => {
        tickPromise = null;
      });
    return tickPromise;
  }

  await startTick();
  const timer = setInterval(startTick, TICK_INTERVAL_MS);

  async function stopSimulator() {
    clearInterval(timer);
    await tickPromise;
  }

  return { stop: stopSimulator };
}
