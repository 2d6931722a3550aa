import { expect } from '@playwright/test';
import { createTestOrganization } from '../../test/support/organization.js';
import { buildJanuaryWindow, createReservation, createSeries } from '../../test/support/reservations.js';
import { expectNoSeriousAxeFindings, openConsole, test } from './support/fixtures.js';
import { getPanel } from './support/reservations.js';

const getBell = (page) => page.getByRole('button', { name: /^Notifications/ });
const getInbox = (page) => page.getByRole('dialog', { name: /^Notifications/ });

/** The organization has no vehicle, so each of the requester's bookings notifies the administrator. */
async function createOrganizationWithRequests(requestCount) {
  const { administrator, createUser } = await createTestOrganization();
  const requester = await createUser('Requester');
  for (let day = 1; day <= requestCount; day += 1)
    await createReservation(requester, buildJanuaryWindow(day));
  return { administrator, requester };
}

async function openInbox(page, user) {
  await openConsole(page, user, '/settings');
  await getBell(page).click();
  return getInbox(page);
}

test('a notification arrives live, and opening its trip marks it as read', async ({ page }) => {
  const { administrator, requester } = await createOrganizationWithRequests(0);
  const inbox = await openInbox(page, administrator);
  await expect(inbox).toContainText('No notifications yet');

  await createReservation(requester);
  await expect(getBell(page)).toHaveAccessibleName('Notifications, 1 unread');
  await expectNoSeriousAxeFindings(page);
  await inbox.getByRole('link', { name: 'Request R-1001 needs a vehicle' }).click();

  await expect(getPanel(page)).toContainText('R-1001');
  await expect(getBell(page)).toHaveAccessibleName('Notifications');
});

test("a series is one notification that opens the series' trips", async ({ page }) => {
  const { administrator, requester } = await createOrganizationWithRequests(1);
  await createSeries(requester);
  const inbox = await openInbox(page, administrator);

  await inbox.getByRole('link', { name: '5 requests need a vehicle' }).click();

  await expect(page.getByRole('main')).toContainText('R-1006');
  await expect(page.getByRole('main')).not.toContainText('R-1001');
});

test('the inbox pages, and marks one or all as read by keyboard', async ({ page }) => {
  const { administrator } = await createOrganizationWithRequests(21);
  await page.emulateMedia({ colorScheme: 'dark' });
  const inbox = await openInbox(page, administrator);
  await inbox.getByRole('button', { name: 'Show more' }).click();
  await expect(inbox.getByRole('listitem')).toHaveCount(21);
  await expectNoSeriousAxeFindings(page);

  await inbox.getByRole('button', { name: 'Unread' }).press('Enter');
  await inbox.getByRole('button', { name: 'Mark as read' }).first().press('Enter');
  await expect(getBell(page)).toHaveAccessibleName('Notifications, 20 unread');
  await inbox.getByRole('button', { name: 'Mark all as read' }).press('Enter');
  await expect(inbox).toContainText('You’re all caught up');
  await page.keyboard.press('Escape');

  await expect(getBell(page)).toBeFocused();
});

test('an inbox that fails to load offers Retry', async ({ page, expectedConsoleErrors }) => {
  const { administrator } = await createOrganizationWithRequests(1);
  expectedConsoleErrors.push(/ERR_FAILED/);
  await page.route(/\/api\/notifications\?/, (route) => route.abort());
  const inbox = await openInbox(page, administrator);
  await expect(inbox.getByRole('button', { name: 'Retry' })).toBeVisible();

  await page.unrouteAll();
  await inbox.getByRole('button', { name: 'Retry' }).click();

  await expect(inbox.getByRole('listitem')).toHaveCount(1);
});

test('e-mails are on by default, and Settings switches them off', async ({ page }) => {
  const { administrator } = await createTestOrganization();
  await openConsole(page, administrator, '/settings');
  const emailSwitch = page.getByRole('switch', { name: 'Notifications by e-mail' });
  await expect(emailSwitch).toBeChecked();

  await emailSwitch.press('Space');

  await expect.poll(async () => (await administrator.api.get('/me')).user.emailNotifications).toBe(false);
  await expect(emailSwitch).not.toBeChecked();
});
