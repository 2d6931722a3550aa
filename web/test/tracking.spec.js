import { expect } from '@playwright/test';
import { createAssignedTrip } from '../../test/support/assignedTrip.js';
import { DESTINATION, PICKUP } from '../../test/support/reservations.js';
import { createStartedTrip } from '../../test/support/startedTrip.js';
import { expectNoSeriousAxeFindings, openConsole, test } from './support/fixtures.js';
import { getPanel } from './support/reservations.js';

const POLL_INTERVAL_MS = 30_000;
const AWAY_FROM_PICKUP = { lat: PICKUP.lat + 0.02, lng: PICKUP.lng };

const getHeadline = (page) => page.getByRole('heading', { level: 1 });
const getVehicleMarker = (page) => page.locator('.maplibregl-marker').getByLabel('TS 1');

/** Opens a new link on a small phone. */
async function openTrackingPage(page, requester, reservationId) {
  const { token } = await requester.api.post(`/reservations/${reservationId}/tracking-link`);
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto(`/track#${token}`);
  await expect(page.getByRole('main')).toContainText(PICKUP.address);
}

test('a passenger follows the vehicle to the pickup and on to the destination', async ({ page }) => {
  const { requester, reservationId, sendPings } = await createStartedTrip();
  await sendPings([AWAY_FROM_PICKUP]);
  await page.clock.install();
  await openTrackingPage(page, requester, reservationId);
  await expect(page.getByRole('main')).toContainText(/Marco is heading to the pickup.*At pickup about/);
  await expect(getVehicleMarker(page)).toBeInViewport();

  await sendPings([PICKUP]);
  await page.clock.fastForward(POLL_INTERVAL_MS);

  await expect(page.getByRole('main')).toContainText(/On the way to the destination.*Arrives about/);
  await expect(page.getByLabel(`Destination: ${DESTINATION.address}`)).toBeInViewport();
  await expectNoSeriousAxeFindings(page);
});

test('an outage keeps the trip on screen, and an old position gives no estimate', async ({
  page,
  context,
  expectedConsoleErrors,
}) => {
  const { requester, reservationId, sendPings } = await createStartedTrip();
  await sendPings([AWAY_FROM_PICKUP]);
  await page.clock.install();
  await openTrackingPage(page, requester, reservationId);
  await expect(getVehicleMarker(page)).toBeVisible();
  expectedConsoleErrors.push(/ERR_INTERNET_DISCONNECTED/);

  await context.setOffline(true);
  await page.clock.fastForward('04:00');

  await expect(page.getByRole('alert')).toContainText('Not updating');
  await expect(page.getByRole('main')).toContainText('Last seen 4 min ago');
  await expect(page.getByRole('main')).not.toContainText('At pickup about');
  await context.setOffline(false);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('an open page shows nothing of the trip once its link is revoked', async ({ page }) => {
  const { requester, reservation } = await createAssignedTrip();
  await page.clock.install();
  await openTrackingPage(page, requester, reservation.id);

  await requester.api.delete(`/reservations/${reservation.id}/tracking-link`);
  await page.clock.fastForward(POLL_INTERVAL_MS);

  await expect(getHeadline(page)).toHaveText('This link isn’t active');
  await expect(page.getByRole('main')).not.toContainText('TS 1');
  await expectNoSeriousAxeFindings(page);
});

test.describe('in a dark French browser in New York', () => {
  test.use({ locale: 'fr-FR', colorScheme: 'dark', timezoneId: 'America/New_York' });

  test("the page is French, in the organization's time zone, and needs no basemap", async ({ page }) => {
    const { requester, reservation } = await createAssignedTrip();
    const timeOptions = { timeZone: 'Europe/Paris', timeStyle: 'short' };
    await page.route('**/api/basemap', (route) => route.fulfill({ json: { bounds: null } }));

    await openTrackingPage(page, requester, reservation.id);

    await expect(getHeadline(page)).toHaveText('Marco viendra vous chercher');
    await expect(page.getByRole('main')).toContainText(
      new Date(reservation.startAt).toLocaleTimeString('fr', timeOptions),
    );
    await expect(page.getByLabel(`Départ : ${PICKUP.address}`)).toBeInViewport();
    await expectNoSeriousAxeFindings(page);
  });
});

test.describe('the reservation panel', () => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

  async function copyLink(page, expectedToastCount) {
    await getPanel(page).getByRole('button', { name: 'Copy link' }).click();
    await expect(page.getByText('Tracking link copied')).toHaveCount(expectedToastCount);
    return page.evaluate(() => navigator.clipboard.readText());
  }

  test('copies the same link twice, and revokes it', async ({ page, request }) => {
    const { requester, reservation } = await createAssignedTrip();
    await openConsole(page, requester, `/reservations/${reservation.id}`);
    const url = await copyLink(page, 1);
    const fetchStatus = async () => (await request.get(`/api/tracking/${url.split('#')[1]}`)).status();
    expect(await copyLink(page, 2)).toBe(url);
    expect(await fetchStatus()).toBe(200);
    await expect(getPanel(page)).toContainText('1 link, valid until');
    await expectNoSeriousAxeFindings(page);

    await getPanel(page).getByRole('button', { name: 'Stop sharing' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Stop sharing' }).click();

    await expect(getPanel(page)).toContainText('Tracking links revoked');
    expect(await fetchStatus()).toBe(404);
  });
});
