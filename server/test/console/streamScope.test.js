import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createContext } from '../../src/context.js';
import { LIMITS } from '../../src/schemas/limits.js';
import { recordEvent } from '../../src/services/events.js';
import { runWriteTransaction } from '../../src/services/transactions.js';
import { requireSuccess } from '../support/apiClient.js';
import { createReport } from '../support/reportFixtures.js';
import { bookReservation, createAssignedReservation, postAction } from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { createStartedTrip, getTimeAt } from '../trips/tripFixtures.js';
import { captureEvents, openStream, serveTestApp } from './streamClient.js';

const listTypes = (events) => events.map(({ type }) => type);

describe('record.updated', () => {
  it("carries only the event's type and the record's id", async () => {
    const { reservation, dispatcher, ...fixture } = await createAssignedReservation();

    const [events] = await captureEvents(fixture, [dispatcher], () =>
      postAction(dispatcher, reservation, 'cancel', { reason: 'Flight delayed' }),
    );

    expect(events).toEqual([{ type: 'reservation.cancelled', id: reservation.id }]);
  });

  it('goes to the requester and the supervisor, and not to another requester', async () => {
    const { requester, supervisor, technician, ...fixture } = await createTestOrganization();

    const eventsByUser = await captureEvents(fixture, [requester, supervisor, technician], () =>
      bookReservation(requester, { assignMode: 'manual' }),
    );

    expect(eventsByUser.map(listTypes)).toEqual([['reservation.created'], ['reservation.created'], []]);
  });

  it('stays within the organization', async () => {
    const fixture = await createTestOrganization();
    const otherOrganization = await createTestOrganization();

    expect(await captureEvents(fixture, [fixture.administrator], otherOrganization.createVehicle)).toEqual([
      [],
    ]);
  });

  it("stays within a client user's client", async () => {
    const { createClient, createUser, ...fixture } = await createTestOrganization({ mode: 'b2b' });
    const clients = [await createClient('X'), await createClient('Y')];
    const users = await Promise.all(
      clients.map(({ id }) => createUser({ profile: 'Administrator', clientId: id })),
    );

    const eventsByUser = await captureEvents(fixture, users, async () => {
      await bookReservation(users[0], { assignMode: 'manual' });
      await requireSuccess(fixture.administrator.patch(`/clients/${clients[0].id}`, { name: 'X Labs' }));
      await fixture.createVehicle();
    });

    expect(eventsByUser.map(listTypes)).toEqual([['reservation.created', 'client.updated'], []]);
  });

  it('tells a driver of the reassignment that takes a trip away, and of nothing later', async () => {
    const { reservation, dispatcher, driver, vehicle, ...fixture } = await createAssignedReservation();
    const assignment = { vehicleId: vehicle.id, driverId: (await fixture.createDriver()).id };

    const [events] = await captureEvents(fixture, [driver], async () => {
      const reassignedReservation = await requireSuccess(
        postAction(dispatcher, reservation, 'assign', assignment),
      );
      await requireSuccess(postAction(dispatcher, reassignedReservation, 'cancel', { reason: 'Not needed' }));
    });

    expect(listTypes(events)).toEqual(['reservation.assigned']);
  });

  it("goes to a report's author and its readers only", async () => {
    const { technician, supervisor, requester, ...fixture } = await createTestOrganization();

    const eventsByUser = await captureEvents(fixture, [technician, supervisor, requester], () =>
      createReport(technician),
    );

    expect(eventsByUser.map(listTypes)).toEqual([['report.created'], ['report.created'], []]);
  });

  it('tells a driver that their own absence was deleted', async () => {
    const { dispatcher, createDriver, ...fixture } = await createTestOrganization();
    const drivers = [await createDriver(), await createDriver()];
    const dates = { fromDate: '2027-02-01', toDate: '2027-02-02' };
    const absence = await requireSuccess(dispatcher.post('/absences', { driverId: drivers[0].id, ...dates }));

    const eventsByUser = await captureEvents(fixture, drivers, () =>
      dispatcher.delete(`/absences/${absence.id}`),
    );

    expect(eventsByUser.map(listTypes)).toEqual([['absence.deleted'], []]);
  });

  it('keeps a saved address without a client from client users', async () => {
    const { dispatcher, requester, ...fixture } = await createTestOrganization({ mode: 'b2b' });
    const clientUser = await fixture.createUser({ clientId: (await fixture.createClient('X')).id });

    const eventsByUser = await captureEvents(fixture, [requester, clientUser], () =>
      dispatcher.post('/saved-addresses', { name: 'Depot', address: '1 Rue Haute', lat: 48.8, lng: 2.3 }),
    );

    expect(eventsByUser.map(listTypes)).toEqual([['savedAddress.created'], []]);
  });

  it('is replaced by one ready event when a write changes more records than the limit', async () => {
    const fixture = await createTestOrganization();
    const rows = Array.from(
      { length: LIMITS.maxStreamedChanges + 1 },
      (_, index) => `AB ${index},Ford,Transit,2024,Diesel,9,0`,
    );
    const content = Buffer.from(['Plate,Make,Model,Year,Fuel,Seats,Mileage', ...rows].join('\n'));
    const stream = await openStream(await serveTestApp(fixture), fixture.dispatcher);

    await requireSuccess(fixture.administrator.post('/imports/vehicles', content));
    const vehicle = await fixture.createVehicle();

    expect([await stream.readEvent(), await stream.readEvent()]).toEqual([
      { event: 'ready', data: {} },
      { event: 'record.updated', data: { type: 'vehicle.created', id: vehicle.id } },
    ]);
  });

  it('is not sent for a change that is rolled back', async () => {
    const fixture = await createTestOrganization();
    const context = { ...createContext(fixture.dependencies), organization: fixture.organization };
    function recordAndFail(transactionContext) {
      recordEvent(transactionContext, 'vehicle.created', {
        newValues: { id: randomUUID(), plate: 'AB 1' },
      });
      throw new Error('Rolled back');
    }

    const [events] = await captureEvents(fixture, [fixture.administrator], () =>
      expect(runWriteTransaction(context, recordAndFail)).rejects.toThrow('Rolled back'),
    );

    expect(events).toEqual([]);
  });
});

describe('positions.updated', () => {
  it("carries the trip's last position", async () => {
    const { trip, vehicle, dispatcher, ...fixture } = await createStartedTrip();

    const [events] = await captureEvents(fixture, [dispatcher], () =>
      trip.sendPings([15, 48.85], [30, 48.852]),
    );

    const position = { lat: 48.852, lng: 2.35, speedKmh: 30, headingDegrees: 0, recordedAt: getTimeAt(30) };
    expect(events).toEqual([
      { items: [{ vehicleId: vehicle.id, reservationId: trip.id, pickupReachedAt: null, ...position }] },
    ]);
  });

  it('goes, without fleet.track, only to those who may read the reservation', async () => {
    const { trip, requester, technician, ...fixture } = await createStartedTrip();

    const eventsByUser = await captureEvents(fixture, [requester, technician], () =>
      trip.sendPings([15, 48.85]),
    );

    expect(eventsByUser.map((events) => events.length)).toEqual([1, 0]);
  });

  it('hides the reservation from a user who may only track the fleet', async () => {
    const { trip, createUser, ...fixture } = await createStartedTrip();
    const tracker = await createUser({ privileges: ['fleet.track'] });

    const [events] = await captureEvents(fixture, [tracker], () => trip.sendPings([15, 48.86]));

    expect(events).toMatchObject([{ items: [{ lat: 48.86, reservationId: null, pickupReachedAt: null }] }]);
  });

  it('goes to every stream of a user', async () => {
    const { trip, dispatcher, technician, ...fixture } = await createStartedTrip();

    const eventsByStream = await captureEvents(fixture, [dispatcher, technician, dispatcher], () =>
      trip.sendPings([15, 48.85]),
    );

    expect(eventsByStream.map((events) => events.length)).toEqual([1, 0, 1]);
  });

  it('is not sent for a rejected ping', async () => {
    const { trip, dispatcher, technician, ...fixture } = await createStartedTrip();
    await trip.sendPings([15, 48.85]);
    await fixture.dependencies.liveUpdates.flushMessages();

    const [events] = await captureEvents(fixture, [dispatcher], () =>
      technician.post('/positions', { pings: [trip.buildPing(30, 48.9)] }),
    );

    expect(events).toEqual([]);
  });

  it('announces a trip once among more trips than one notification holds', async () => {
    const { trip, dispatcher, ...fixture } = await createStartedTrip();
    const { publishPositions, flushMessages } = fixture.dependencies.liveUpdates;
    await trip.sendPings([15, 48.85]);
    await flushMessages();

    const [events] = await captureEvents(fixture, [dispatcher], () => {
      publishPositions(fixture.organization.id, [
        trip.id,
        ...Array.from({ length: 2000 }, () => randomUUID()),
      ]);
      publishPositions(fixture.organization.id, [trip.id]);
    });

    expect(events).toMatchObject([{ items: [{ reservationId: trip.id }] }]);
  });
});
