import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { approveReport, createReport } from '../support/reportFixtures.js';
import { createAssignedReservation } from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';

async function listTitles(caller, query) {
  const response = await caller.get('/reports', query);
  return response.body.items.map((report) => report.title);
}

/** Two reports that differ in every filter. */
async function createTwoReports() {
  const testOrganization = await createAssignedReservation();
  const { technician, driver, dispatcher, reservation } = testOrganization;
  await createReport(technician, { title: 'Pump', startedAt: '2027-01-11T23:59:00+01:00' });
  const incident = await createReport(driver, {
    title: 'Scratch',
    type: 'incident',
    body: 'Près du dépôt, 50% deep',
    signatureName: 'Paula Reyes',
    startedAt: '2027-01-12T00:00:00+01:00',
    reservationId: reservation.id,
  });
  await approveReport(dispatcher, incident);
  return testOrganization;
}

describe('GET /reports', () => {
  it('lists the latest start first', async () => {
    const { supervisor } = await createTwoReports();

    expect(await listTitles(supervisor)).toEqual(['Scratch', 'Pump']);
  });

  it('gives an item the shape of the detail', async () => {
    const { technician } = await createTestOrganization();
    const report = await createReport(technician, { photoIds: [randomUUID()] });

    const { items } = (await technician.get('/reports')).body;

    expect(items).toEqual([(await technician.get(`/reports/${report.id}`)).body]);
    expect(items).toEqual([report]);
  });

  it('pages through reports with the same start without gap or repeat', async () => {
    const { technician } = await createTestOrganization();
    for (const title of ['A', 'B', 'C']) await createReport(technician, { title });

    const { items, nextCursor } = (await technician.get('/reports', { limit: 2 })).body;
    const lastTitles = await listTitles(technician, { limit: 2, cursor: nextCursor });

    expect([...items.map((report) => report.title), ...lastTitles].sort()).toEqual(['A', 'B', 'C']);
  });

  it.each([
    ['type', () => 'incident', 'Scratch'],
    ['authorId', ({ technician }) => technician.id, 'Pump'],
    ['reservationId', ({ reservation }) => reservation.id, 'Scratch'],
    ['date', () => '2027-01-12', 'Scratch'],
    ['date', () => '2027-01-11', 'Pump'],
    ['approved', () => true, 'Scratch'],
    ['approved', () => false, 'Pump'],
  ])('filters by %s', async (filterName, getValue, expectedTitle) => {
    const testOrganization = await createTwoReports();

    const titles = await listTitles(testOrganization.supervisor, {
      [filterName]: getValue(testOrganization),
    });

    expect(titles).toEqual([expectedTitle]);
  });

  it.each([
    ['the title', () => 'SCRAT'],
    ['the body, without accents', () => 'pres du depot'],
    ['a literal percent sign', () => '%'],
    ['two letters that start the title', () => 'sc'],
    ['two letters that start a word, without accents', () => 'DÉ'],
    ['the signature', () => 'reyes'],
    ["the author's name", () => 'driver'],
    ["the reservation's number", ({ reservation }) => `r-${reservation.number}`],
    ["the reservation's number with a space", ({ reservation }) => `R ${reservation.number}`],
  ])('finds %s', async (_, getSearchText) => {
    const testOrganization = await createTwoReports();

    const titles = await listTitles(testOrganization.supervisor, { q: getSearchText(testOrganization) });

    expect(titles).toEqual(['Scratch']);
  });

  it('does not find two letters inside a word', async () => {
    const { supervisor } = await createTwoReports();

    expect(await listTitles(supervisor, { q: 'tc' })).toEqual([]);
  });

  it.each([
    ['after punctuation', "Fuite d'eau", 'ea'],
    ['on a new line', 'Seal\nOK', 'ok'],
    ['inside a word of a script without spaces', '更换水泵密封', '水泵'],
  ])('finds two letters %s', async (_, body, q) => {
    const { technician } = await createTestOrganization();
    await createReport(technician, { title: 'Pump', body });

    expect(await listTitles(technician, { q })).toEqual(['Pump']);
  });

  it("searches only within the caller's scope", async () => {
    const { technician } = await createTwoReports();

    expect(await listTitles(technician, { q: 'driver' })).toEqual([]);
  });

  it.each([{ cursor: 'abc' }, { approved: 'maybe' }, { date: '2027-02-30' }])('refuses %o', async (query) => {
    const { supervisor } = await createTestOrganization();

    expect((await supervisor.get('/reports', query)).status).toBe(422);
  });
});
