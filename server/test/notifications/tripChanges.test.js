import { describe, expect, it } from 'vitest';
import { buildWindow } from '../support/reservationFixtures.js';
import { applyAction, captureNotifications, captureTypes, createTeamWithTrip, editTrip } from './fixtures.js';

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
