import { expect } from '@playwright/test';
import { SetupError } from '../../environment/SetupError.js';
import { ORGANIZATION } from '../../organization/users.js';
import { CAPTURE_TIME } from '../backend.js';
import { setBrowserTime } from '../browserClock.js';
import { collectProblems } from '../capture.js';
import { failDataRequests, holdDataRequests, isDataUrl, trackRequests } from '../network.js';

const BUNDLE_TIMEOUT_MS = 600_000;
const ACTION_TIMEOUT_MS = 60_000;

/** Runs in the page. */
function measureOverflow() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => element.checkVisibility() && getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollViews.map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight));
}

/** Runs in the page. */
function launchWithItems(storedItems) {
  window.restartClock();
  localStorage.clear();
  for (const [key, value] of Object.entries(storedItems)) localStorage.setItem(key, value);
  window.preview.launchApp();
}

async function loadPreview({ browser, baseUrl }) {
  const context = await browser.newContext({
    deviceScaleFactor: 1.5,
    timezoneId: ORGANIZATION.timeZone,
    reducedMotion: 'reduce',
    permissions: ['geolocation'],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Without its sockets, the bundler cannot reload the page when a file changes.
  await context.routeWebSocket(/\/(hot|message)/, () => {});
  await setBrowserTime(context, CAPTURE_TIME);
  const page = await context.newPage();
  await page.goto(baseUrl, { timeout: BUNDLE_TIMEOUT_MS });
  if (!(await page.evaluate(() => 'preview' in window))) {
    throw new SetupError('The preview did not start: see the output of its bundler above.');
  }
  return { context, page };
}

/** Loads the preview once. The app is then launched any number of times in that page, each time from scratch. */
export async function openPreviewPage(environment) {
  const { context, page } = await loadPreview(environment);
  const problems = collectProblems(context, { isFailureExpected: true });
  // A trip's progress bar has a value, and a skeleton has none.
  const skeletons = page.locator('[role=progressbar]:not([aria-valuenow]):visible');
  let isHolding = false;
  const waitForIdleNetwork = trackRequests(page, (url) => isHolding && isDataUrl(url));

  async function launchApp({ state, viewport, colorScheme }, storedItems) {
    await page.evaluate(() => window.preview.closeApp());
    await context.unrouteAll();
    await context.setOffline(false);
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.mouse.move(0, 0);
    isHolding = state === 'loading';
    if (isHolding) await holdDataRequests(context);
    if (state === 'error') await failDataRequests(context);
    await page.evaluate(launchWithItems, storedItems);
    await page.waitForFunction(() => window.preview.navigationRef.isReady());
  }

  async function waitUntilLoaded() {
    if (!isHolding) await expect(skeletons).toHaveCount(0, { timeout: ACTION_TIMEOUT_MS });
    await waitForIdleNetwork();
    await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0, { timeout: ACTION_TIMEOUT_MS });
  }

  /** Makes the window as tall as the screen's content. */
  async function fitContent() {
    const { width, height } = page.viewportSize();
    const contentHeight = height + (await page.evaluate(measureOverflow));
    if (contentHeight === height) return;
    await page.setViewportSize({ width, height: contentHeight });
    await waitForIdleNetwork();
  }

  return {
    page,
    launchApp,
    waitUntilLoaded,
    fitContent,
    navigate: (...route) => page.evaluate((args) => window.preview.navigationRef.navigate(...args), route),
    getScreenName: () => page.evaluate(() => window.preview.navigationRef.getCurrentRoute().name),
    takeProblems: () => problems.splice(0),
  };
}
