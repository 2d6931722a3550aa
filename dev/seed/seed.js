import { subDays, subMinutes } from 'date-fns';
import { DEACTIVATED_USER, INVITED_USER, SIMULATED_DRIVERS } from '../organization/users.js';
import { runTick } from '../simulator/simulator.js';
import { getLocalTime, getRelativeDate } from '../simulator/timetable.js';
import { inviteUser, seedAccounts } from './accounts.js';
import { seedArchivedTrips } from './archivedTrips.js';
import { moveVehicleToMaintenance, seedSavedAddresses, seedVehicles } from './fleet.js';
import {
  disableNotificationMails,
  enableDemoDriverMails,
  markOlderNotificationsRead,
} from './notifications.js';
import { listPastTripRequests, listTripSteps } from './pastTrips.js';
import { renderPhotos } from './photos/renderPhotos.js';
import { REPORTS } from './reportTexts.js';
import { listReportSteps } from './reports.js';
import { seedSeries } from './series.js';

const FOUNDING_MINUTE = 9 * 60;
const REPLAYED_DAY_COUNT = 26;
// The administrator's token must outlast the archived days: it expires after 90 days without use.
const HISTORY_DAY_COUNT = REPLAYED_DAY_COUNT + 84;

// The simulator's first trips leave this long before the seed's time, so that the map opens on trips under way.
const SIMULATOR_HEAD_START_MINUTES = 8;

async function seedStaffChanges(context) {
  const { administrator, getUserId, seedTime } = context;
  await administrator.patch(`/users/${getUserId(DEACTIVATED_USER)}`, { active: false });
  await inviteUser(context, INVITED_USER);
  await administrator.post('/absences', {
    driverId: getUserId(SIMULATED_DRIVERS.at(-1)),
    fromDate: getRelativeDate(seedTime, 1),
    toDate: getRelativeDate(seedTime, 6),
  });
}

async function runSteps(clock, steps) {
  for (const { time, run } of steps.toSorted((first, second) => first.time - second.time)) {
    clock.setTime(time);
    await run(time);
  }
}

function throwError(error) {
  throw error;
}

/** Replays the organization's last weeks through the API, moving `api.clock` from the founding to its initial time. */
export async function seedOrganization(api, databaseClient) {
  const { sessions, ledger, clock } = api;
  const seedTime = clock.now();
  const historyEndTime = subMinutes(seedTime, SIMULATOR_HEAD_START_MINUTES);

  clock.setTime(getLocalTime(getRelativeDate(seedTime, -HISTORY_DAY_COUNT - 3), FOUNDING_MINUTE));
  const context = {
    ...(await seedAccounts(sessions)),
    sessions,
    ledger,
    databaseClient,
    seedTime,
    historyEndTime,
    completedTrips: [],
    photoPromisesByName: renderPhotos(),
  };
  await disableNotificationMails(context);
  context.vehicleIdsByPlate = await seedVehicles(context);
  await seedSavedAddresses(context);

  const tripRequests = listPastTripRequests(historyEndTime, HISTORY_DAY_COUNT);
  const replayStartTime = getLocalTime(getRelativeDate(seedTime, -REPLAYED_DAY_COUNT), 0);
  const { archived, replayed } = Object.groupBy(tripRequests, ({ fields }) =>
    fields.startAt < replayStartTime ? 'archived' : 'replayed',
  );
  await runSteps(clock, [
    { time: subDays(replayStartTime, 1), run: () => seedArchivedTrips(context, archived) },
    ...replayed.flatMap((request) => listTripSteps(context, request)),
    ...REPORTS.flatMap((report) => listReportSteps(context, report)),
    { time: historyEndTime, run: () => moveVehicleToMaintenance(context) },
    { time: historyEndTime, run: () => seedStaffChanges(context) },
    { time: historyEndTime, run: () => seedSeries(context) },
    { time: historyEndTime, run: () => runTick(api, throwError) },
    { time: seedTime, run: () => runTick(api, throwError) },
  ]);
  await markOlderNotificationsRead(context);
  await enableDemoDriverMails(context);
  return { tripCount: tripRequests.length, reportCount: REPORTS.length };
}
