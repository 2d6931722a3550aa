import { expect } from '@playwright/test';
import { createTestOrganization } from '../../test/support/organization.js';
import { buildJanuaryWindow, createReservation, PICKUP } from '../../test/support/reservations.js';
import { createStartedTrip } from '../../test/support/startedTrip.js';
import { expectNoSeriousAxeFindings, openConsole, test } from './support/fixtures.js';

const JANUARY_URL = '/statistics?fromDate=2040-01-01&toDate=2040-01-07';

const getTile = (page, name) => page.getByRole('group', { name, exact: true });
const getUtcDate = (dayOffset) => new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10);
const getFirstCells = (page) => page.locator('tbody td:first-child');

/** From yesterday to tomorrow, so that it holds a trip of the next minutes in any time zone. */
function buildCurrentUrl() {
  return `/statistics?fromDate=${getUtcDate(-1)}&toDate=${getUtcDate(1)}`;
}

async function createCompletedTrip() {
  const fixture = await createStartedTrip();
  await fixture.sendPings([PICKUP, { ...PICKUP, lat: PICKUP.lat + 0.002 }]);
  await fixture.driver.api.post(`/reservations/${fixture.reservationId}/complete`, {});
  return fixture;
}

test('a supervisor reads the figures as tiles, charts and tables', async ({ page }) => {
  const { createUser } = await createCompletedTrip();

  await openConsole(page, await createUser('Supervisor'), buildCurrentUrl());

  await expect(getTile(page, 'Trips')).toHaveText('Trips1');
  await expect(getTile(page, 'Distance')).toContainText('0.2 km');
  await expect(getTile(page, 'On-time starts')).toContainText('100%');
  await expect(page.getByRole('application', { name: 'Trips per day' })).toBeVisible();
  await expectNoSeriousAxeFindings(page);

  await page.getByRole('button', { name: 'Table of Trips per day' }).click();

  await expect(page.getByRole('region', { name: 'By day' }).getByRole('row')).toHaveCount(4);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectNoSeriousAxeFindings(page);
});

test('the vehicle table is sorted by a column and searched', async ({ page }) => {
  const { administrator, createVehicle } = await createCompletedTrip();
  await createVehicle({ plate: 'AB 2' });
  await openConsole(page, administrator, buildCurrentUrl());
  await expect(getFirstCells(page)).toContainText(['TS 1', 'AB 2']);

  await page.getByRole('button', { name: 'Vehicle', exact: true }).click();
  await expect(getFirstCells(page)).toContainText(['AB 2', 'TS 1']);

  await page.getByRole('searchbox', { name: 'Search plate, make or model' }).fill('ts1');
  await expect(getFirstCells(page)).toHaveText([/TS 1/]);
});

test('a custom period is checked, then kept in the URL', async ({ page }) => {
  const { administrator } = await createTestOrganization();
  await createReservation(administrator, buildJanuaryWindow(2));
  await openConsole(page, administrator, '/statistics?period=unknown&fromDate=soon');
  await expect(page.getByText('No reservations in this period')).toBeVisible();

  await page.getByRole('button', { name: 'Period: Last 30 days' }).click();
  await page.getByLabel('Last day').fill('07/01/2040');
  await page.getByRole('button', { name: 'Show this period' }).click();
  await expect(page.getByText('Choose 5 years at most')).toBeVisible();
  await expectNoSeriousAxeFindings(page);
  await page.getByLabel('First day').fill('01/01/2040');
  await page.getByRole('button', { name: 'Show this period' }).click();

  await expect(page).toHaveURL(JANUARY_URL);
  await expect(getTile(page, 'Reservations')).toHaveText('Reservations1');
  await expect(getTile(page, 'On-time starts')).toHaveText('On-time starts–');
});

test('the figures are narrowed to one client', async ({ page }) => {
  const { administrator } = await createTestOrganization({ mode: 'b2b' });
  const { id: clientId } = await administrator.api.post('/clients', { name: 'Nortec' });
  await createReservation(administrator, { ...buildJanuaryWindow(2), clientId });
  await createReservation(administrator, buildJanuaryWindow(3));
  await openConsole(page, administrator, JANUARY_URL);
  await expect(getFirstCells(page)).toHaveText(['Nortec', 'No client']);

  await page.getByLabel('Client', { exact: true }).click();
  await page.getByRole('option', { name: 'Nortec' }).click();

  await expect(getTile(page, 'Reservations')).toHaveText('Reservations1');
});

test('a tile shows the change from the previous period', async ({ page }) => {
  const { administrator } = await createTestOrganization();
  const currentWindow = { startsInMinutes: 0 };
  const windows = [buildJanuaryWindow(2), buildJanuaryWindow(3), ...Array(3).fill(currentWindow)];
  for (const values of windows) await createReservation(administrator, values);
  // The API books nothing in the past, so January 2040 answers for the previous period.
  await page.route(
    ({ pathname, searchParams }) =>
      pathname === '/api/statistics' && searchParams.get('toDate') < getUtcDate(-2),
    (route) => route.continue({ url: new URL(`/api${JANUARY_URL}`, route.request().url()).href }),
  );

  await openConsole(page, administrator, '/statistics?period=last7Days');

  await expect(getTile(page, 'Reservations')).toContainText('3+50%');
});
