import { expect } from '@playwright/test';
import { createDispatchOrganization } from '../../test/support/dispatchOrganization.js';
import { createReservation } from '../../test/support/reservations.js';
import { expectNoSeriousAxeFindings, openConsole, test } from './support/fixtures.js';
import { getPanel } from './support/reservations.js';

async function openSearch(page, user, text) {
  await openConsole(page, user, '/reservations');
  await expect(page.getByRole('table')).toBeVisible();
  await page.keyboard.press('Control+k');
  await page.keyboard.type(text);
}

test('Ctrl+K finds a plate and its trip, which the keyboard opens', async ({ page }) => {
  const { dispatcher, createVehicle } = await createDispatchOrganization();
  await createVehicle({ plate: 'AB-123-CD' });
  const { number } = await createReservation(dispatcher);

  await openSearch(page, dispatcher, 'ab123');
  await expect(page.getByRole('option')).toHaveText([/AB-123-CD/, new RegExp(`R-${number}`)]);
  await expectNoSeriousAxeFindings(page);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');

  await expect(getPanel(page)).toContainText(`Pickup R-${number}`);
});

test('Ctrl+K offers a requester no vehicle, person or section beyond their privileges', async ({ page }) => {
  const { createUser, createVehicle } = await createDispatchOrganization();
  await createVehicle({ plate: 'MAR 1' });
  const requester = await createUser('Requester');
  await createReservation(requester, { assignMode: 'manual', pickupAddress: 'Market square' });

  await openSearch(page, requester, 'ma');

  await expect(page.getByRole('option')).toHaveText([/Market square/]);
});
