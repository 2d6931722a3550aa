import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { downloadCsvRows, downloadXlsxRows, overrideLimit } from './exportFixtures.js';
import { createClientHistory } from './statementFixtures.js';

function getPath(client, month = '2026-10') {
  return `/clients/${client.id}/statements/${month}`;
}

async function readPdf(caller, client, query) {
  const response = await caller.get(`${getPath(client)}/file`, query);
  const { text: pages } = await extractText(new Uint8Array(response.body));
  return { response, pages, text: pages.join('\n').replace(/\s+/g, ' ') };
}

function sumField(records, field) {
  return records.reduce((sum, record) => sum + record[field], 0);
}

/** October 2026 in Paris starts in summer time, and ends in winter time with a trip across midnight. */
async function createOctoberHistory() {
  const history = await createClientHistory();
  const { insertTrip, createClient } = history;
  await insertTrip('2026-09-30T23:30:00+02:00', { distanceKm: 100 });
  await insertTrip('2026-10-01T00:00:00+02:00', { distanceKm: 0.1, passengers: 1 });
  await insertTrip('2026-10-25T02:30:00+02:00', { distanceKm: null, passengers: 3 });
  await insertTrip('2026-10-31T23:30:00+01:00', { distanceKm: 12.2, passengers: 4 });
  await insertTrip('2026-11-01T00:00:00+01:00', { distanceKm: 200, startedAt: '2026-10-31T23:45:00+01:00' });
  await insertTrip('2026-10-10T09:00:00Z', { status: 'cancelled' });
  await insertTrip('2026-10-11T09:00:00Z', { status: 'assigned', startedAt: null, completedAt: null });
  await insertTrip('2026-10-12T09:00:00Z', { clientId: (await createClient('Other')).id });
  return history;
}

describe("a statement's totals", () => {
  it("cover the client's completed trips, and count unknown distances and open trips apart", async () => {
    const { supervisor, client } = await createOctoberHistory();

    expect((await supervisor.get(getPath(client))).body).toEqual({
      clientId: client.id,
      clientName: 'Société Nortec',
      month: '2026-10',
      tripCount: 3,
      passengerCount: 8,
      distanceKm: 12.3,
      unknownDistanceCount: 1,
      openTripCount: 1,
    });
  });

  it.each(['2026-09', '2026-10', '2026-11'])("equal the list's in %s", async (month) => {
    const { dispatcher, client } = await createOctoberHistory();
    const query = { clientId: client.id, month, status: 'completed' };
    const { items } = (await dispatcher.get('/reservations', query)).body;

    expect((await dispatcher.get(getPath(client, month))).body).toMatchObject({
      tripCount: items.length,
      passengerCount: sumField(items, 'passengers'),
      distanceKm: expect.closeTo(sumField(items, 'distanceKm'), 6),
    });
  });

  it('have no distance when none is known', async () => {
    const { dispatcher, client, insertTrip } = await createClientHistory();
    await insertTrip('2026-10-10T09:00:00Z', { distanceKm: null });

    expect((await dispatcher.get(getPath(client))).body).toMatchObject({ tripCount: 1, distanceKm: null });
  });

  it("are open to the client's coordinator", async () => {
    const { coordinator, client } = await createOctoberHistory();

    expect((await coordinator.get(getPath(client))).body.tripCount).toBe(3);
  });

  it("are refused to the client's requester", async () => {
    const { createUser, client } = await createClientHistory();
    const clientRequester = await createUser({ clientId: client.id });

    expect((await clientRequester.get(getPath(client))).status).toBe(403);
  });
});

describe('a statement as a spreadsheet', () => {
  it('holds each trip in exactly one month', async () => {
    const { dispatcher, client } = await createOctoberHistory();
    async function listNumbers(month) {
      return (await downloadCsvRows(dispatcher, `${getPath(client, month)}/file`)).map((row) => row.Number);
    }

    expect(await Promise.all(['2026-09', '2026-10', '2026-11'].map(listNumbers))).toEqual([
      ['R-1001'],
      ['R-1002', 'R-1003', 'R-1004'],
      ['R-1005'],
    ]);
  });

  it('leaves an unknown distance empty', async () => {
    const { coordinator, client } = await createOctoberHistory();

    const rows = await downloadXlsxRows(coordinator, `${getPath(client)}/file`);

    expect(rows.map((row) => row['Distance (km)'])).toEqual([0.1, null, 12.2]);
  });
});

describe('a statement as PDF', () => {
  it('holds the parties, the actual times and the totals', async () => {
    const { coordinator, client } = await createOctoberHistory();

    const { response, text } = await readPdf(coordinator, client);

    expect(response.headers['content-disposition']).toContain('"statement-societe-nortec-2026-10.pdf"');
    expect(text).toContain('Test Transport Statement for October 2026 Société Nortec');
    expect(text).toMatch(
      /R-1004 Sat,? 31 Oct 23:30 – 00:30 \(\+1\) 12 Rue Saint-Jacques, Paris .* 4 12\.2 km/,
    );
    expect(text).toContain('Total, 3 trips 8 12.3 km The distance of 1 trip is unknown');
    expect(text).toContain('1 trip of this month is still open');
  });

  it('leaves an unknown distance blank', async () => {
    const { coordinator, client } = await createOctoberHistory();

    expect((await readPdf(coordinator, client)).text).toContain('Clignancourt, Paris 3 R-1004');
  });

  it('names the offsets of a trip across a daylight saving change', async () => {
    const { coordinator, client } = await createOctoberHistory();

    expect((await readPdf(coordinator, client)).text).toContain('02:30 GMT+2 – 02:30 GMT+1');
  });

  it('is written in French on request', async () => {
    const { coordinator, client } = await createOctoberHistory();

    const { text } = await readPdf(coordinator, client, { language: 'fr' });

    expect(text).toContain('Relevé mensuel, octobre 2026');
    expect(text).toContain('Total, 3 trajets 8 12,3 km');
  });

  it('repeats the header and numbers the pages', async () => {
    const { dispatcher, client, insertTrips } = await createClientHistory();
    await insertTrips('2026-10-10T09:00:00Z', 50);

    const { pages, text } = await readPdf(dispatcher, client);

    expect(text.match(/R-\d{4}/g)).toHaveLength(50);
    expect(pages.map((page) => /Actual times.*(Page \d of \d)/s.exec(page)[1])).toEqual([
      'Page 1 of 3',
      'Page 2 of 3',
      'Page 3 of 3',
    ]);
  });

  it('says so when the month has no trip', async () => {
    const { dispatcher, client } = await createClientHistory();

    expect((await readPdf(dispatcher, client)).text).toContain('No completed trips in this month.');
  });

  it('is refused past its limit, in favour of CSV', async () => {
    const { dispatcher, client, insertTrips } = await createClientHistory();
    await insertTrips('2026-10-10T09:00:00Z', 3);
    overrideLimit('maxStatementPdfTrips', 2);

    const response = await dispatcher.get(`${getPath(client)}/file`);

    expect([response.status, response.body.code]).toEqual([422, 'statement_too_large']);
    expect(response.body.message).toMatch(/at most 2 trips.*format=csv/);
  });
});
