import { subMinutes } from 'date-fns';
import { DEACTIVATED_USER, INVITED_USER, SIMULATED_DRIVERS } from '../organization/users.js';
import { runTick } from '../simulator/simulator.js';
import { getLocalTime, getRelativeDate } from '../simulator/timetable.js';
import { inviteUser, seedAccounts } from './accounts.js';
import { moveVehicleToMaintenance, seedSavedAddresses, seedVehicles } from './fleet.js';
import { HISTORY_DAY_COUNT, listPastTripRequests, listTripSteps } from './pastTrips.js';
import { renderPhotos } from './photos/renderPhotos.js';
import { REPORTS } from './reportTexts.js';
import { listReportSteps } from './reports.js';

const FOUNDING_MINUTE = 9 * 60;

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
export async function seedOrganization(api) {
  const { sessions, clock } = api;
  const seedTime = clock.now();
  const historyEndTime = subMinutes(seedTime, SIMULATOR_HEAD_START_MINUTES);

  clock.setTime(getLocalTime(getRelativeDate(seedTime, -HISTORY_DAY_COUNT - 3), FOUNDING_MINUTE));
  const context = {
    ...(await seedAccounts(sessions)),
    sessions,
    seedTime,
    historyEndTime,
    completedTrips: [],
    photoPromisesByName: renderPhotos(),
  };
  context.vehicleIdsByPlate = await seedVehicles(context);
  await seedSavedAddresses(context);

  const tripRequests = listPastTripRequests(historyEndTime);
  await runSteps(clock, [
    ...tripRequests.flatMap((request) => listTripSteps(context, request)),
    ...REPORTS.flatMap((report) => listReportSteps(context, report)),
    { time: historyEndTime, run: () => moveVehicleToMaintenance(context) },
    { time: historyEndTime, run: () => seedStaffChanges(context) },
    { time: historyEndTime, run: () => runTick(api, throwError) },
    { time: seedTime, run: () => runTick(api, throwError) },
  ]);
  return { tripCount: tripRequests.length, reportCount: REPORTS.length };
}
