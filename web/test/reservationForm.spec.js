import { expect } from '@playwright/test';
import { createDispatchOrganization, listReservations } from '../../test/support/dispatchOrganization.js';
import { createReservation, DESTINATION, PICKUP } from '../../test/support/reservations.js';
import { expectNoSeriousAxeFindings, openConsole, test } from './support/fixtures.js';
import { chooseOption, fillDateTime, getPanel, openFilledForm } from './support/reservations.js';

async function typeAndChoose(page, text) {
  await page.keyboard.type(text);
  await expect(page.getByRole('option', { name: text }).first()).toHaveAttribute('data-combobox-selected');
  await page.keyboard.press('Enter');
}

test('a dispatcher books from another page by keyboard alone', async ({ page }) => {
  const { dispatcher, createVehicle } = await createDispatchOrganization();
  await createVehicle({ plate: 'AB 123' });
  await openConsole(page, dispatcher, '/addresses');

  await page.getByRole('button', { name: 'New reservation' }).press('Enter');
  await expect(page.getByRole('combobox', { name: 'Pickup address' })).toBeFocused();
  await typeAndChoose(page, PICKUP.address);
  await page.keyboard.press('Tab');
  await typeAndChoose(page, DESTINATION.address);
  await page.keyboard.press('Enter');

  await expect(getPanel(page)).toContainText('AB 123');
  await expect(getPanel(page)).toBeFocused();
  await expectNoSeriousAxeFindings(page);
});

test("a booking for a client's user takes their client and the organization's time zone", async ({
  page,
}) => {
  const { administrator, dispatcher, createUser } = await createDispatchOrganization({ mode: 'b2b' });
  const { id: clientId } = await administrator.api.post('/clients', { name: 'Nortec' });
  const requester = await createUser('Requester', { displayName: 'Clara Weiss', clientId });
  await page.emulateMedia({ colorScheme: 'dark' });
  await openConsole(page, dispatcher, '/reservations');

  const form = await openFilledForm(page);
  await chooseOption(page, 'Booked for', 'Clara');
  await expect(form.getByRole('combobox', { name: 'Client' })).toHaveValue('Nortec');
  await fillDateTime(form, 'Start', '01/06/2099', '00:30');
  await expectNoSeriousAxeFindings(page);
  await form.getByRole('button', { name: 'Create reservation' }).click();

  await expect(getPanel(page)).toContainText('Nortec');
  expect(await listReservations(dispatcher)).toMatchObject([
    { requesterId: requester.id, clientId, startAt: '2099-05-31T22:30:00.000Z' },
  ]);
});

test('an end before the start is refused under its field', async ({ page }) => {
  const { dispatcher } = await createDispatchOrganization();
  await openConsole(page, dispatcher, '/reservations');

  const form = await openFilledForm(page);
  await fillDateTime(form, 'Start', '01/06/2099', '10:00');
  await fillDateTime(form, 'End', '01/06/2099', '09:00');
  await form.getByRole('button', { name: 'Create reservation' }).click();

  await expect(form.getByLabel('End', { exact: true })).toHaveAccessibleDescription(
    'Must be after the start',
  );
  expect(await listReservations(dispatcher)).toEqual([]);
});

test('a start that is erased and typed again keeps the duration', async ({ page }) => {
  const { dispatcher } = await createDispatchOrganization();
  const reservation = await createReservation(dispatcher);
  await openConsole(page, dispatcher, `/reservations/${reservation.id}`);
  await getPanel(page).getByRole('button', { name: 'Edit' }).click();
  const form = page.getByRole('dialog');

  for (const text of ['', '01/06/0002']) await form.getByLabel('Start', { exact: true }).fill(text);
  await fillDateTime(form, 'Start', '01/06/2099', '10:00');

  await expect(form.getByLabel('End', { exact: true })).toHaveValue('01/06/2099');
  await expect(form.getByLabel('End, hours')).toHaveValue('11');
  await expect(form.getByLabel('End, minutes')).toHaveValue('00');
});

test('a start that is not a date is refused, and the previous one is not booked', async ({ page }) => {
  const { dispatcher } = await createDispatchOrganization();
  await openConsole(page, dispatcher, '/reservations');
  const startInput = (await openFilledForm(page)).getByLabel('Start', { exact: true });

  await startInput.fill('31/02/2099');
  await startInput.press('Enter');

  await expect(startInput).toHaveAttribute('aria-invalid', 'true');
  expect(await listReservations(dispatcher)).toEqual([]);
});

test('Escape closes a calendar and leaves its form open', async ({ page }) => {
  const { dispatcher } = await createDispatchOrganization();
  await openConsole(page, dispatcher, '/addresses');
  await page.getByRole('button', { name: 'New reservation' }).click();
  await page.getByLabel('Start', { exact: true }).click();
  await expect(page.getByRole('button', { name: 'Next month' })).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', { name: 'Next month' })).toBeHidden();
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('"No vehicle free" comes with its cause', async ({ page }) => {
  const { dispatcher, createVehicle } = await createDispatchOrganization();
  await createVehicle({ seats: 4 });
  await openConsole(page, dispatcher, '/reservations');

  const form = await openFilledForm(page);
  await form.getByLabel('Passengers').fill('6');
  await form.getByRole('button', { name: 'Create reservation' }).click();

  await expect(getPanel(page)).toContainText('No vehicle has enough seats');
  await expect(page.getByRole('row', { name: /Requested/ })).toContainText('No vehicle free');
});

test('a retry after a lost response creates one reservation', async ({ page, expectedConsoleErrors }) => {
  const { dispatcher } = await createDispatchOrganization();
  expectedConsoleErrors.push(/net::ERR_FAILED/);
  await openConsole(page, dispatcher, '/reservations');
  const form = await openFilledForm(page);
  await page.route('**/api/reservations', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await form.getByRole('button', { name: 'Create reservation' }).click();
  await expect(form).toContainText('The server can’t be reached');

  await form.getByLabel('Notes').fill('Gate B');
  await form.getByRole('button', { name: 'Create reservation' }).click();

  await expect(getPanel(page)).toContainText('Gate B');
  expect(await listReservations(dispatcher)).toHaveLength(1);
});

test("a version conflict keeps both people's changes", async ({ page }) => {
  const { administrator, dispatcher } = await createDispatchOrganization();
  const { id, version } = await createReservation(dispatcher);
  await openConsole(page, dispatcher, `/reservations/${id}`);
  await getPanel(page).getByRole('button', { name: 'Edit' }).click();
  const form = page.getByRole('dialog');
  await form.getByLabel('Notes').fill('Two suitcases');
  await administrator.api.patch(`/reservations/${id}`, { version, passengers: 4 });

  await form.getByRole('button', { name: 'Save changes' }).click();
  await expect(form.getByRole('alert')).toContainText('Passengers changed to “4”');
  await form.getByRole('button', { name: 'Save changes' }).click();

  await expect(form).toBeHidden();
  expect(await listReservations(dispatcher)).toMatchObject([{ notes: 'Two suitcases', passengers: 4 }]);
});
