import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { approveReport, createReport } from '../support/reportFixtures.js';
import { bookReservation, createAssignedReservation } from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { downloadCsvRows, downloadXlsxRows, overrideLimit } from './exportFixtures.js';
import { createClientHistory } from './statementFixtures.js';

async function exportNumbers(caller, query) {
  return (await downloadCsvRows(caller, '/exports/reservations', query)).map((row) => row.Number);
}

describe('GET /exports/reservations', () => {
  it('writes a trip with local times, and its numbers as numbers', async () => {
    const { dispatcher, insertTrip, vehicle } = await createClientHistory();
    await insertTrip('2026-05-31T22:30:00Z', { notes: '=1+1', pickupLng: -1.5536, distanceKm: 12.345 });

    expect(await downloadCsvRows(dispatcher, '/exports/reservations')).toMatchObject([
      {
        Number: 'R-1001',
        Status: 'Completed',
        'Booked start': '2026-06-01 00:30:00',
        'Actual end': '2026-06-01 01:30:00',
        Client: 'Société Nortec',
        Vehicle: vehicle.plate,
        Driver: 'Marco Silva',
        'Distance (km)': '12.345',
        Notes: "'=1+1",
        'Pickup longitude': '-1.5536',
      },
    ]);
  });

  it('writes XLSX in the requested language, without a client column in internal mode', async () => {
    const { dispatcher } = await createAssignedReservation();

    const [row] = await downloadXlsxRows(dispatcher, '/exports/reservations', { language: 'fr' });

    expect(row).toMatchObject({
      Statut: 'Affectée',
      'Début prévu': new Date('2027-01-12T09:00Z'),
      Passagers: 2,
    });
    expect(row).not.toHaveProperty('Client');
  });

  it.each([
    [{ status: 'open' }, 1],
    [{ status: 'completed', order: 'desc' }, 2],
    [{ date: '2027-01-01' }, 1],
    [{ month: '2026-12' }, 2],
    [{ q: 'orly' }, 1],
    [{ hasAlerts: 'true' }, 1],
  ])('holds the rows of the list under %j, in its order', async (query, rowCount) => {
    const { dispatcher, insertTrip } = await createClientHistory();
    await insertTrip('2026-12-10T09:00:00+01:00', { destAddress: 'Aéroport d’Orly' });
    await insertTrip('2026-12-31T23:30:00+01:00');
    await bookReservation(dispatcher, { assignMode: 'manual' });

    const { items } = (await dispatcher.get('/reservations', query)).body;

    expect(items).toHaveLength(rowCount);
    expect(await exportNumbers(dispatcher, query)).toEqual(items.map(({ number }) => `R-${number}`));
  });

  it("holds only a requester's own trips", async () => {
    const { technician, insertTrip } = await createClientHistory();
    await insertTrip('2026-12-10T09:00:00Z');
    const number = await insertTrip('2026-12-11T09:00:00Z', { requesterId: technician.id });

    expect(await exportNumbers(technician)).toEqual([`R-${number}`]);
  });

  it("holds only the trips of a coordinator's client", async () => {
    const { coordinator, createClient, insertTrip } = await createClientHistory();
    const number = await insertTrip('2026-12-10T09:00:00Z');
    await insertTrip('2026-12-11T09:00:00Z', { clientId: (await createClient('Other')).id });

    expect(await exportNumbers(coordinator)).toEqual([`R-${number}`]);
  });

  it.each(['asc', 'desc'])('writes each trip once when equal starts span batches, %s', async (order) => {
    const { dispatcher, insertTrips } = await createClientHistory();
    await insertTrips('2026-12-10T09:00:00Z', 1001);

    const numbers = await exportNumbers(dispatcher, { order });

    expect([numbers.length, new Set(numbers).size]).toEqual([1001, 1001]);
  });

  it('refuses XLSX past the row limit, and names the limit and CSV', async () => {
    const { dispatcher, insertTrips } = await createClientHistory();
    await insertTrips('2026-12-10T09:00:00Z', 3);
    overrideLimit('maxXlsxExportRows', 2);

    const response = await dispatcher.get('/exports/reservations', { format: 'xlsx' });

    expect([response.status, response.body.code]).toEqual([422, 'export_too_large']);
    expect(response.body.message).toMatch(/at most 2 rows.*format=csv/);
  });
});

describe('GET /exports/reports', () => {
  it('writes a report with its trip, its approval and a body of several lines', async () => {
    const { driver, dispatcher, reservation, vehicle } = await createAssignedReservation();
    const body = 'Łukasz said "stop";\nИван, Ελένη';
    const values = { title: '=1+1', body, reservationId: reservation.id, mileageStartKm: 0 };
    await approveReport(dispatcher, await createReport(driver, values));

    expect(await downloadCsvRows(dispatcher, '/exports/reports')).toMatchObject([
      {
        Title: "'=1+1",
        Started: '2027-01-12 07:00:00',
        Trip: 'R-1001',
        Vehicle: vehicle.plate,
        'Mileage at start (km)': '0',
        'Mileage at end (km)': '',
        'Approved by': 'Dispatcher',
        Details: body,
      },
    ]);
  });

  it("applies the list's filters and scope", async () => {
    const { technician, dispatcher } = await createTestOrganization();
    await createReport(technician, { type: 'incident', title: '=1+1' });
    await createReport(technician, { type: 'note' });
    await createReport(dispatcher, { type: 'incident' });

    const rows = await downloadXlsxRows(technician, '/exports/reports', { type: 'incident' });

    expect(rows).toMatchObject([{ Title: '=1+1', Type: 'Incident' }]);
  });

  it('writes each report once across batches', async () => {
    const { db, technician } = await createTestOrganization();
    const { id } = await createReport(technician);
    const copiedColumns = sql`org_id, author_id, editor_id, type, body, started_at, photo_ids, version, created_at, updated_at`;
    await db.executeStatement(sql`
      INSERT INTO reports (id, title, ${copiedColumns})
      SELECT gen_random_uuid(), 'Copy ' || index, ${copiedColumns}
      FROM reports, generate_series(1, 400) AS index WHERE id = ${id}`);

    const titles = (await downloadCsvRows(technician, '/exports/reports')).map((row) => row.Title);

    expect([titles.length, new Set(titles).size]).toEqual([401, 401]);
  });
});
