import { expect } from '@playwright/test';
import { createTestOrganization } from '../../test/support/organization.js';
import { createReservation } from '../../test/support/reservations.js';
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
  await page.getByRole('button', { name: 'Maintenance', exact: true }).click();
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

test('a supervisor finds the vehicles that are due, and has no control that writes', async ({ page }) => {
  const { createUser, createVehicle } = await createTestOrganization();
  await createVehicle({ plate: 'AA 1' });
  await createVehicle({ plate: 'BB 2', insuranceExpiry: '2020-01-01', position: { lat: 48.85, lng: 2.35 } });
  await page.emulateMedia({ colorScheme: 'dark' });
  await openConsole(page, await createUser('Supervisor'), '/fleet');

  await page.getByRole('button', { name: 'Due soon' }).click();
  await expect(page.getByRole('table').getByRole('link')).toHaveText(['BB 2']);
  await page.getByRole('link', { name: 'BB 2' }).click();

  await expect(page.getByRole('complementary')).toContainText('Insurance expired');
  await expect(page.getByRole('link', { name: 'Show on the live map' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Add vehicle|Edit|To maintenance|Retire)$/ })).toHaveCount(
    0,
  );
  await expectNoSeriousAxeFindings(page);
});

test('an edit keeps what someone else changed while the form was open', async ({ page }) => {
  const { administrator, createVehicle } = await createTestOrganization();
  const vehicle = await createVehicle();
  await openConsole(page, administrator, `/fleet/${vehicle.id}`);
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('dialog').getByLabel('Model').fill('Master');
  await administrator.api.patch(`/vehicles/${vehicle.id}`, { mileageKm: 21_000 });

  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('complementary')).toContainText(/Renault Master.*21,000 km/);
});

test('maintenance offers to reassign the trips, and names the one that found nothing', async ({ page }) => {
  const { createUser, createVehicle } = await createTestOrganization();
  const [dispatcher] = await Promise.all([createUser('Dispatcher'), createUser('Driver')]);
  const van = await createVehicle({ seats: 9 });
  await createReservation(dispatcher, { passengers: 2 });
  await createReservation(dispatcher, { passengers: 7, startsInMinutes: 300 });
  await createVehicle({ plate: 'CAR 5', seats: 5 });
  await openConsole(page, dispatcher, `/fleet/${van.id}`);

  await page.getByRole('button', { name: 'To maintenance' }).click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('TS 1 can no longer take 2 trips');
  await expectNoSeriousAxeFindings(page);
  await dialog.getByRole('button', { name: 'Reassign all' }).click();

  await expect(dialog.getByRole('region', { name: 'Reassigned' })).toContainText('CAR 5');
  await expect(dialog.getByRole('region', { name: 'Nothing free' })).toContainText('enough seats');
});
