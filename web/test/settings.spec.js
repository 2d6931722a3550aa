import { expect } from '@playwright/test';
import { createTestOrganization, TEST_PASSWORD } from '../../test/support/organization.js';
import { expectNoSeriousAxeFindings, openConsole, test } from './support/fixtures.js';

async function openSettings(page) {
  const { administrator } = await createTestOrganization();
  await openConsole(page, administrator, '/settings');
  return administrator;
}

test('French and dark survive a reload, and the account keeps the language', async ({ page }) => {
  const administrator = await openSettings(page);

  await page.getByText('Dark', { exact: true }).click();
  await page.getByText('Français').click();
  await expect.poll(async () => (await administrator.api.get('/me')).user.language).toBe('fr');
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Préférences' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', 'dark');
  await expectNoSeriousAxeFindings(page);
});

test('a new name shows in the header at once', async ({ page }) => {
  await openSettings(page);

  await page.getByRole('button', { name: 'Edit name and phone' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Nora Keller');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: 'Your account' })).toContainText('Nora');
});

test('changing the password needs the current one', async ({ page }) => {
  await openSettings(page);
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('New password').fill('another long password');
  await page.getByLabel('Current password').fill('a wrong password');
  await page.keyboard.press('Enter');
  await expect(page.getByText('This isn’t your current password')).toBeVisible();
  await expectNoSeriousAxeFindings(page);

  await page.getByLabel('Current password').fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');

  await expect(page.getByText('Password changed')).toBeVisible();
});

test('keeping positions for fewer days asks first', async ({ page }) => {
  await openSettings(page);
  await page.getByRole('button', { name: 'Edit organization' }).click();
  await page.getByLabel('Keep positions for').fill('30');
  await expectNoSeriousAxeFindings(page);
  await page.getByRole('button', { name: 'Save changes' }).click();

  await page
    .getByRole('dialog', { name: 'Delete older positions?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByRole('main')).toContainText('30 days');
});

test('Escape closes only the question above a form', async ({ page }) => {
  await openSettings(page);
  await page.getByRole('button', { name: 'Edit organization' }).click();
  await page.getByLabel('Keep positions for').fill('30');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog', { name: 'Delete older positions?' })).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toHaveCount(1);
  await expect(page.getByLabel('Keep positions for')).toHaveValue('30');
});
