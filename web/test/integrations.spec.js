import { expect } from '@playwright/test';
import { listenAsReceiver } from '../../server/test/integrations/receiver.js';
import { createTestOrganization } from '../../test/support/organization.js';
import { expectNoSeriousAxeFindings, openConsole, test } from './support/fixtures.js';

async function openIntegrations(page, url) {
  const { administrator } = await createTestOrganization();
  await openConsole(page, administrator, url);
}

/** Returns the key's token, with its dialog still open. */
async function createApiKey(page) {
  await page.getByRole('button', { name: 'New API key' }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Payroll');
  await page.getByRole('combobox', { name: 'Profile' }).click();
  await page.getByRole('option', { name: /^Dispatcher/ }).click();
  await page.getByRole('button', { name: 'Create key' }).click();
  return page.getByRole('textbox', { name: 'API key' }).inputValue();
}

async function createWebhook(page, url) {
  await page.getByRole('button', { name: 'New webhook' }).first().click();
  await page.getByRole('textbox', { name: 'URL' }).fill(url);
  await page.getByRole('checkbox', { name: 'Reservations' }).check();
  await expectNoSeriousAxeFindings(page);
  await page.getByRole('button', { name: 'Add webhook' }).click();
  await expect(page.getByRole('textbox', { name: 'Signing secret' })).toHaveValue(/^whsec_/);
  await page.getByRole('button', { name: 'Done' }).click();
}

test('an administrator copies a new API key and revokes it', async ({ page, context, request }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openIntegrations(page, '/integrations');
  const token = await createApiKey(page);
  const getKeyStatus = async () =>
    (await request.get('/api/me', { headers: { Authorization: `Bearer ${token}` } })).status();

  await page.getByRole('button', { name: 'Copy' }).click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(token);
  await expectNoSeriousAxeFindings(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('row', { name: /Payroll/ })).toContainText('Dispatcher');
  await expectNoSeriousAxeFindings(page);
  expect(await getKeyStatus()).toBe(200);

  await page.getByRole('button', { name: 'Revoke Payroll' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();

  await expect(page.getByRole('heading', { name: 'No API keys yet' })).toBeVisible();
  expect(await getKeyStatus()).toBe(401);
});

test('the activity log names the key that made a change', async ({ page, request }) => {
  await openIntegrations(page, '/integrations');
  const token = await createApiKey(page);

  await request.post('/api/saved-addresses', {
    headers: { Authorization: `Bearer ${token}` },
    data: { name: 'Depot', address: '1 Quai Nord', lat: 48.8, lng: 2.3 },
  });
  await page.goto('/activity');

  await expect(page.getByRole('row', { name: /Address saved/ })).toContainText('through the key Payroll');
});

test('the API reference authorizes with a key and runs a call', async ({ page }) => {
  await openIntegrations(page, '/integrations');
  const token = await createApiKey(page);

  await page.goto('/api/docs');
  await page.getByRole('button', { name: 'Authorize', exact: true }).click();
  await page.locator('.modal-ux').getByRole('textbox').fill(token);
  await page.getByRole('button', { name: 'Apply credentials' }).click();
  await page.getByRole('button', { name: 'Close', exact: true }).first().click();
  await page.getByText("Get the caller's user, organization and privileges").click();
  await page.getByRole('button', { name: 'Try it out' }).click();
  await page.getByRole('button', { name: 'Execute' }).click();

  await expect(page.locator('.live-responses-table')).toContainText('reservations.assign');
});

test('a failed test delivery shows its cause, and a resend delivers it', async ({ page }) => {
  const receiver = await listenAsReceiver();
  receiver.setStatus(500);
  await page.emulateMedia({ colorScheme: 'dark' });
  await openIntegrations(page, '/integrations?tab=webhooks');
  await createWebhook(page, receiver.url);
  const row = page.getByRole('row', { name: /webhook\.test/ });

  await page.getByRole('button', { name: 'Send test' }).first().click();
  await expect(row).toContainText('Error · HTTP 500');
  await row.getByRole('link').click();
  await expect(page.getByText('The receiving system answered with an error.')).toBeVisible();
  await expectNoSeriousAxeFindings(page);
  receiver.setStatus(204);
  await page.getByRole('button', { name: 'Resend' }).press('Enter');

  await expect(row).toContainText('2 attemptsDelivered');
  receiver.close();
});

test('an administrator edits, pauses and deletes a webhook', async ({ page }) => {
  await openIntegrations(page, '/integrations?tab=webhooks');
  await createWebhook(page, 'https://receiver.invalid/events');

  async function confirmMenuAction(name) {
    await page.getByRole('button', { name: 'More actions' }).click();
    await page.getByRole('menuitem', { name }).click();
    await page.getByRole('dialog').getByRole('button', { name }).click();
  }

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Billing');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Billing' })).toBeVisible();
  await confirmMenuAction('Pause');
  await expect(page.getByText('This webhook is paused.')).toBeVisible();
  await confirmMenuAction('Delete');

  await expect(page.getByRole('heading', { name: 'No webhooks yet' })).toBeVisible();
});
