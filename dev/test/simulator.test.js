import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { addDays, addHours, addMinutes } from 'date-fns';
import { createTemporaryDatabase } from '../../server/test/support/databases.js';
import { startApi } from '../environment/api.js';
import { DEMO_LOGINS, SIMULATED_DRIVERS } from '../organization/users.js';
import { SPARE_VEHICLES } from '../organization/vehicles.js';
import { seedAccounts } from '../seed/accounts.js';
import { seedVehicles } from '../seed/fleet.js';
import { createSettableClock } from '../seed/settableClock.js';
import { startMailbox } from '../services/mailbox.js';
import { runTick } from '../simulator/simulator.js';
import { buildTripRequest } from '../simulator/tripRequests.js';

// The tests share one organization, and each moves the clock to a later time at which it runs the simulator.
describe('simulator against the server', () => {
  const clock = createSettableClock(new Date('2027-01-12T15:00:00Z'));
  let database, mailbox, api, accounts, vehicleIdsByPlate, dispatcher;

  before(async () => {
    database = await createTemporaryDatabase();
    mailbox = await startMailbox(0);
    const address = { publicUrl: 'http://localhost', host: '127.0.0.1', port: 0 };
    api = await startApi({ ...address, databaseUrl: database.url, mailbox, clock });
    accounts = await seedAccounts(api.sessions);
    vehicleIdsByPlate = await seedVehicles({ ...accounts, seedTime: clock.now() });
    dispatcher = api.sessions.getClient(DEMO_LOGINS.dispatcher);
  });

  after(async () => {
    await api.close();
    await mailbox.close();
    await database.drop();
  });

  async function runSimulatorAt(time) {
    clock.setTime(time);
    await runTick(api, assert.ifError);
    await runTick(api, assert.ifError);
  }

  function createReservation(startAt, assignMode) {
    return dispatcher.post('/reservations', { ...buildTripRequest('test', startAt).fields, assignMode });
  }

  function listTripsInProgress() {
    return dispatcher.listAll('/reservations', { status: 'in_progress' });
  }

  it('drives four trips and shares their positions', async () => {
    await runSimulatorAt(addHours(clock.now(), 12));

    const trips = await listTripsInProgress();
    assert.equal(trips.filter((trip) => trip.progress).length, 4);
  });

  it('leaves a vehicle and a driver for a new booking', async () => {
    await runSimulatorAt(addHours(clock.now(), 1));

    assert.equal((await createReservation(clock.now(), 'auto')).status, 'assigned');
  });

  it('leaves two requests that need attention', async () => {
    await runSimulatorAt(addHours(clock.now(), 5));

    const requests = await dispatcher.listAll('/reservations', { status: 'requested' });
    assert.deepEqual(
      requests.map(({ alerts }) => alerts),
      [['assignment_due'], ['assignment_due']],
    );
  });

  it('never touches a reservation that a person has booked, even with a simulated driver on a demo route', async () => {
    const startAt = addDays(clock.now(), 5);
    const { id, version } = await createReservation(startAt, 'manual');
    const assignedReservation = await dispatcher.post(`/reservations/${id}/assign`, {
      version,
      vehicleId: vehicleIdsByPlate.get(SPARE_VEHICLES[0].plate),
      driverId: accounts.getUserId(SIMULATED_DRIVERS[0]),
    });

    await runSimulatorAt(addMinutes(startAt, 20));
    await runSimulatorAt(addHours(startAt, 3));

    const reservation = await dispatcher.get(`/reservations/${id}`);
    assert.deepEqual([reservation.status, reservation.version], ['assigned', assignedReservation.version]);
  });

  it('finishes the trips that were in progress when it stopped, with their tracks', async () => {
    await runSimulatorAt(addHours(clock.now(), 1));
    const [interruptedTrip] = await listTripsInProgress();

    await runSimulatorAt(addDays(clock.now(), 2));

    const trip = await dispatcher.get(`/reservations/${interruptedTrip.id}`);
    assert.equal(trip.status, 'completed');
    assert.ok(trip.completedAt <= trip.endAt && trip.distanceKm > 1);
  });

  it('keeps a trip that the demo driver can start', async () => {
    await runSimulatorAt(addDays(clock.now(), 1));
    const driver = api.sessions.getClient(DEMO_LOGINS.driver);
    const trips = await driver.listAll('/reservations', { status: 'assigned' });
    const nextTrip = trips.find((trip) => new Date(trip.startAt) > clock.now());

    assert.equal((await driver.post(`/reservations/${nextTrip.id}/start`)).status, 'in_progress');
  });
});
