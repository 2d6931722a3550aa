import { expect } from '@playwright/test';

const IDLE_DURATION_MS = 600;
const IDLE_TIMEOUT_MS = 60_000;
// Without these an app shows no page at all, so the loading and error states let them through.
const SESSION_PATHS = ['/api/me', '/api/health', '/api/stream'];
const STREAM_PATH = '/api/stream';

export function isDataUrl({ pathname }) {
  return pathname.startsWith('/api/') && !SESSION_PATHS.includes(pathname);
}

export function holdDataRequests(context) {
  return context.route(isDataUrl, () => {});
}

export function failDataRequests(context) {
  return context.route(isDataUrl, (route) =>
    route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'internal_error', message: 'Injected failure' },
    }),
  );
}

/** Returns a function that resolves once `page` has had no request in flight for a while, apart from held ones. */
export function trackRequests(page, isHeldUrl) {
  const pendingRequests = new Set();
  let lastActivityTimeMs = 0;

  function addRequest(request) {
    const url = new URL(request.url());
    if (url.pathname !== STREAM_PATH && !isHeldUrl(url)) pendingRequests.add(request);
  }

  function removeRequest(request) {
    if (pendingRequests.delete(request)) lastActivityTimeMs = performance.now();
  }

  async function isIdle() {
    // A page that is running scripts has yet to send its next requests.
    await page.evaluate(
      (timeout) => new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout })),
      IDLE_DURATION_MS,
    );
    return pendingRequests.size === 0 && performance.now() - lastActivityTimeMs > IDLE_DURATION_MS;
  }

  page.on('request', addRequest).on('requestfinished', removeRequest).on('requestfailed', removeRequest);

  return function waitForIdleNetwork() {
    lastActivityTimeMs = performance.now();
    return expect
      .poll(isIdle, { message: 'Idle network', intervals: [100], timeout: IDLE_TIMEOUT_MS })
      .toBe(true);
  };
}
