import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import {
  bookReservation,
  buildReservation,
  buildWindow,
  postAction,
} from '../support/reservationFixtures.js';
import {
  applyAction,
  assignTrip,
  captureNotifications,
  captureTypes,
  createTeam,
  createTeamWithTrip,
  editTrip,
  readInbox,
} from './fixtures.js';

describe('a booking', () => {
  it('that is assigned automatically is announced to the driver alone', async () => {
    const team = await createTeam();

    const types = await captureTypes(team, () => bookReservation(team.requester));

    expect(types).toEqual({ driver: ['trip_assigned'] });
  });

  it('for someone else is confirmed to them', async () => {
    const team = await createTeam();

    const types = await captureTypes(team, () =>
      bookReservation(team.dispatcher, { requesterId: team.requester.id }),
    );

    expect(types).toEqual({ driver: ['trip_assigned'], requester: ['trip_confirmed'] });
  });

  it.each([
    ['is manual', { assignMode: 'manual' }],
    ['finds no vehicle', { passengers: 20 }],
  ])('that %s goes to the dispatchers', async (_, overrides) => {
    const team = await createTeam();

    const types = await captureTypes(team, () => bookReservation(team.requester, overrides));

    expect(types).toEqual({ administrator: ['vehicle_needed'], dispatcher: ['vehicle_needed'] });
  });

  it('is not announced to the dispatcher who made it', async () => {
    const team = await createTeam();

    const types = await captureTypes(team, () => bookReservation(team.dispatcher, { assignMode: 'manual' }));

    expect(types).toEqual({ administrator: ['vehicle_needed'] });
  });

  it('gives a requester who drives one message', async () => {
    const team = await createTeam();
    const mission = { purpose: 'mission', requesterId: team.otherDriver.id };

    const types = await captureTypes(team, () => bookReservation(team.dispatcher, mission));

    expect(types).toEqual({ otherDriver: ['trip_assigned'] });
  });

  it('is announced once when it is repeated with its Idempotency-Key', async () => {
    const { requester, driver } = await createTeam();
    const sendBooking = () =>
      requireSuccess(requester.post('/reservations', buildReservation(), { 'Idempotency-Key': 'key' }));

    await sendBooking();
    await sendBooking();

    expect(await readInbox(driver)).toHaveLength(1);
  });
});

describe('an assignment', () => {
  it('is announced to the driver and the requester', async () => {
    const { trip, ...team } = await createTeamWithTrip({ assignMode: 'manual' });

    const types = await captureTypes(team, () =>
      assignTrip(team.dispatcher, trip, team.vehicle, team.driver),
    );

    expect(types).toEqual({ driver: ['trip_assigned'], requester: ['trip_confirmed'] });
  });

  it('to another driver is announced to both drivers and the requester', async () => {
    const { trip, ...team } = await createTeamWithTrip();

    const types = await captureTypes(team, () =>
      assignTrip(team.dispatcher, trip, team.vehicle, team.otherDriver),
    );

    expect(types).toEqual({
      driver: ['trip_removed'],
      otherDriver: ['trip_assigned'],
      requester: ['trip_changed'],
    });
  });

  it('to the same vehicle and driver is announced to nobody', async () => {
    const { trip, ...team } = await createTeamWithTrip();

    const types = await captureTypes(team, () =>
      assignTrip(team.dispatcher, trip, team.vehicle, team.driver),
    );

    expect(types).toEqual({});
  });

  it('that is withdrawn is announced to the driver, the requester and the other dispatchers', async () => {
    const { trip, ...team } = await createTeamWithTrip();

    const types = await captureTypes(team, () => applyAction(team.dispatcher, trip, 'unassign'));

    expect(types).toEqual({
      driver: ['trip_removed'],
      requester: ['trip_unassigned'],
      administrator: ['vehicle_needed'],
    });
  });

  it('that is withdrawn gives a requester who dispatches one message', async () => {
    const team = await createTeam();
    const trip = await bookReservation(team.dispatcher);

    const { dispatcher } = await captureNotifications(team, () =>
      applyAction(team.administrator, trip, 'unassign'),
    );

    expect(dispatcher).toMatchObject([{ counts: [{ type: 'trip_unassigned', count: 1 }] }]);
  });

  it('that is refused is announced to nobody', async () => {
    const { trip, ...team } = await createTeamWithTrip();
    const body = { vehicleId: team.vehicle.id, driverId: team.supervisor.id };

    expect(await captureTypes(team, () => postAction(team.dispatcher, trip, 'assign', body))).toEqual({});
  });
});

describe('an edit', () => {
  it('by a dispatcher tells the driver and the requester what changed', async () => {
    const { trip, ...team } = await createTeamWithTrip();
    const changes = { ...buildWindow('11:00', '12:00'), notes: 'Gate 2' };

    const notifications = await captureNotifications(team, () => editTrip(team.dispatcher, trip, changes));

    const expected = [{ type: 'trip_changed', items: [{ changes: ['time', 'notes'] }] }];
    expect(Object.keys(notifications)).toEqual(['requester', 'driver']);
    expect(notifications).toMatchObject({ driver: expected, requester: expected });
  });

  it('by the requester is announced to the driver alone', async () => {
    const { trip, ...team } = await createTeamWithTrip();

    const types = await captureTypes(team, () => editTrip(team.requester, trip, { passengers: 3 }));

    expect(types).toEqual({ driver: ['trip_changed'] });
  });

  it('of the assignment mode alone is announced to nobody', async () => {
    const { trip, ...team } = await createTeamWithTrip();

    expect(await captureTypes(team, () => editTrip(team.dispatcher, trip, { assignMode: 'manual' }))).toEqual(
      {},
    );
  });

  it('of a waiting request is not announced to the dispatchers again', async () => {
    const { trip, ...team } = await createTeamWithTrip({ assignMode: 'manual' });

    expect(await captureTypes(team, () => editTrip(team.requester, trip, { passengers: 3 }))).toEqual({});
  });

  it('that loses the vehicle is one message to each person', async () => {
    const { trip, ...team } = await createTeamWithTrip();

    const types = await captureTypes(team, () => editTrip(team.dispatcher, trip, { passengers: 20 }));

    expect(types).toEqual({
      driver: ['trip_removed'],
      requester: ['trip_unassigned'],
      administrator: ['vehicle_needed'],
    });
  });

  it('of whom the trip is for is announced to both requesters and the driver', async () => {
    const { trip, ...team } = await createTeamWithTrip();

    const types = await captureTypes(team, () =>
      editTrip(team.dispatcher, trip, { requesterId: team.technician.id }),
    );

    expect(types).toEqual({
      requester: ['trip_removed'],
      technician: ['trip_confirmed'],
      driver: ['trip_changed'],
    });
  });
});

describe('a cancellation', () => {
  it('by a dispatcher is announced to the driver and the requester', async () => {
    const { trip, ...team } = await createTeamWithTrip();

    const types = await captureTypes(team, () =>
      applyAction(team.dispatcher, trip, 'cancel', { reason: 'Snow' }),
    );

    expect(types).toEqual({ driver: ['trip_cancelled'], requester: ['trip_cancelled'] });
  });

  it('by the requester is announced to the driver alone', async () => {
    const { trip, ...team } = await createTeamWithTrip();

    const types = await captureTypes(team, () =>
      applyAction(team.requester, trip, 'cancel', { reason: 'Ill' }),
    );

    expect(types).toEqual({ driver: ['trip_cancelled'] });
  });
});

describe('driving', () => {
  it('tells the requester of the start, and nobody of the end', async () => {
    const { trip, ...team } = await createTeamWithTrip(buildWindow('08:10', '09:00'));

    const types = await captureTypes(team, async () => {
      await applyAction(team.driver, trip, 'start');
      await applyAction(team.driver, trip, 'complete');
    });

    expect(types).toEqual({ requester: ['trip_started'] });
  });
});
