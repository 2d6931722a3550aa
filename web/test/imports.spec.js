import { expect } from '@playwright/test';
import { createEmail, createTestOrganization } from '../../test/support/organization.js';
import { expectNoSeriousAxeFindings, openConsole, test } from './support/fixtures.js';

const HEADER = 'Plate,Make,Model,Year,Fuel,Seats,Mileage';

function buildVehicleLine(plate) {
  return `${plate},Citroën,Jumpy,2024,Diesel,9,12500`;
}

/** Opens the dialog with the page's last Import button, which is the empty state's when there is one. */
async function chooseFile(page, lines, encoding = 'utf8') {
  await page
    .getByRole('button', { name: /^Import/ })
    .last()
    .click();
  const dialog = page.getByRole('dialog', { name: /^Import/ });
  const buffer = Buffer.from(lines.join('\r\n'), encoding);
  await dialog.locator('input[type=file]').setInputFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
  return dialog;
}

async function selectOption(page, label, optionName) {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: optionName }).click();
}

test('a fleet manager matches a column, sets a default, sees the errors and imports', async ({ page }) => {
  const { administrator } = await createTestOrganization();
  await openConsole(page, administrator, '/fleet');
  await expect(page.getByText('No vehicles yet')).toBeVisible();
  const dialog = await chooseFile(page, [
    'Tag;Marque;Modèle;Année;Places;Kilométrage',
    'AB-123;Citroën;Jumpy;2024;9;12 500',
    'ab 123;Ford;Ka;2020;4;100',
  ]);

  await expect(dialog.getByRole('button', { name: 'Review rows' })).toBeDisabled();
  await expectNoSeriousAxeFindings(page);
  await selectOption(page, 'Column for Plate', 'A · Tag');
  await selectOption(page, 'Default for Fuel', 'Electric');
  await dialog.getByRole('button', { name: 'Review rows' }).click();
  await expect(dialog.getByRole('row', { name: /ab 123/ })).toContainText('Already in row 2');
  await expectNoSeriousAxeFindings(page);
  await dialog.getByRole('button', { name: 'Import 1 vehicle' }).click();
  await expect(dialog.getByText('1 vehicle imported')).toBeVisible();
  await dialog.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('row', { name: /AB-123/ })).toContainText('12,500 km');
});

test('the user settles an ambiguous date and sees the change, in dark', async ({ page }) => {
  const { administrator, createVehicle } = await createTestOrganization();
  await createVehicle({ plate: 'AA 1' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await openConsole(page, administrator, '/fleet');
  const dialog = await chooseFile(page, ['Plate,Next service', 'AA 1,03/04/2031']);
  await dialog.getByRole('button', { name: 'Review rows' }).click();
  await expect(dialog.getByText('Which comes first in 03/04/2031 (row 2)?')).toBeVisible();
  await expectNoSeriousAxeFindings(page);

  await dialog.getByRole('radio', { name: /Month first/ }).click();

  await expect(dialog.getByRole('row', { name: /AA 1/ })).toContainText('4 Mar 2031');
  await expectNoSeriousAxeFindings(page);
});

test('thousands of errors are paged and can be narrowed to one kind', async ({ page }) => {
  const { administrator } = await createTestOrganization();
  await openConsole(page, administrator, '/fleet');
  const dialog = await chooseFile(page, [HEADER, ...[...Array(3000).fill('A1'), ''].map(buildVehicleLine)]);
  await dialog.getByRole('button', { name: 'Review rows' }).click();
  await expect(dialog.getByRole('rowheader')).toHaveCount(50);

  await selectOption(page, 'Kind of problem', 'Plate · Empty (1)');

  await expect(dialog.getByRole('rowheader')).toHaveText(['3002']);
});

test('a file that is not UTF-8 is refused with the fix', async ({ page }) => {
  const { administrator } = await createTestOrganization();
  await openConsole(page, administrator, '/fleet');

  const dialog = await chooseFile(page, [HEADER, buildVehicleLine('A1')], 'latin1');

  await expect(dialog.getByRole('alert')).toContainText('CSV UTF-8');
  await expectNoSeriousAxeFindings(page);
});

test('the template is downloaded', async ({ page }) => {
  const { administrator } = await createTestOrganization();
  await openConsole(page, administrator, '/users');
  await page.getByRole('button', { name: 'Import', exact: true }).click();

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Excel template' }).click();

  expect((await downloadPromise).suggestedFilename()).toBe('users-import.xlsx');
});

test('a user is imported without an invite, and invited later', async ({ page }) => {
  const { administrator } = await createTestOrganization();
  await openConsole(page, administrator, '/users');
  const dialog = await chooseFile(page, ['First name,Last name,E-mail', `Ana,Silva,${createEmail()}`]);
  await selectOption(page, 'Default for Profile', 'Driver');
  await dialog.getByRole('button', { name: 'Review rows' }).click();
  await expect(dialog.getByRole('checkbox', { name: /E-mail an invite/ })).not.toBeChecked();
  await dialog.getByRole('button', { name: 'Import 1 user' }).click();
  await expect(dialog.getByText('1 person has no invite yet')).toBeVisible();
  await expectNoSeriousAxeFindings(page);
  await dialog.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('link', { name: /Ana Silva/ }).click();
  await page.getByRole('button', { name: 'Send invite' }).click();

  await expect(page.getByText('Invite not accepted yet')).toBeVisible();
});
