import { expect } from '@playwright/test';
import { createTestOrganization } from '../../test/support/organization.js';
import { expectNoSeriousAxeFindings, openConsole, test } from './support/fixtures.js';

test('a fleet manager adds a vehicle', async ({ page }) => {
  const { administrator } = await createTestOrganization();
  await openConsole(page, administrator, '/fleet');

  await page.getByRole('button', { name: 'Add vehicle' }).first().click();
  const form = page.getByRole('dialog');
  await form.getByLabel('Plate').fill('AB-123-CD');
  await form.getByLabel('Make').fill('Citroën');
  await form.getByLabel('Model').fill('Jumpy');
  await form.getByLabel('Year').fill('2025');
  await form.getByLabel('Fuel').click();
  await page.getByRole('option', { name: 'Electric' }).click();
  await form.getByLabel('Mileage').fill('12 500');
  await expectNoSeriousAxeFindings(page);
  await form.getByRole('button', { name: 'Add vehicle' }).click();

  await expect(page.getByRole('row', { name: /AB-123-CD/ })).toContainText('12,500 km');
});

test('the filters and the open vehicle survive a reload', async ({ page }) => {
  const { administrator, createVehicle } = await createTestOrganization();
  await createVehicle({ plate: 'AA 1' });
  await createVehicle({ plate: 'BB 2', status: 'maintenance' });
  await openConsole(page, administrator, '/fleet');
  await page.getByRole('button', { name: 'Maintenance' }).click();
  await page.getByRole('link', { name: 'BB 2' }).click();

  await page.reload();

  await expect(page.getByRole('complementary')).toContainText('BB 2');
  await expect(page.getByRole('link', { name: 'AA 1' })).toBeHidden();
  await expectNoSeriousAxeFindings(page);
});

test('Next shows the rows after the first 50', async ({ page }) => {
  const { administrator, createVehicle } = await createTestOrganization();
  await Promise.all(Array.from({ length: 51 }, (_, index) => createVehicle({ plate: `V ${100 + index}` })));
  await openConsole(page, administrator, '/fleet');

  await page.getByRole('button', { name: 'Next' }).click();

  await expect(page.getByRole('table').getByRole('link')).toHaveText(['V 150']);
});
