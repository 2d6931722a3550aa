import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { updateUser } from '../../src/models/users.js';
import { buildReport, createReport, editReport } from '../support/reportFixtures.js';
import { bookReservation, createAssignedReservation } from '../support/reservationFixtures.js';

const NOT_LINKABLE = { reservationId: 'reservation_not_linkable' };

function putLinkedReport(author, reservationId) {
  return author.put(`/reports/${randomUUID()}`, buildReport({ reservationId }));
}

async function getMileageKm({ dispatcher, vehicle }) {
  return (await dispatcher.get(`/vehicles/${vehicle.id}`)).body.mileageKm;
}

function reportMileage({ driver, reservation, vehicle }, increaseKm) {
  return createReport(driver, {
    reservationId: reservation.id,
    mileageEndKm: vehicle.mileageKm + increaseKm,
  });
}

describe("a report's reservation", () => {
  it('is shown with its number and plate', async () => {
    const { driver, reservation, vehicle } = await createAssignedReservation();

    const response = await putLinkedReport(driver, reservation.id);

    expect(response.body.reservation).toEqual({
      id: reservation.id,
      number: reservation.number,
      plate: vehicle.plate,
    });
  });

  it('may be one that the author no longer drives', async () => {
    const { driver, reservation, db, createDriver } = await createAssignedReservation();
    const nextDriver = await createDriver();
    await db.executeStatement(
      sql`UPDATE reservations SET driver_id = ${nextDriver.id} WHERE id = ${reservation.id}`,
    );

    expect((await putLinkedReport(driver, reservation.id)).status).toBe(200);
  });

  it('may not be one that the author cannot read', async () => {
    const { technician, reservation } = await createAssignedReservation();

    expect((await putLinkedReport(technician, reservation.id)).body.fieldErrors).toEqual(NOT_LINKABLE);
  });

  it('may not be unknown, and the refusal stores nothing', async () => {
    const { technician } = await createAssignedReservation();

    expect((await putLinkedReport(technician, randomUUID())).body.fieldErrors).toEqual(NOT_LINKABLE);
    expect((await technician.get('/reports')).body.items).toEqual([]);
  });

  it("may not be another organization's", async () => {
    const { administrator } = await createAssignedReservation();
    const { reservation } = await createAssignedReservation();

    expect((await putLinkedReport(administrator, reservation.id)).body.fieldErrors).toEqual(NOT_LINKABLE);
  });

  it("may be set by a reviewer within the author's access", async () => {
    const { driver, dispatcher, reservation } = await createAssignedReservation();

    const response = await editReport(dispatcher, await createReport(driver), {
      reservationId: reservation.id,
    });

    expect(response.body.reservationId).toBe(reservation.id);
  });

  it("may not be set by a reviewer beyond the author's access", async () => {
    const { technician, dispatcher, reservation } = await createAssignedReservation();
    const report = await createReport(technician);

    const response = await editReport(dispatcher, report, { reservationId: reservation.id });

    expect(response.body.fieldErrors).toEqual(NOT_LINKABLE);
  });

  it('does not block an edit after the author lost access to it', async () => {
    const { dispatcher, reservation, db, profileIds } = await createAssignedReservation();
    const report = await createReport(dispatcher, { reservationId: reservation.id });
    await updateUser(db, dispatcher.id, { profileId: profileIds.Technician });

    expect((await editReport(dispatcher, report, { body: 'Edited' })).status).toBe(200);
  });
});

describe("the linked vehicle's mileage", () => {
  it.each([
    [1, 1],
    [2000, 2000],
    [2001, 0],
    [-1, 0],
  ])('with a reading that differs by %i km rises by %i km', async (increaseKm, expectedIncreaseKm) => {
    const trip = await createAssignedReservation();

    await reportMileage(trip, increaseKm);

    expect(await getMileageKm(trip)).toBe(trip.vehicle.mileageKm + expectedIncreaseKm);
  });

  it('follows a corrected reading', async () => {
    const trip = await createAssignedReservation();
    const report = await reportMileage(trip, 90_000);

    await editReport(trip.dispatcher, report, { mileageEndKm: trip.vehicle.mileageKm + 90 });

    expect(await getMileageKm(trip)).toBe(trip.vehicle.mileageKm + 90);
  });

  it('ends at the highest of concurrent readings', async () => {
    const trip = await createAssignedReservation();

    await Promise.all([50, 10, 40, 20, 30].map((increaseKm) => reportMileage(trip, increaseKm)));

    expect(await getMileageKm(trip)).toBe(trip.vehicle.mileageKm + 50);
  });

  it("keeps a dispatcher's correction when only the report's text changes", async () => {
    const trip = await createAssignedReservation();
    const report = await reportMileage(trip, 900);
    await trip.dispatcher.patch(`/vehicles/${trip.vehicle.id}`, { mileageKm: trip.vehicle.mileageKm });

    await editReport(trip.driver, report, { body: 'Edited' });

    expect(await getMileageKm(trip)).toBe(trip.vehicle.mileageKm);
  });

  it('is recorded as an event of the vehicle', async () => {
    const trip = await createAssignedReservation();

    const report = await reportMileage(trip, 7);

    const event = (await trip.listEvents(trip.vehicle.id)).at(-1);
    expect(event).toMatchObject({ type: 'vehicle.updated', newValues: { mileageKm: report.mileageEndKm } });
  });

  it('needs no vehicle on the reservation', async () => {
    const { technician } = await createAssignedReservation();
    const reservation = await bookReservation(technician, { assignMode: 'manual' });

    const report = await createReport(technician, { reservationId: reservation.id, mileageEndKm: 100 });

    expect(report.reservation.plate).toBeNull();
  });
});
