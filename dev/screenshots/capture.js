import { expect } from '@playwright/test';
import { DEMO_LOGINS } from '../organization/users.js';
import { CAPTURE_TIME, EMPTY_ORGANIZATION_LOGIN } from './backend.js';
import { setBrowserTime } from './browserClock.js';
import { failDataRequests, holdDataRequests, isDataUrl, trackRequests } from './network.js';
import { createTextLookup } from './texts.js';

const ACTION_TIMEOUT_MS = 60_000;
const LOCALES_BY_LANGUAGE = { en: 'en-GB', fr: 'fr-FR' };
// A bar with a value shows a trip's progress, and stays.
const BUSY_SELECTOR = '[role=progressbar]:not([aria-valuenow]), [aria-busy=true]';
// The browser logs each failed request by itself, also one that a scene causes on purpose.
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

export function collectProblems(context, { isFailureExpected }) {
  const problems = [];
  context.on('weberror', (webError) => problems.push(webError.error().message));
  context.on('console', (message) => {
    const isExpected = isFailureExpected && FAILED_REQUEST_PATTERN.test(message.text());
    if (message.type() === 'error' && !isExpected) problems.push(message.text());
  });
  return problems;
}

function selectLogin({ login = DEMO_LOGINS.administrator }, { state }) {
  return login && state === 'empty' ? EMPTY_ORGANIZATION_LOGIN : login;
}

async function openScene({ app, backend }, page, scene, variant) {
  const { sessions } = backend;
  const { state } = variant;
  const context = page.context();
  const login = selectLogin(scene, variant);
  const waitForIdleNetwork = trackRequests(page, (url) => state === 'loading' && isDataUrl(url));

  async function waitUntilLoaded() {
    await waitForIdleNetwork();
    if (state === 'loading') return;
    const busyElements = page.locator(BUSY_SELECTOR);
    // What has loaded can start to load something else, such as a panel's map.
    while ((await busyElements.count()) > 0) {
      await expect(busyElements).toHaveCount(0, { timeout: ACTION_TIMEOUT_MS });
      await waitForIdleNetwork();
    }
  }

  const api = sessions.getClient(login ?? DEMO_LOGINS.administrator);
  const tools = { api, backend, variant, t: createTextLookup(variant.language), waitUntilLoaded };

  await setBrowserTime(context, CAPTURE_TIME);
  await app.prepareContext(context, { token: login && (await sessions.getToken(login)), variant });
  if (state === 'loading') await holdDataRequests(context);
  if (state === 'error') await failDataRequests(context);

  await page.goto(scene.getPath ? await scene.getPath(tools) : (scene.path ?? '/'));
  await scene.interact?.(page, tools);
  await waitUntilLoaded();
  if (state === 'offline') {
    await context.setOffline(true);
    await waitForIdleNetwork();
  }
}

/**
 * Writes one screenshot to `filePath`, also of a scene that failed, and resolves to the problems met.
 *
 * A scene has a `name` and `variants`, and optionally:
 * - `login`: the demo administrator by default, null when signed out;
 * - `path`, or `getPath(tools)` when it depends on a record;
 * - `interact(page, tools)`, which leads from the path to what is captured;
 * - `isRefused`, when the server is expected to refuse one of its requests.
 * `tools` is `{ api, backend, variant, t, waitUntilLoaded }`, where `api` is a client of the login.
 *
 * A variant has a `name`, a `state` (filled, empty, loading, error or offline), a `language`, `hasLongNames`,
 * and the `contextOptions` of Playwright, such as the viewport and the colour scheme.
 */
export async function captureScene(environment, scene, variant, filePath) {
  await using context = await environment.browser.newContext({
    baseURL: environment.baseUrl,
    locale: LOCALES_BY_LANGUAGE[variant.language],
    reducedMotion: 'reduce',
    ...variant.contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const isFailureExpected = scene.isRefused || ['error', 'offline'].includes(variant.state);
  const problems = collectProblems(context, { isFailureExpected });
  const addProblem = (error) => problems.push(error.message);

  const page = await context.newPage();
  await openScene(environment, page, scene, variant).catch(addProblem);
  await page.screenshot({ path: filePath, animations: 'disabled' }).catch(addProblem);
  return [...problems];
}
