import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

// The browser logs every refused request by itself, also one that the page expects and explains.
const REFUSED_REQUEST_PATTERN = /^Failed to load resource: the server responded with a status of 4/;

/** Playwright's `test`, where every test also fails on a console error or a request to another origin. */
export const test = baseTest.extend({
  baseURL: process.env.TEST_SERVER_ORIGIN,

  /** A test that causes console errors on purpose adds their patterns to this array. */
  expectedConsoleErrors: [
    async ({ context, baseURL }, provide) => {
      const expectedPatterns = [REFUSED_REQUEST_PATTERN];
      const problems = [];
      context.on('weberror', (webError) => problems.push(webError.error().message));
      context.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
      context.on('request', (request) => {
        const { origin, protocol } = new URL(request.url());
        if (origin !== baseURL && protocol !== 'data:') problems.push(`Outside request to ${request.url()}`);
      });

      await provide(expectedPatterns);

      expect(
        problems.filter((problem) => !expectedPatterns.some((pattern) => pattern.test(problem))),
      ).toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens `url` signed in as a user from createTestOrganization. */
export async function openConsole(page, user, url = '/') {
  await page.goto('/sign-in');
  await page.evaluate((token) => localStorage.setItem('redlane.token', token), user.token);
  await page.goto(url);
}

export async function expectNoSeriousAxeFindings(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(findings).toEqual([]);
}
