import { expect } from '@playwright/test';
import { getLocalDate } from '@redlane/common/format/calendar.js';
import { createTestOrganization } from '../../test/support/organization.js';
import { createReservation } from '../../test/support/reservations.js';
import { expectNoSeriousAxeFindings, openConsole, test } from './support/fixtures.js';

test('an absence shows its trips, which can be reassigned later', async ({ page }) => {
  const { organization, createUser, createVehicle } = await createTestOrganization();
  const [dispatcher] = await Promise.all([createUser('Dispatcher'), createUser('Driver'), createVehicle()]);
  const { startAt } = await createReservation(dispatcher, { startsInMinutes: 3000 });
  await createUser('Driver', { displayName: 'Sam Spare' });
  await openConsole(page, dispatcher, '/absences');
  const dialog = page.getByRole('dialog');

  await page.getByRole('button', { name: 'Add absence' }).first().click();
  await dialog.getByRole('combobox', { name: 'Driver' }).click();
  await page.getByRole('option', { name: 'Test Driver' }).click();
  await dialog.getByLabel('First day').fill(getLocalDate(startAt, organization.timeZone));
  await expectNoSeriousAxeFindings(page);
  await dialog.getByRole('button', { name: 'Add absence' }).click();
  await dialog.getByRole('button', { name: 'Later' }).click();
  await page.getByRole('button', { name: 'Reassign 1 trip' }).click();
  await dialog.getByRole('button', { name: 'Reassign all' }).click();

  await expect(dialog.getByRole('region', { name: 'Reassigned' })).toContainText('Sam Spare');
});

test('a dispatcher deletes an absence', async ({ page }) => {
  const { createUser } = await createTestOrganization();
  const [dispatcher, driver] = await Promise.all([createUser('Dispatcher'), createUser('Driver')]);
  await dispatcher.api.post('/absences', {
    driverId: driver.id,
    fromDate: '2099-07-01',
    toDate: '2099-07-03',
  });
  await page.emulateMedia({ colorScheme: 'dark' });
  await openConsole(page, dispatcher, '/absences');
  await expect(page.getByRole('row', { name: 'Test Driver' })).toContainText('3 days');
  await expectNoSeriousAxeFindings(page);

  await page.getByRole('button', { name: 'Delete the absence of Test Driver' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('heading', { name: 'No absence planned' })).toBeVisible();
});
