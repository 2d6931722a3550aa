import { describe, expect, it } from 'vitest';
import { updateUser } from '../../src/models/users.js';
import { requireSuccess } from '../support/apiClient.js';
import { bookReservation, buildWindow } from '../support/reservationFixtures.js';
import {
  applyAction,
  assignTrip,
  captureTypes,
  createTeam,
  createTeamWithTrip,
  readInbox,
} from './fixtures.js';

function editUser({ administrator }, user, changes) {
  return requireSuccess(administrator.patch(`/users/${user.id}`, changes));
}

async function createClientTrip() {
  const team = await createTeam({ mode: 'b2b' });
  const [client, otherClient] = [await team.createClient('Nortec'), await team.createClient('Andina')];
  const clientUser = await team.createUser({ clientId: client.id });
  const trip = await bookReservation(team.dispatcher, { requesterId: clientUser.id });
  return { ...team, client, otherClient, clientUser, trip };
}

describe('a former driver', () => {
  it('learns nothing of the trip as it is now', async () => {
    const { trip, dispatcher, driver, otherDriver } = await createTeamWithTrip();

    await applyAction(dispatcher, trip, 'move', {
      startAt: buildWindow('14:00', '15:00').startAt,
      driverId: otherDriver.id,
    });

    const [{ items }] = await readInbox(driver);
    expect(items).toMatchObject([{ reservation: { startAt: trip.startAt, driverName: 'Ana Driver' } }]);
  });

  it("gets the day's list as the target, in place of the trip", async () => {
    const { trip, dispatcher, vehicle, driver, otherDriver } = await createTeamWithTrip();

    await assignTrip(dispatcher, trip, vehicle, otherDriver);

    const target = { recordType: 'reservation', recordId: null, filters: { date: '2027-01-12' } };
    expect((await readInbox(driver)).map((notification) => notification.target)).toEqual([target, target]);
  });
});

describe("a client's user", () => {
  it("hears of their own trip and not of a colleague's, whatever their profile", async () => {
    const { trip, clientUser, ...team } = await createClientTrip();
    const coordinator = await team.createUser({ profile: 'Administrator', clientId: team.client.id });

    const types = await captureTypes(team, () => applyAction(team.dispatcher, trip, 'unassign'), {
      clientUser,
      coordinator,
    });

    expect(types).toEqual({
      clientUser: ['trip_unassigned'],
      driver: ['trip_removed'],
      administrator: ['vehicle_needed'],
    });
  });

  it('who moves to another client sees nothing of the former one, old or new', async () => {
    const team = await createClientTrip();
    expect(await readInbox(team.clientUser)).toHaveLength(1);

    await editUser(team, team.clientUser, { clientId: team.otherClient.id });
    await applyAction(team.dispatcher, team.trip, 'cancel', { reason: 'Left' });

    expect(await readInbox(team.clientUser)).toEqual([]);
  });
});

describe('a user', () => {
  it('who no longer dispatches no longer sees what they got as a dispatcher', async () => {
    const team = await createTeamWithTrip({ assignMode: 'manual' });

    await editUser(team, team.dispatcher, { profileId: team.profileIds.Requester });

    expect(await readInbox(team.dispatcher)).toEqual([]);
    expect((await team.dispatcher.get('/notifications/unread-count')).body).toEqual({ count: 0 });
  });

  it('gets nothing while deactivated', async () => {
    const team = await createTeam();
    const deactivatedDispatcher = await team.createUser({ profile: 'Dispatcher', active: false });
    await bookReservation(team.requester, { assignMode: 'manual' });

    // Reactivation through the API would end the session that reads the inbox.
    await updateUser(team.db, deactivatedDispatcher.id, { active: true });

    expect(await readInbox(deactivatedDispatcher)).toEqual([]);
  });

  it("gets nothing of another organization's", async () => {
    const [team, otherTeam] = [await createTeam(), await createTeam()];

    expect(
      await captureTypes(otherTeam, () => bookReservation(team.requester, { assignMode: 'manual' })),
    ).toEqual({});
  });

  it("cannot mark a colleague's notification", async () => {
    const { driver, administrator } = await createTeamWithTrip();
    const [{ id }] = await readInbox(driver);

    expect((await administrator.post(`/notifications/${id}/read`)).status).toBe(404);
  });
});
