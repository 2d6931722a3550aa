import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { bookReservation, buildReservation, postAction } from '../support/reservationFixtures.js';
import {
  applyAction,
  assignTrip,
  captureNotifications,
  captureTypes,
  createTeam,
  createTeamWithTrip,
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
