import { expect } from '@playwright/test';
import { createTestOrganization } from '../../test/support/organization.js';
import { expectNoSeriousAxeFindings, openConsole, test } from './support/fixtures.js';

test('a dispatcher saves pasted coordinates, renames them and deletes them', async ({ page }) => {
  const { administrator } = await createTestOrganization();
  await openConsole(page, administrator, '/addresses');
  const form = page.getByRole('dialog');

  await page.getByRole('button', { name: 'Add address' }).first().click();
  await form.getByLabel('Name', { exact: true }).fill('Depot');
  await form.getByRole('combobox', { name: 'Address' }).fill('48.8443, 2.3743');
  await expect(page.getByRole('option', { name: 'Use these coordinates' })).toBeVisible();
  await expectNoSeriousAxeFindings(page);
  await page.keyboard.press('Enter');
  await form.getByLabel('Name of this place').fill('Gate B');
  await form.getByRole('button', { name: 'Add address' }).click();
  await expect(page.getByRole('row', { name: /Depot/ })).toContainText('Gate B48.84430, 2.37430');

  await page.getByRole('button', { name: 'Edit Depot' }).click();
  await form.getByLabel('Name', { exact: true }).fill('North depot');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Delete North depot' }).click();
  await form.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('heading', { name: 'No saved addresses yet' })).toBeVisible();
});
