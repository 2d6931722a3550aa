import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildReport, createReport, editReport } from '../support/reportFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';

describe('creating a report', () => {
  it("stores version 1 under the device's id", async () => {
    const { technician } = await createTestOrganization();
    const reportId = randomUUID();
    const values = buildReport({ mileageStartKm: 0, mileageEndKm: 0, signatureName: 'Paula Reyes' });

    const response = await technician.put(`/reports/${reportId}`, values);

    expect(response.body).toMatchObject({
      ...values,
      id: reportId,
      version: 1,
      authorName: 'Technician',
      syncState: 'synced',
      allowedActions: ['edit'],
    });
  });

  it('takes the author from the token, not from the body', async () => {
    const { technician, dispatcher } = await createTestOrganization();

    const report = await createReport(technician, { authorId: dispatcher.id });

    expect(report.authorId).toBe(technician.id);
  });

  it('accepts a start that is days old', async () => {
    const { technician, clock } = await createTestOrganization();
    const startedAt = clock.getTimeAfter({ days: -10 });

    expect(await createReport(technician, { startedAt })).toMatchObject({ startedAt });
  });

  it('stores a report that the device knows and a restored database does not', async () => {
    const { technician } = await createTestOrganization();

    expect(await createReport(technician, { version: 3 })).toMatchObject({ version: 1 });
  });

  it('stores an empty signature name as null', async () => {
    const { technician } = await createTestOrganization();

    expect(await createReport(technician, { signatureName: ' ' })).toMatchObject({ signatureName: null });
  });

  const photoId = randomUUID();
  it.each([
    ['mileageEndKm', 'mileage_below_start', { mileageStartKm: 5000, mileageEndKm: 4900 }],
    ['mileageStartKm', 'too_small', { mileageStartKm: -1 }],
    ['endedAt', 'ended_before_start', { endedAt: '2027-01-12T05:59:00Z' }],
    ['startedAt', 'invalid', { startedAt: '2027-02-30T08:00:00Z' }],
    ['title', 'required', { title: '  ' }],
    ['title', 'too_big', { title: 'x'.repeat(201) }],
    ['body', 'too_big', { body: 'x'.repeat(20_001) }],
    ['body', 'invalid', { body: 'a\0b' }],
    ['type', 'invalid', { type: 'memo' }],
    ['photoIds', 'too_big', { photoIds: Array.from({ length: 11 }, () => randomUUID()) }],
    ['photoIds', 'invalid', { photoIds: [photoId, photoId] }],
    ['version', 'required', { version: undefined }],
    ['version', 'too_big', { version: 2 ** 31 }],
  ])('refuses %s as %s and stores nothing', async (field, code, overrides) => {
    const { technician } = await createTestOrganization();

    const response = await technician.put(`/reports/${randomUUID()}`, buildReport(overrides));

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors).toEqual({ [field]: code });
    expect((await technician.get('/reports')).body.items).toEqual([]);
  });
});

describe('editing a report', () => {
  it('keeps the author and names the editor', async () => {
    const { technician, dispatcher } = await createTestOrganization();
    const report = await createReport(technician);

    const response = await editReport(dispatcher, report, { title: 'Corrected' });

    expect(response.body).toMatchObject({ version: 2, authorId: technician.id, editorId: dispatcher.id });
  });

  it('records an event for each version', async () => {
    const { technician, listEvents } = await createTestOrganization();
    const report = await createReport(technician);

    await editReport(technician, report, { title: 'Corrected' });

    expect(await listEvents(report.id)).toMatchObject([
      { type: 'report.created' },
      { type: 'report.updated', newValues: { title: 'Corrected', version: 2 } },
    ]);
  });

  it('lists every version, newest first, across pages', async () => {
    const { technician, dispatcher } = await createTestOrganization();
    const report = await createReport(technician, { body: 'First' });
    await editReport(dispatcher, report, { body: 'Second' });
    const path = `/reports/${report.id}/versions`;

    const firstPage = (await technician.get(path, { limit: 1 })).body;
    const secondPage = (await technician.get(path, { limit: 1, cursor: firstPage.nextCursor })).body;

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { version: 2, body: 'Second', editorName: 'Dispatcher' },
      { version: 1, body: 'First', editorName: 'Technician' },
    ]);
    expect(secondPage.nextCursor).toBeNull();
  });
});
