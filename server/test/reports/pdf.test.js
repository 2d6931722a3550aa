import { randomUUID } from 'node:crypto';
import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { approveReport, createReport, editReport, uploadPhoto } from '../support/reportFixtures.js';
import { createAssignedReservation } from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';

async function readPdf(caller, report, query) {
  const response = await caller.get(`/reports/${report.id}/pdf`, query);
  const { text: pages } = await extractText(new Uint8Array(response.body));
  return { response, pages, text: pages.join('\n') };
}

async function createReportPdf(overrides) {
  const { technician } = await createTestOrganization();
  return readPdf(technician, await createReport(technician, overrides));
}

describe('GET /reports/:id/pdf', () => {
  it('holds the organization, trip, vehicle, local times, mileage, signature and approval', async () => {
    const { driver, dispatcher, reservation, vehicle } = await createAssignedReservation();
    const report = await createReport(driver, {
      reservationId: reservation.id,
      mileageStartKm: 48_212,
      mileageEndKm: 48_219,
      signatureName: 'Paula Reyes',
    });
    await approveReport(dispatcher, report);

    const { text } = await readPdf(driver, report);

    const expectedParts = [
      'Test Transport',
      report.title,
      report.body,
      `Trip R-${reservation.number}`,
      reservation.pickupAddress,
      `${vehicle.plate} · Renault Trafic`,
      '12 Jan 2027, 07:00',
      '48,219 km',
      'Paula Reyes',
      'Approved by\nDispatcher',
    ];
    for (const expectedPart of expectedParts) expect(text).toContain(expectedPart);
  });

  // A letter without a glyph is not extracted as itself.
  it('draws Polish, Cyrillic and Greek letters in every weight', async () => {
    const names = 'Łukasz Иван Ελένη';

    const { text } = await createReportPdf({
      title: `1 ${names}`,
      body: `2 ${names}`,
      signatureName: `3 ${names}`,
    });

    for (const prefix of [1, 2, 3]) expect(text).toContain(`${prefix} ${names}`);
  });

  it("is in the caller's language unless another is requested", async () => {
    const { createUser } = await createTestOrganization();
    const author = await createUser({ profile: 'Technician', language: 'fr' });
    const report = await createReport(author);

    expect((await readPdf(author, report)).text).toContain('Rapport d’intervention');
    expect((await readPdf(author, report, { language: 'en' })).text).toContain('Intervention report');
  });

  it('numbers every page', async () => {
    const { pages } = await createReportPdf({ body: 'Line\n'.repeat(100) });

    expect(pages.map((page) => /Page \d of \d/.exec(page)?.[0])).toEqual([
      'Page 1 of 3',
      'Page 2 of 3',
      'Page 3 of 3',
    ]);
  });

  it('holds all of a 20,000-character body without spaces', async () => {
    const { text } = await createReportPdf({ body: 'qz'.repeat(10_000) });

    expect(text.match(/q/g)).toHaveLength(10_000);
  });

  it('embeds the uploaded photos and counts the missing ones', async () => {
    const { technician } = await createTestOrganization();
    const report = await createReport(technician, { photoIds: [randomUUID(), randomUUID(), randomUUID()] });
    await uploadPhoto(technician, report, { photoIndex: 0 });
    await uploadPhoto(technician, report, { photoIndex: 2 });

    const { response, text } = await readPdf(technician, report);

    expect(response.body.toString('latin1').match(/DCTDecode/g)).toHaveLength(2);
    expect(text).toContain('1 photo has not been received yet.');
  });

  it('states a correction that followed the approval', async () => {
    const { technician, dispatcher, administrator } = await createTestOrganization();
    const report = await createReport(technician);
    await approveReport(dispatcher, report);
    await editReport(administrator, report, { body: 'Corrected' });

    expect((await readPdf(technician, report)).text).toContain('Corrected after approval by\nAdministrator');
  });

  it('leaves out the addresses for a caller without access to the reservation', async () => {
    const { driver, reservation, createUser } = await createAssignedReservation();
    const report = await createReport(driver, { reservationId: reservation.id });

    const { text } = await readPdf(await createUser({ privileges: ['reports.viewAll'] }), report);

    expect(text).toContain(`Trip R-${reservation.number}`);
    expect(text).not.toContain(reservation.pickupAddress);
  });

  it.each([
    ['../Pompe "réparée"\r\nX: 1', '2027-01-12-pompe-reparee-x-1.pdf'],
    ['Иван', '2027-01-12-intervention.pdf'],
  ])('names the file of %j safely', async (title, expectedFileName) => {
    const { response } = await createReportPdf({ title });

    expect(response.headers['content-disposition']).toBe(`attachment; filename="${expectedFileName}"`);
  });
});
