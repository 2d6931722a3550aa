import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { approveReport, createReport, editReport, uploadPhoto } from '../support/reportFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';

async function createApprovedReport() {
  const testOrganization = await createTestOrganization();
  const { technician, dispatcher } = testOrganization;
  const response = await approveReport(dispatcher, await createReport(technician));
  return { ...testOrganization, report: response.body };
}

describe('POST /reports/:id/approve', () => {
  it('names the approver and keeps the version', async () => {
    const { report, clock } = await createApprovedReport();

    expect(report).toMatchObject({
      version: 1,
      approval: { approverName: 'Dispatcher', approvedAt: clock.now().toISOString(), version: 1 },
      allowedActions: ['edit'],
    });
  });

  it('needs reports.review', async () => {
    const { technician } = await createTestOrganization();

    expect((await approveReport(technician, await createReport(technician))).status).toBe(403);
  });

  it('refuses a version that is no longer current', async () => {
    const { technician, dispatcher } = await createTestOrganization();
    const report = await createReport(technician);
    await editReport(technician, report, { body: 'Unread text' });

    const response = await approveReport(dispatcher, report);

    expect(response.body).toMatchObject({
      code: 'version_conflict',
      currentReport: { body: 'Unread text', approval: null },
    });
  });

  it('refuses a report with a missing photo', async () => {
    const { technician, dispatcher } = await createTestOrganization();
    const report = await createReport(technician, { photoIds: [randomUUID(), randomUUID()] });
    await uploadPhoto(technician, report);

    expect((await approveReport(dispatcher, report)).body.code).toBe('photos_missing');
  });

  it('is an allowed action once every photo is uploaded', async () => {
    const { technician, dispatcher } = await createTestOrganization();
    const report = await createReport(technician, { photoIds: [randomUUID()] });
    const responseBeforeUpload = await dispatcher.get(`/reports/${report.id}`);
    await uploadPhoto(technician, report);

    const response = await dispatcher.get(`/reports/${report.id}`);

    expect(responseBeforeUpload.body.allowedActions).toEqual(['edit']);
    expect(response.body.allowedActions).toEqual(['edit', 'approve']);
  });

  it('keeps the first approval when repeated', async () => {
    const { report, administrator, listEvents } = await createApprovedReport();

    const response = await approveReport(administrator, report);

    expect(response.body.approval).toEqual(report.approval);
    expect(await listEvents(report.id)).toMatchObject([
      { type: 'report.created' },
      { type: 'report.approved' },
    ]);
  });
});

describe('an approval', () => {
  it("is cleared by the author's edit", async () => {
    const { report, technician } = await createApprovedReport();

    expect((await editReport(technician, report, { body: 'Edited' })).body.approval).toBeNull();
  });

  it("survives the author's retry", async () => {
    const { report, technician } = await createApprovedReport();

    expect((await editReport(technician, report, { version: 0 })).body.approval).toEqual(report.approval);
  });

  it("survives a reviewer's correction", async () => {
    const { report, dispatcher } = await createApprovedReport();

    expect((await editReport(dispatcher, report, { body: 'Edited' })).body.approval).toEqual(report.approval);
  });

  it('is cleared by a correction that adds a photo', async () => {
    const { report, dispatcher } = await createApprovedReport();

    expect((await editReport(dispatcher, report, { photoIds: [randomUUID()] })).body.approval).toBeNull();
  });
});
