import { expect } from '@playwright/test';
import { createTestOrganization } from '../../test/support/organization.js';
import { createReport, editReport, listReportVersions } from '../../test/support/reports.js';
import { createReservation } from '../../test/support/reservations.js';
import { expectNoSeriousAxeFindings, openConsole, test } from './support/fixtures.js';
import { buildPhotoFile, choosePhotoFiles } from './support/reportPhotos.js';

async function openNewReport(page) {
  const { createUser } = await createTestOrganization();
  const dispatcher = await createUser('Dispatcher');
  await openConsole(page, dispatcher, '/reports?new=1');
  const form = page.getByRole('dialog');
  await form.getByLabel('Title').fill('Leak');
  return { dispatcher, form };
}

/** A dispatcher saves a correction after the technician has changed the same report. */
async function causeConflict(page) {
  const { createUser } = await createTestOrganization();
  const [dispatcher, technician] = await Promise.all([createUser('Dispatcher'), createUser('Technician')]);
  const report = await createReport(technician);
  await openConsole(page, dispatcher, `/reports/${report.id}`);
  await page.getByRole('button', { name: 'Correct' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Work done').fill('Tested at 5 bar.');
  await editReport(technician, report.id, { body: 'Tested at 6 bar.' });
  await dialog.getByRole('button', { name: 'Save report' }).click();
  return { technician, report, dialog };
}

async function listReports(user) {
  return (await user.api.get('/reports')).items;
}

test('a dispatcher writes a report with photos on a trip, and approves it', async ({ page }) => {
  const { createUser, createVehicle } = await createTestOrganization();
  const [dispatcher] = await Promise.all([createUser('Dispatcher'), createUser('Driver'), createVehicle()]);
  const reservation = await createReservation(dispatcher);
  await openConsole(page, dispatcher, `/reports?new=1&reservationId=${reservation.id}`);

  const form = page.getByRole('dialog');
  await expect(form.getByLabel('Mileage at start')).toHaveValue('20000');
  await form.getByLabel('Title').fill('Leak');
  await choosePhotoFiles(page, [buildPhotoFile('a.png'), buildPhotoFile('b.png')]);
  await expect(form.getByRole('img', { name: 'Photo 2 of 2' })).toBeVisible();
  await expectNoSeriousAxeFindings(page);
  await form.getByRole('button', { name: 'Save report' }).click();
  const panel = page.getByRole('complementary');
  await panel.getByRole('button', { name: 'Approve' }).click();

  await expect(panel).toContainText('Approved by Test Dispatcher');
  await expect(panel.getByRole('img', { name: /^Photo/ })).toHaveCount(2);
  await panel.getByRole('link', { name: `R-${reservation.number}` }).click();
  await expect(page.getByRole('complementary').getByRole('link', { name: /^Leak/ })).toBeVisible();
});

test('each refused file says why', async ({ page }) => {
  const { form } = await openNewReport(page);

  await choosePhotoFiles(page, [
    { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('notes') },
    { ...buildPhotoFile('cut.png'), buffer: Buffer.from('not an image') },
    { ...buildPhotoFile('large.png'), buffer: Buffer.alloc(10_000_001) },
    ...Array.from({ length: 11 }, (_, index) => buildPhotoFile(`${index + 1}.png`)),
  ]);

  await expect(form.getByRole('alert').getByText(/\.(txt|png)/)).toHaveText([
    'notes.txt isn’t a JPEG, PNG or WebP photo.',
    'cut.png is damaged or incomplete.',
    'large.png is larger than 10 MB.',
    '11.png wasn’t added: a report holds at most 10 photos.',
  ]);
  await expect(form.getByRole('img', { name: /^Photo/ })).toHaveCount(10);
});

test('a failed upload keeps the text, and Retry completes one report', async ({
  page,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/ERR_FAILED/);
  const { dispatcher, form } = await openNewReport(page);
  await choosePhotoFiles(page, [buildPhotoFile('a.png')]);
  await expect(form.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
  await page.route('**/photos/*', (route) => route.abort(), { times: 1 });

  await form.getByRole('button', { name: 'Save report' }).click();
  await expect(form.getByRole('alert')).toContainText('a.png: The server can’t be reached');
  await expect(form.getByLabel('Title')).toHaveValue('Leak');
  await form.getByRole('button', { name: 'Retry' }).click();

  await expect(form).toBeHidden();
  expect(await listReports(dispatcher)).toMatchObject([{ title: 'Leak', version: 1, syncState: 'synced' }]);
});

test('an edit after a lost response is not a conflict', async ({ page, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(/ERR_FAILED/);
  const { dispatcher, form } = await openNewReport(page);
  await page.route('**/api/reports/*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await form.getByRole('button', { name: 'Save report' }).click();
  await expect(form.getByRole('alert')).toContainText('The server can’t be reached');

  await form.getByLabel('Title').fill('Oil leak');
  await form.getByRole('button', { name: 'Save report' }).click();

  await expect(form).toBeHidden();
  expect(await listReports(dispatcher)).toMatchObject([{ title: 'Oil leak' }]);
});

test('a kept correction can conflict again before it replaces the server’s copy', async ({ page }) => {
  const { technician, report, dialog } = await causeConflict(page);
  await expect(dialog.getByRole('mark')).toHaveText(['5', '6']);
  await expectNoSeriousAxeFindings(page);

  await editReport(technician, report.id, { body: 'Tested at 7 bar.' });
  await dialog.getByRole('button', { name: 'Keep my copy' }).click();
  await expect(dialog.getByRole('mark')).toHaveText(['5', '7']);
  await dialog.getByRole('button', { name: 'Keep my copy' }).click();

  await expect(dialog).toBeHidden();
  await expect(page.getByRole('complementary')).toContainText('Tested at 5 bar.');
});

test('keeping the server’s copy saves nothing', async ({ page }) => {
  const { technician, report, dialog } = await causeConflict(page);

  await dialog.getByRole('radio', { name: 'On the server' }).check();
  await dialog.getByRole('button', { name: 'Keep server copy' }).click();

  await expect(dialog).toBeHidden();
  await expect(page.getByRole('complementary')).toContainText('Tested at 6 bar.');
  expect(await listReportVersions(technician, report.id)).toHaveLength(2);
});

test('the browser’s Back asks before it discards a report', async ({ page }) => {
  const { administrator } = await createTestOrganization();
  await openConsole(page, administrator, '/fleet');
  await page.getByRole('link', { name: 'Reports' }).click();
  await page.getByRole('button', { name: 'New report' }).first().click();
  await page.getByLabel('Title').fill('Leak');

  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Title')).toHaveValue('Leak');
});
