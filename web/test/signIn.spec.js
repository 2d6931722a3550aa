import { gzipSync } from 'node:zlib';
import { expect } from '@playwright/test';
import { createEmail, createTestOrganization, TEST_PASSWORD } from '../../test/support/organization.js';
import { expectNoSeriousAxeFindings, openConsole, test } from './support/fixtures.js';

const MAX_SIGN_IN_SCRIPT_BYTES = 350_000;

async function signIn(page, email, password = TEST_PASSWORD) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function choosePassword(page) {
  await page.getByLabel('New password').fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Save and sign in' }).click();
}

/** An organization with an invited requester, and the code of their invite. */
async function createInvite() {
  const { administrator, findProfile } = await createTestOrganization();
  const { id: profileId } = await findProfile('Requester');
  const user = await administrator.api.post('/users', {
    displayName: 'Clara Weiss',
    email: createEmail(),
    profileId,
  });
  const { code } = await administrator.api.post(`/users/${user.id}/invite`);
  return { administrator, user, code };
}

test('Sign-in loads at most 350 kB of gzipped JavaScript, without the map or the charts', async ({
  page,
}) => {
  const scriptPromises = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scriptPromises.push(response.text());
  });

  await page.goto('/');
  await expect(page.getByRole('link', { name: 'Create account' })).toBeVisible();

  const scripts = await Promise.all(scriptPromises);
  const gzippedBytes = scripts.reduce((sum, script) => sum + gzipSync(script).length, 0);
  expect(gzippedBytes).toBeGreaterThan(0);
  expect(gzippedBytes).toBeLessThanOrEqual(MAX_SIGN_IN_SCRIPT_BYTES);
  expect(scripts.join().match(/maplibregl-canvas|recharts-wrapper/g)).toBeNull();
});

test('a new account sets up its organization and administers it', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByRole('link', { name: 'Create account' }).click();
  await page.getByLabel('Your name').fill('Nora Keller');
  await page.getByLabel('E-mail').fill(createEmail());
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await expectNoSeriousAxeFindings(page);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByLabel('Time zone')).toHaveValue('America/New York');
  await page.getByLabel('Organization name').fill('Keller Transport');
  await page.getByRole('radio', { name: /Business-to-business/ }).click();
  await page.getByLabel('Time zone').fill('marseille');
  await page.getByRole('option', { name: /Europe\/Paris/ }).click();
  await expectNoSeriousAxeFindings(page);
  await page.getByRole('button', { name: 'Create organization' }).click();

  const sidebar = page.getByRole('navigation');
  await expect(sidebar.getByRole('link', { name: 'Clients' })).toBeVisible();
  await sidebar.getByRole('link', { name: 'Settings' }).click();
  await expect(page.getByRole('main')).toContainText(/Administrator.*Keller Transport.*Europe\/Paris/);
});

test('Sign-in offers no new account while the server refuses them', async ({ page }) => {
  await page.route('/api/auth/sign-up', (route) => route.fulfill({ json: { canSignUp: false } }));

  await page.goto('/sign-up');
  await expect(page.getByText('New accounts are by invite only')).toBeVisible();
  await page.getByRole('link', { name: 'Back to sign-in' }).click();

  await expect(page.getByRole('link', { name: 'Enter invite code' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Create account' })).toBeHidden();
});

test('a wrong password leads to a reset for the typed address', async ({ page }) => {
  const email = createEmail();
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/sign-in');
  await signIn(page, email);
  await expect(page.getByRole('alert')).toHaveText('The e-mail or password is wrong.');
  await expectNoSeriousAxeFindings(page);

  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send the link' }).click();

  await expect(page.getByRole('alert')).toContainText(`If an account uses ${email}`);
  await expectNoSeriousAxeFindings(page);
});

test('an invite link works on a phone where another user is signed in', async ({ page }) => {
  const { administrator, code } = await createInvite();
  await page.setViewportSize({ width: 360, height: 640 });
  await openConsole(page, administrator, `/set-password#code=${code}`);
  await expect(page).toHaveURL('/set-password');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText(administrator.email);
  await expectNoSeriousAxeFindings(page);

  await choosePassword(page);

  await expect(page).toHaveURL('/reservations');
  await expect(administrator.api.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('a replaced link says what to do next', async ({ page }) => {
  const { administrator, user, code } = await createInvite();
  await administrator.api.post(`/users/${user.id}/invite`);
  await page.goto(`/set-password#code=${code}`);

  await choosePassword(page);

  await expect(page.getByRole('alert')).toContainText('ask your administrator to resend it');
  await expectNoSeriousAxeFindings(page);
});

test('Sign-in returns to the requested page, but not to that of a user who signed out', async ({ page }) => {
  const { administrator, createUser } = await createTestOrganization();
  const requester = await createUser('Requester');
  await page.goto('/users?status=active');
  await signIn(page, administrator.email);
  await expect(page).toHaveURL('/users?status=active');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await signIn(page, requester.email);

  await expect(page).toHaveURL('/reservations');
});
