import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { updateUser } from '../../src/models/users.js';
import {
  buildReport,
  createReport,
  editReport,
  getPhotoPath,
  uploadPhoto,
} from '../support/reportFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';

async function createReportWithPhoto() {
  const testOrganization = await createTestOrganization();
  const report = await createReport(testOrganization.technician, { photoIds: [randomUUID()] });
  await uploadPhoto(testOrganization.technician, report);
  return { ...testOrganization, report };
}

/** The list's length and the status of every other way to read the report. */
async function readReport(caller, report) {
  const reportPath = `/reports/${report.id}`;
  const paths = [reportPath, `${reportPath}/versions`, `${reportPath}/pdf`, getPhotoPath(report)];
  const responses = await Promise.all(paths.map((path) => caller.get(path)));
  const { items } = (await caller.get('/reports')).body;
  return { listedCount: items.length, statuses: responses.map((response) => response.status) };
}

const READABLE = { listedCount: 1, statuses: [200, 200, 200, 200] };
const HIDDEN = { listedCount: 0, statuses: [404, 404, 404, 404] };

describe('reading a report', () => {
  it.each([
    ['reports.viewAll', READABLE],
    ['reports.review', READABLE],
    ['reports.write', HIDDEN],
  ])("follows the scope of %s for another author's report", async (privilege, expected) => {
    const { report, createUser } = await createReportWithPhoto();

    expect(await readReport(await createUser({ privileges: [privilege] }), report)).toEqual(expected);
  });

  it('is hidden from another organization', async () => {
    const { report } = await createReportWithPhoto();
    const { administrator } = await createTestOrganization();

    expect(await readReport(administrator, report)).toEqual(HIDDEN);
  });

  it('stays possible for an author who lost reports.write', async () => {
    const { report, technician, db, profileIds } = await createReportWithPhoto();
    await updateUser(db, technician.id, { profileId: profileIds.Requester });

    expect(await readReport(technician, report)).toEqual(READABLE);
    expect((await technician.get(`/reports/${report.id}`)).body.allowedActions).toEqual([]);
  });

  it("is limited to the client for an author who became a client's user", async () => {
    const { report, technician, db, createClient } = await createReportWithPhoto();
    await updateUser(db, technician.id, { clientId: (await createClient('X')).id });

    expect(await readReport(technician, report)).toEqual(HIDDEN);
  });
});

describe('writing a report', () => {
  it.each([['reports.viewAll'], ['reports.review']])(
    'refuses a new report with only %s',
    async (privilege) => {
      const { createUser } = await createTestOrganization();
      const caller = await createUser({ privileges: [privilege] });

      expect((await caller.put(`/reports/${randomUUID()}`, buildReport())).status).toBe(403);
    },
  );

  it('lets a holder of only reports.review correct a report', async () => {
    const { report, createUser } = await createReportWithPhoto();
    const reviewer = await createUser({ privileges: ['reports.review'] });

    expect((await editReport(reviewer, report, { title: 'Corrected' })).body.version).toBe(2);
  });

  it('refuses an edit and an upload by a reader who is neither author nor reviewer', async () => {
    const { report, createUser } = await createReportWithPhoto();
    const reader = await createUser({ privileges: ['reports.write', 'reports.viewAll'] });

    expect((await editReport(reader, report, { title: 'Changed' })).status).toBe(403);
    expect((await uploadPhoto(reader, report)).status).toBe(403);
  });

  it.each([
    ['author', ({ createDriver }) => createDriver()],
    ['organization', async () => (await createTestOrganization()).administrator],
  ])('answers 404 for the id of another %s and leaves the report as it is', async (_, createCaller) => {
    const testOrganization = await createReportWithPhoto();
    const { report, technician } = testOrganization;
    const caller = await createCaller(testOrganization);

    const responses = [
      await editReport(caller, report, { version: 0, title: 'Changed' }),
      await editReport(caller, report, { version: 1, title: 'Changed' }),
      await uploadPhoto(caller, report),
    ];

    expect(responses.map((response) => response.status)).toEqual([404, 404, 404]);
    expect((await technician.get(`/reports/${report.id}`)).body.version).toBe(1);
  });
});
