import { expect } from '@playwright/test';
import { createTestOrganization, TEST_PASSWORD } from '../../test/support/organization.js';
import { openConsole, test } from './support/fixtures.js';
import { buildPhotoFile, choosePhotoFiles } from './support/reportPhotos.js';

async function signIn(page, { email }) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.locator('input[type=password]').fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
}

/** A dispatcher submits a new report with a photo after their session has ended. */
async function interruptReport(page) {
  const { administrator, createUser } = await createTestOrganization();
  const dispatcher = await createUser('Dispatcher');
  await openConsole(page, dispatcher, '/reports?new=1');
  await page.getByLabel('Title').fill('Leak');
  await choosePhotoFiles(page, [buildPhotoFile('a.png')]);
  await page.route(
    '**/api/reports/*',
    async (route) => {
      await dispatcher.api.post('/auth/sign-out');
      await route.continue();
    },
    { times: 1 },
  );
  await page.getByRole('button', { name: 'Save report' }).click();
  await expect(page).toHaveURL(/sign-in/);
  return { administrator, dispatcher };
}

test('a report that an ended session interrupted is restored after sign-in, once', async ({ page }) => {
  const { dispatcher } = await interruptReport(page);

  await signIn(page, dispatcher);

  await expect(page.getByRole('dialog')).toContainText('Add the new photos again.');
  await expect(page.getByLabel('Title')).toHaveValue('Leak');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save report' }).click();
  await expect(page.getByRole('complementary', { name: 'Leak' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('complementary', { name: 'Leak' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an interrupted report is hidden from the next user', async ({ page }) => {
  const { administrator } = await interruptReport(page);

  await signIn(page, administrator);

  await expect(page.getByLabel('Title')).toHaveValue('');
});

test('the browser’s Back asks before it discards the header’s form, then closes it', async ({ page }) => {
  const { administrator } = await createTestOrganization();
  await openConsole(page, administrator, '/fleet');
  await page.getByRole('link', { name: 'Reports' }).click();
  await page.getByRole('button', { name: 'New reservation' }).click();
  await page.getByLabel('Notes').fill('Two suitcases');

  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page).toHaveURL('/fleet');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
