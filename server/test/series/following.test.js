import { describe, expect, it } from 'vitest';
import { bookReservation, buildWindow, postAction } from '../support/reservationFixtures.js';
import { bookSeries, listOccurrences } from '../support/seriesFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';

/** A Monday-to-Friday series on the only vehicle and driver. */
async function createAssignedSeries(overrides) {
  const testOrganization = await createTestOrganization();
  const { requester, dispatcher } = testOrganization;
  const vehicle = await testOrganization.createVehicle();
  const driver = await testOrganization.createDriver();
  const series = await bookSeries(requester, overrides);
  const days = await listOccurrences(requester, series);
  const listField = async (field) => (await listOccurrences(dispatcher, series)).map((day) => day[field]);
  return { ...testOrganization, vehicle, driver, days, listField };
}

function editFollowing(caller, { id, version }, changes) {
  return caller.patch(`/reservations/${id}/following`, { version, ...changes });
}

function editOne(caller, { id, version }, changes) {
  return caller.patch(`/reservations/${id}`, { version, ...changes });
}

describe('PATCH /reservations/:id/following', () => {
  it('leaves a cancelled occurrence alone, though its slot is booked again', async () => {
    const { requester, days, listField } = await createAssignedSeries();
    await postAction(requester, days[2], 'cancel', { reason: 'Holiday' });
    await bookReservation(requester, buildWindow('09:00', '10:00', '2027-01-20'));

    await editFollowing(requester, days[0], { notes: 'Gate B' });

    expect(await listField('notes')).toEqual(['Gate B', 'Gate B', '', 'Gate B', 'Gate B']);
    expect(await listField('status')).toEqual(['assigned', 'assigned', 'cancelled', 'assigned', 'assigned']);
  });

  it('leaves a started occurrence alone', async () => {
    const { requester, driver, clock, days, listField } = await createAssignedSeries({
      endDate: '2027-01-20',
    });
    clock.setTime(days[1].startAt);
    await driver.post(`/reservations/${days[1].id}/start`);

    await editFollowing(requester, days[0], { notes: 'Gate B' });

    expect(await listField('notes')).toEqual(['Gate B', '', 'Gate B']);
  });

  it('applies only the fields that changed, from the chosen occurrence on', async () => {
    const { requester, days, listField } = await createAssignedSeries();
    await editOne(requester, days[3], { notes: 'Luggage' });

    await editFollowing(requester, days[2], { notes: '', passengers: 3 });

    expect(await listField('passengers')).toEqual([2, 2, 3, 3, 3]);
    expect(await listField('notes')).toEqual(['', '', '', 'Luggage', '']);
  });

  it('gives each date the same new local time', async () => {
    const { requester, days, listField } = await createAssignedSeries({
      ...buildWindow('09:00', '10:00', '2027-03-26'),
      endDate: '2027-03-29',
    });

    await editFollowing(requester, days[0], buildWindow('07:30', '08:00', '2027-03-26'));

    expect(await listField('startAt')).toEqual(['2027-03-26T06:30:00.000Z', '2027-03-29T05:30:00.000Z']);
  });

  it('moves long trips later without an overlap between them', async () => {
    const { requester, days } = await createAssignedSeries({ endAt: '2027-01-19T07:00:00Z' });

    const window = { startAt: '2027-01-18T12:00:00Z', endAt: '2027-01-19T11:00:00Z' };
    const response = await editFollowing(requester, days[0], window);

    expect(response.body).toMatchObject({ assignedCount: 5, unassigned: [] });
  });

  it('names the date of an automatic occurrence that loses its vehicle', async () => {
    const { requester, days } = await createAssignedSeries();
    await bookReservation(requester, buildWindow('11:00', '12:00', '2027-01-21'));

    const response = await editFollowing(requester, days[0], buildWindow('11:00', '12:00', '2027-01-18'));

    expect(response.body.unassigned).toEqual([
      { reservationId: days[3].id, date: '2027-01-21', cause: 'vehicles_booked' },
    ]);
  });

  it('changes nothing and names the date when a manual occurrence no longer fits', async () => {
    const { dispatcher, vehicle, driver, days, listField } = await createAssignedSeries();
    await postAction(dispatcher, days[3], 'assign', { vehicleId: vehicle.id, driverId: driver.id });
    await bookReservation(dispatcher, buildWindow('11:00', '12:00', '2027-01-21'));

    const response = await editFollowing(dispatcher, days[0], buildWindow('11:00', '12:00', '2027-01-18'));

    expect(response.body).toMatchObject({ code: 'vehicle_booked', occurrenceDate: '2027-01-21' });
    expect(await listField('startAt')).toEqual(days.map(({ startAt }) => startAt));
  });

  it('refuses to move the occurrences to other dates', async () => {
    const { requester, days } = await createAssignedSeries();

    const response = await editFollowing(requester, days[0], buildWindow('09:00', '10:00', '2027-01-19'));

    expect(response.body.fieldErrors).toEqual({ startAt: 'series_date_changed' });
  });

  it('refuses a stale version of the chosen occurrence', async () => {
    const { requester, days } = await createAssignedSeries();
    await editOne(requester, days[0], { notes: 'First' });

    const response = await editFollowing(requester, days[0], { notes: 'Second' });

    expect(response.body).toMatchObject({ code: 'version_conflict', currentReservation: { notes: 'First' } });
  });

  it('refuses a reservation that is in no series', async () => {
    const { requester } = await createTestOrganization();

    const response = await editFollowing(requester, await bookReservation(requester), { notes: 'Gate B' });

    expect([response.status, response.body.code]).toEqual([409, 'not_in_series']);
  });
});

describe('POST /reservations/:id/cancel-following', () => {
  it('cancels from the chosen occurrence on, and ends the series before it', async () => {
    const { requester, days, listField } = await createAssignedSeries();

    const response = await postAction(requester, days[3], 'cancel-following', { reason: 'Moved' });

    expect(response.body).toMatchObject({ occurrenceCount: 2, endDate: '2027-01-20' });
    expect(await listField('cancelReason')).toEqual([null, null, null, 'Moved', 'Moved']);
  });

  it('skips an occurrence that now belongs to another requester', async () => {
    const { requester, dispatcher, technician, days, listField } = await createAssignedSeries();
    await editOne(dispatcher, days[4], { requesterId: technician.id });

    await postAction(requester, days[0], 'cancel-following', { reason: 'Moved' });

    expect(await listField('cancelReason')).toEqual(['Moved', 'Moved', 'Moved', 'Moved', null]);
  });
});
