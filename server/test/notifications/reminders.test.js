import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { bookReservation, buildWindow } from '../support/reservationFixtures.js';
import {
  applyAction,
  captureTypes,
  createTeam,
  createTeamWithTrip,
  editTrip,
  readInbox,
  runJob,
} from './fixtures.js';

function captureJobTypes(team, jobName, time, otherUsers) {
  team.clock.setTime(time);
  return captureTypes(team, () => runJob(team, jobName), otherUsers);
}

const captureLateTrips = (team, parisTime) =>
  captureJobTypes(team, 'notifyOfLateTrips', `2027-01-12T${parisTime}+01:00`);
const captureDueDates = (team, date) => captureJobTypes(team, 'notifyOfDueDates', `${date}T08:00+01:00`);
const buildStaffTypes = (type) => ({ administrator: [type], dispatcher: [type] });

describe('a trip that has not started', () => {
  it('goes to the dispatchers once, when it is 10 minutes late', async () => {
    const team = await createTeamWithTrip();

    expect(await captureLateTrips(team, '09:09')).toEqual({});
    expect(await captureLateTrips(team, '09:10')).toEqual(buildStaffTypes('trip_not_started'));
    expect(await captureLateTrips(team, '09:11')).toEqual({});
  });

  it('is announced again when it misses its new time', async () => {
    const team = await createTeamWithTrip();
    await captureLateTrips(team, '09:10');
    await editTrip(team.dispatcher, team.trip, buildWindow('11:00', '12:00'));

    expect(await captureLateTrips(team, '11:10')).toEqual(buildStaffTypes('trip_not_started'));
  });

  it('is not announced when it was due more than a day ago', async () => {
    const team = await createTeamWithTrip();

    expect(await captureJobTypes(team, 'notifyOfLateTrips', '2027-01-13T09:01+01:00')).toEqual({});
  });
});

describe('a trip in progress', () => {
  async function createRunningTrip() {
    const team = await createTeamWithTrip(buildWindow('08:10', '09:00'));
    await applyAction(team.driver, team.trip, 'start');
    return team;
  }

  it('goes to the dispatchers once, when it runs past its end', async () => {
    const team = await createRunningTrip();

    expect(await captureLateTrips(team, '09:00')).toEqual({});
    expect(await captureLateTrips(team, '09:01')).toEqual(buildStaffTypes('trip_overdue'));
    expect(await captureLateTrips(team, '09:02')).toEqual({});
  });

  it('shares one message with the other late trips after an outage', async () => {
    const team = await createRunningTrip();
    await bookReservation(team.requester, buildWindow('10:00', '11:00'));
    await bookReservation(team.requester, buildWindow('12:00', '13:00'));

    await captureLateTrips(team, '18:00');

    const counts = [
      { type: 'trip_not_started', count: 2 },
      { type: 'trip_overdue', count: 1 },
    ];
    expect(await readInbox(team.dispatcher)).toMatchObject([
      { type: 'trips_late', counts, target: { filters: { needsAttention: true } } },
    ]);
  });
});

describe('a due date', () => {
  it.each([
    ['nextServiceDate', 'service_due'],
    ['insuranceExpiry', 'insurance_due'],
  ])('in %s is announced 30 and 7 days ahead', async (field, type) => {
    const team = await createTeam();
    await team.createVehicle({ [field]: '2027-02-12' });

    expect(await captureDueDates(team, '2027-01-12')).toEqual({});
    expect(await captureDueDates(team, '2027-01-13')).toEqual(buildStaffTypes(type));
    expect(await captureDueDates(team, '2027-02-04')).toEqual({});
    expect(await captureDueDates(team, '2027-02-05')).toEqual(buildStaffTypes(type));
    expect(await captureDueDates(team, '2027-02-06')).toEqual({});
  });

  it('goes to whoever manages the fleet, and not to a dispatcher who does not', async () => {
    const team = await createTeam();
    await team.createVehicle({ nextServiceDate: '2027-01-15' });
    const otherUsers = {
      fleetManager: await team.createUser({ privileges: ['fleet.manage'] }),
      assigner: await team.createUser({ privileges: ['reservations.assign'] }),
    };

    const types = await captureJobTypes(team, 'notifyOfDueDates', team.clock.now(), otherUsers);

    expect(types).toEqual({ ...buildStaffTypes('service_due'), fleetManager: ['service_due'] });
  });

  it("waits for 07:00 on the organization's own date", async () => {
    const team = await createTeam({ timeZone: 'Pacific/Auckland' });
    await team.createVehicle({ nextServiceDate: '2027-02-12' });

    expect(await captureJobTypes(team, 'notifyOfDueDates', '2027-01-13T06:59+13:00')).toEqual({});
    expect(await captureJobTypes(team, 'notifyOfDueDates', '2027-01-13T07:00+13:00')).toEqual(
      buildStaffTypes('service_due'),
    );
  });

  it('is announced again after it is moved', async () => {
    const team = await createTeam();
    const { id } = await team.createVehicle({ nextServiceDate: '2027-01-25' });
    await captureDueDates(team, '2027-01-12');
    await requireSuccess(team.dispatcher.patch(`/vehicles/${id}`, { nextServiceDate: '2027-01-28' }));

    expect(await captureDueDates(team, '2027-01-12')).toEqual(buildStaffTypes('service_due'));
  });

  it('is not announced when it has passed, or for a retired vehicle', async () => {
    const team = await createTeam();
    await team.createVehicle({ nextServiceDate: '2027-01-11' });
    await team.createVehicle({ nextServiceDate: '2027-01-15', status: 'retired' });

    expect(await captureDueDates(team, '2027-01-12')).toEqual({});
  });

  it('shares one message with those of a whole imported fleet', async () => {
    const team = await createTeam();
    await team.db.executeStatement(sql`
      INSERT INTO vehicles (
        org_id, plate, make, model, year, fuel, seats, mileage_km, base_status, next_service_date, insurance_expiry)
      SELECT ${team.organization.id}, 'V' || n, 'Kia', 'EV9', 2026, 'electric', 7, 0, 'available', '2027-02-01', '2027-01-15'
      FROM generate_series(1, 500) AS n`);

    await captureDueDates(team, '2027-01-12');

    const counts = [
      { type: 'service_due', count: 500 },
      { type: 'insurance_due', count: 500 },
    ];
    expect(await readInbox(team.dispatcher)).toMatchObject([
      { type: 'vehicles_due', counts, target: { filters: { hasWarnings: true } } },
    ]);
  });
});
