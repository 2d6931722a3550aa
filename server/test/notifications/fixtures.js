import { buildTaskList } from '../../src/jobs/runner.js';
import { requireSuccess } from '../support/apiClient.js';
import { bookReservation } from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';

const DEFAULT_USER_NAMES = ['administrator', 'dispatcher', 'requester', 'technician', 'supervisor'];

/** Newest first. */
export async function readInbox(user) {
  return (await requireSuccess(user.get('/notifications'))).items;
}

/** Runs one job as the cron would. It covers every organization of the test file's database. */
export function runJob({ dependencies }, jobName) {
  return buildTaskList(dependencies)[jobName]({});
}

/** A test organization with one `vehicle`, its `driver`, and an `otherDriver` whom automatic assignment picks second. */
export async function createTeam(options) {
  const testOrganization = await createTestOrganization(options);
  const vehicle = await testOrganization.createVehicle({ plate: 'AB 123' });
  const driver = await testOrganization.createDriver({ displayName: 'Ana Driver' });
  const otherDriver = await testOrganization.createDriver({ displayName: 'Zoe Driver' });
  return { ...testOrganization, vehicle, driver, otherDriver };
}

/** A team with the `trip` from 09:00 to 10:00 that `requester` booked and `driver` drives. */
export async function createTeamWithTrip(overrides, options) {
  const team = await createTeam(options);
  return { ...team, trip: await bookReservation(team.requester, overrides) };
}

/** Runs `makeChange` and returns the notifications that it sent, by the name of each user who got any. */
export async function captureNotifications(team, makeChange, otherUsers = {}) {
  const teamUsers = [...DEFAULT_USER_NAMES, 'driver', 'otherDriver'].map((name) => [name, team[name]]);
  const users = [...teamUsers, ...Object.entries(otherUsers)].filter(([, user]) => user);
  const readInboxes = () => Promise.all(users.map(([, user]) => readInbox(user)));

  const previousInboxes = await readInboxes();
  await makeChange();
  const entries = (await readInboxes()).map((inbox, index) => [
    users[index][0],
    inbox.slice(0, inbox.length - previousInboxes[index].length),
  ]);
  return Object.fromEntries(entries.filter(([, notifications]) => notifications.length > 0));
}

/** As captureNotifications, with only the types. Comparing the whole result also proves who was not told. */
export async function captureTypes(team, makeChange, otherUsers) {
  const notificationsByName = await captureNotifications(team, makeChange, otherUsers);
  return Object.fromEntries(
    Object.entries(notificationsByName).map(([name, notifications]) => [
      name,
      notifications.map(({ type }) => type),
    ]),
  );
}

export function editTrip(caller, trip, changes) {
  return requireSuccess(caller.patch(`/reservations/${trip.id}`, { version: trip.version, ...changes }));
}

export function applyAction(caller, trip, action, body) {
  return requireSuccess(
    caller.post(`/reservations/${trip.id}/${action}`, { version: trip.version, ...body }),
  );
}

export function assignTrip(caller, trip, vehicle, driver) {
  return applyAction(caller, trip, 'assign', { vehicleId: vehicle.id, driverId: driver.id });
}
