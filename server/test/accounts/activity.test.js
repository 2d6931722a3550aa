import { describe, expect, it } from 'vitest';
import { AUDITED_RECORDS } from '../../src/rules/auditedRecords.js';
import { createIntegrationRecords } from '../integrations/integrationFixtures.js';
import { requireSuccess } from '../support/apiClient.js';
import { createReport } from '../support/reportFixtures.js';
import { bookReservation, createAssignedReservation } from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { listItemValues } from './fixtures.js';

const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f]{4}/;
const ABSENCE_DATES = { fromDate: '2027-02-01', toDate: '2027-02-02' };

/** An organization with an event of every record type. */
async function createActiveOrganization() {
  const testOrganization = await createAssignedReservation({}, { mode: 'b2b' });
  const { administrator, technician, driver, reservation } = testOrganization;
  const client = await requireSuccess(administrator.post('/clients', { name: 'Acme' }));
  const profile = await requireSuccess(administrator.post('/profiles', { name: 'Guest', privileges: [] }));
  const savedAddress = { name: 'Depot', address: '1 Quai Nord', lat: 48.8, lng: 2.3, clientId: client.id };
  await requireSuccess(administrator.post('/saved-addresses', savedAddress));
  await requireSuccess(administrator.patch(`/users/${technician.id}`, { profileId: profile.id }));
  const absence = await requireSuccess(
    administrator.post('/absences', { driverId: driver.id, ...ABSENCE_DATES }),
  );
  await requireSuccess(administrator.delete(`/absences/${absence.id}`));
  await createReport(driver, { reservationId: reservation.id });
  await createIntegrationRecords(testOrganization, 'Payroll');
  return testOrganization;
}

async function listRecordTypes(caller) {
  return [...new Set(listItemValues(await caller.get('/events'), 'recordType'))].sort();
}

describe('GET /events', () => {
  it('names who changed what, from which value to which', async () => {
    const { administrator, requester, profileIds } = await createTestOrganization();

    await requireSuccess(
      administrator.patch(`/users/${requester.id}`, { profileId: profileIds.Driver, isDriver: true }),
    );

    expect((await administrator.get('/events')).body.items[0]).toMatchObject({
      type: 'user.updated',
      actorName: 'Administrator',
      recordLabel: 'Requester',
      changes: [
        { field: 'profileId', previousValue: 'Requester', newValue: 'Driver' },
        { field: 'isDriver', previousValue: false, newValue: true },
      ],
    });
  });

  it('replaces every id in the changes with a name', async () => {
    const { administrator, vehicle, reservation } = await createActiveOrganization();

    const changes = listItemValues(await administrator.get('/events'), 'changes').flat();

    expect(JSON.stringify(changes)).not.toMatch(UUID_PATTERN);
    expect(changes.map(({ field, newValue }) => [field, newValue])).toEqual(
      expect.arrayContaining([
        ['vehicleId', vehicle.plate],
        ['driverId', 'Driver'],
        ['requesterId', 'Requester'],
        ['clientId', 'Acme'],
        ['reservationId', `R-${reservation.number}`],
      ]),
    );
  });

  it('still names a deleted profile', async () => {
    const { administrator, requester, profileIds } = await createTestOrganization();
    await requireSuccess(administrator.patch(`/users/${requester.id}`, { profileId: profileIds.Technician }));
    await requireSuccess(administrator.delete(`/profiles/${profileIds.Requester}`));

    const response = await administrator.get('/events', { recordType: 'user' });

    expect(response.body.items[0].changes[0].previousValue).toBe('Requester');
  });

  it('pages newest first, through events of the same instant', async () => {
    const { administrator, createVehicle } = await createTestOrganization();
    for (const plate of ['A1', 'B2', 'C3']) await createVehicle({ plate });

    const firstPage = await administrator.get('/events', { limit: 2 });
    const lastPage = await administrator.get('/events', { limit: 2, cursor: firstPage.body.nextCursor });

    expect(listItemValues(firstPage, 'recordLabel')).toEqual(['C3', 'B2']);
    expect(listItemValues(lastPage, 'recordLabel')).toEqual(['A1', 'Test Transport']);
  });

  it('filters by actor', async () => {
    const { administrator, technician } = await createTestOrganization();
    const report = await createReport(technician);

    expect(
      listItemValues(await administrator.get('/events', { actorId: technician.id }), 'recordId'),
    ).toEqual([report.id]);
  });

  it("filters by a day in the organization's time zone", async () => {
    const { administrator, clock, createVehicle } = await createTestOrganization();
    const platesByTime = { '12T23:59': 'A1', '13T00:00': 'B2', '13T23:59': 'C3', '14T00:00': 'D4' };
    for (const [time, plate] of Object.entries(platesByTime)) {
      clock.setTime(`2027-01-${time}+01:00`);
      await createVehicle({ plate });
    }

    expect(listItemValues(await administrator.get('/events', { date: '2027-01-13' }), 'recordLabel')).toEqual(
      ['C3', 'B2'],
    );
  });
});

describe("an event's visibility", () => {
  it('covers every record type for an administrator', async () => {
    const { administrator } = await createActiveOrganization();

    expect(await listRecordTypes(administrator)).toEqual(Object.keys(AUDITED_RECORDS).sort());
  });

  it('leaves out users, profiles and absences for a supervisor', async () => {
    const { supervisor } = await createActiveOrganization();

    expect(await listRecordTypes(supervisor)).toEqual([
      'client',
      'organization',
      'report',
      'reservation',
      'savedAddress',
      'vehicle',
    ]);
  });

  it('is the same with and without the record type filter', async () => {
    const { createUser } = await createActiveOrganization();
    const auditor = await createUser({ privileges: ['activity.view'] });

    const filteredTypes = [];
    for (const recordType of Object.keys(AUDITED_RECORDS)) {
      filteredTypes.push(...listItemValues(await auditor.get('/events', { recordType }), 'recordType'));
    }

    expect(filteredTypes).toEqual(['organization', 'savedAddress']);
    expect(await listRecordTypes(auditor)).toEqual(filteredTypes);
  });

  it("follows the caller's own reservations and reports", async () => {
    const { createUser } = await createActiveOrganization();
    const auditor = await createUser({
      privileges: ['activity.view', 'reservations.create', 'reports.write'],
    });
    const reservation = await bookReservation(auditor, { assignMode: 'manual' });
    const report = await createReport(auditor);

    expect(listItemValues(await auditor.get('/events', { recordType: 'reservation' }), 'recordId')).toEqual([
      reservation.id,
    ]);
    expect(listItemValues(await auditor.get('/events', { recordType: 'report' }), 'recordId')).toEqual([
      report.id,
    ]);
  });
});
