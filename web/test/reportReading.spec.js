import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { createTestOrganization } from '../../test/support/organization.js';
import { createReport, editReport } from '../../test/support/reports.js';
import { expectNoSeriousAxeFindings, openConsole, test } from './support/fixtures.js';
import { createReportWithPhotos } from './support/reportPhotos.js';

async function createUsers() {
  const { createUser } = await createTestOrganization();
  const [technician, supervisor] = await Promise.all([createUser('Technician'), createUser('Supervisor')]);
  return { technician, supervisor, createUser };
}

test('a supervisor reads a report and its PDF, and has no control that writes', async ({ page }) => {
  const { technician, supervisor } = await createUsers();
  await createReport(technician, { mileageStartKm: 5000 });
  await openConsole(page, supervisor, '/reports');

  await page.getByRole('link', { name: 'Pump seal replaced' }).click();
  const panel = page.getByRole('complementary');
  const downloadPromise = page.waitForEvent('download');
  await panel.getByRole('button', { name: 'Download PDF' }).click();
  const download = await downloadPromise;

  expect(download.suggestedFilename()).toBe('2027-01-08-pump-seal-replaced.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
  await expect(panel).toContainText('Tested at 4 bar.');
  await expect(panel).toContainText('5,000 km');
  await expect(page.getByRole('button', { name: /^(New report|Edit|Correct|Approve)$/ })).toHaveCount(0);
  await expectNoSeriousAxeFindings(page);
});

test('the photo viewer works by keyboard and revokes its object URL', async ({ page }) => {
  const { technician, supervisor } = await createUsers();
  const report = await createReportWithPhotos(technician, 2);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.addInitScript(() => {
    const revokeObjectUrl = URL.revokeObjectURL;
    window.revokedUrls = [];
    URL.revokeObjectURL = (url) => {
      window.revokedUrls.push(url);
      revokeObjectUrl(url);
    };
  });
  await openConsole(page, supervisor, `/reports/${report.id}`);
  const firstThumbnail = page.getByRole('button', { name: 'Photo 1 of 2' });

  await firstThumbnail.press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  const image = page.getByRole('dialog').getByRole('img', { name: 'Photo 2 of 2' });
  await expect(image).toHaveJSProperty('naturalWidth', 1);
  await expectNoSeriousAxeFindings(page);
  const objectUrl = await image.getAttribute('src');
  await page.keyboard.press('Escape');

  await expect(firstThumbnail).toBeFocused();
  expect(await page.evaluate(() => window.revokedUrls)).toContain(objectUrl);
});

test('the type, author and approval filters narrow the table together', async ({ page }) => {
  const { technician, supervisor, createUser } = await createUsers();
  const dispatcher = await createUser('Dispatcher');
  await createReport(technician, { title: 'Leak', type: 'incident' });
  await createReport(technician, { title: 'Gate hours', type: 'note' });
  await createReport(dispatcher, { title: 'Flat tyre', type: 'incident' });
  const approvedReport = await createReport(technician, { title: 'Scratch', type: 'incident' });
  await dispatcher.api.post(`/reports/${approvedReport.id}/approve`, { version: 1 });
  await openConsole(page, supervisor, '/reports');

  await page.getByRole('button', { name: 'Incidents' }).click();
  await page.getByRole('button', { name: 'To review' }).click();
  await page.getByRole('combobox', { name: 'Author' }).click();
  await page.getByRole('option', { name: 'Test Technician' }).click();

  await expect(page.getByRole('table').getByRole('link')).toHaveText([/^Leak/]);
});

test('a version marks what it changed', async ({ page }) => {
  const { technician, supervisor } = await createUsers();
  const report = await createReport(technician);
  await editReport(technician, report.id, { body: 'Tested at 6 bar.' });
  await openConsole(page, supervisor, `/reports/${report.id}`);

  await page.getByRole('button', { name: 'Version 2 · Work done' }).click();

  await expect(page.getByRole('dialog').getByRole('mark')).toHaveText(['6']);
  await expectNoSeriousAxeFindings(page);
});
