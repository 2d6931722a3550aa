import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { uploadPhoto } from '@redlane/common/api/reports';
import { createTestDevice } from '../support/device';
import { TEST_JPEG } from '../support/device/photos';
import { pressBackButton, tapControl, typeInto } from '../support/gestures';
import { createTestOrganization } from '../support/organization';
import { openReportList, startReport, takePhoto } from '../support/reportForm';
import { createReport, editReport } from '../support/reports';

/** Opens a technician's report "Leak", with two photos, as a user of the named profile. */
async function openReportAs(profileName) {
  const { createUser } = await createTestOrganization();
  const author = await createUser('Technician');
  const user = await createUser(profileName);
  const report = await createReport(author, { title: 'Leak', photoIds: [randomUUID(), randomUUID()] });
  for (const photoId of report.photoIds) await uploadPhoto(author.api, report.id, photoId, TEST_JPEG);
  const phone = await openReportList(user);
  await tapControl(/Leak/);
  await screen.findByText('Tested at 4 bar.');
  return { author, report, ...phone };
}

async function openListWithTwoReports() {
  const { administrator } = await createTestOrganization();
  await createReport(administrator, { title: 'Pump repaired' });
  await createReport(administrator, { title: 'Gate closes early', type: 'note' });
  return openReportList(administrator);
}

async function waitForTextRemoval(text) {
  await waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

describe('the report list', () => {
  it('filters by type', async () => {
    await openListWithTwoReports();

    await tapControl('Notes');

    await waitForTextRemoval('Pump repaired');
    expect(await screen.findByText('Gate closes early')).toBeVisible();
  });

  it('offers to clear filters that match nothing', async () => {
    await openListWithTwoReports();
    await tapControl('Filters');
    await tapControl('Approved', 'radio');
    await tapControl('Show reports');
    await screen.findByText('No match');

    await tapControl('Clear filters');

    expect(await screen.findByText('Pump repaired')).toBeVisible();
  });

  it('keeps a report that synced just before the connection was lost', async () => {
    const phone = await openListWithTwoReports();
    await startReport('Leak');
    phone.network.setFault('loseRequest', { pattern: /^GET/ });
    await tapControl('Save report');
    await waitFor(() => expect(screen.getAllByText('Synced')).toHaveLength(3));

    phone.goOffline();
    await phone.restart();
    await tapControl('Reports');

    expect(await screen.findByRole('button', { name: /Leak.*Synced/ })).toBeVisible();
  });
});

describe("a report's detail", () => {
  it('is read-only for a supervisor', async () => {
    await openReportAs('Supervisor');

    expect(screen.queryByRole('button', { name: /Correct|Edit|Approve report/ })).toBeNull();
  });

  it('pages through the photos', async () => {
    await openReportAs('Supervisor');
    await tapControl('Photo 1 of 2');

    await tapControl('Next photo');

    expect(await screen.findByText('Photo 2 of 2')).toBeVisible();
  });

  it('shares the PDF', async () => {
    const { device } = await openReportAs('Supervisor');

    await tapControl('Share PDF');

    await waitFor(() => expect(device.sharePdf).toHaveBeenCalled());
    const [{ bytes, fileName }] = device.sharePdf.mock.lastCall;
    expect([fileName, Buffer.from(bytes).toString('latin1', 0, 4)]).toEqual(['2027-01-08-leak.pdf', '%PDF']);
  });

  it("gives the server's reason when the PDF fails", async () => {
    const { network } = await openReportAs('Supervisor');
    network.setFault('serverError', { pattern: /pdf/ });

    await tapControl('Share PDF');

    expect(await screen.findByText(/The server had a problem/)).toBeOnTheScreen();
  });

  it('is approved by a reviewer', async () => {
    await openReportAs('Dispatcher');

    await tapControl('Approve report');

    expect(await screen.findByText('Approved by Test Dispatcher')).toBeVisible();
  });

  it('shows the newer version instead of approving one that the reviewer has not read', async () => {
    const { author, report } = await openReportAs('Dispatcher');
    await editReport(author, report.id, { body: 'Tested at 6 bar.' });

    await tapControl('Approve report');

    expect(await screen.findByText('Tested at 6 bar.')).toBeVisible();
    expect((await author.api.get(`/reports/${report.id}`)).approval).toBeNull();
  });

  it('keeps the earlier version after a correction', async () => {
    await openReportAs('Dispatcher');
    await tapControl('Correct');
    await typeInto('Work done', 'Tested at 6 bar.');
    await tapControl('Save report');
    await screen.findByText('Version 2 · Work done');

    await tapControl(/Version 1/);

    expect(await screen.findByText('Tested at 4 bar.')).toBeVisible();
  });
});

describe('the Sync screen', () => {
  it('lists what is waiting, and sends it on Sync now', async () => {
    const { network } = await openListWithTwoReports();
    network.setFault('serverError', { pattern: /photos/ });
    await startReport('Leak');
    await takePhoto(1);
    await tapControl('Save report');
    await tapControl('Details');
    await screen.findByRole('button', { name: /Leak.*1 photo/ });
    network.clearFault();

    await tapControl('Sync now');

    expect(await screen.findByText('Everything is synced')).toBeVisible();
  });

  it('counts unreadable entries', async () => {
    const technician = await (await createTestOrganization()).createUser('Technician');
    const device = createTestDevice();
    await device.storage.setItem(`user:${technician.id}:report:${randomUUID()}`, '{');
    await openReportList(technician, { device });

    await tapControl('Details');

    await screen.findByText('Nothing is waiting');
    expect(screen.getByText('1 saved report can’t be read')).toBeVisible();
  });

  it('discards a refused report on request', async () => {
    const { administrator, createUser } = await createTestOrganization();
    const technician = await createUser('Technician');
    await openReportList(technician);
    await startReport('Leak');
    await administrator.api.patch(`/profiles/${technician.profileId}`, { privileges: [] });
    await tapControl('Save report');
    await screen.findByText('You no longer have access to this action.');
    await pressBackButton();
    await tapControl('Pending reports');

    await tapControl('Discard');

    expect(await screen.findByText('Nothing is waiting')).toBeVisible();
  });
});
