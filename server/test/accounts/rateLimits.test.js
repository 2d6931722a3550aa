import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTestApp } from '../support/testApp.js';
import { createTestOrganization, TEST_PASSWORD } from '../support/testOrganization.js';
import { generateEmail, getRefusal, NEW_PASSWORD } from './fixtures.js';

const BEHIND_PROXY = { environment: { TRUST_PROXY: '1' } };
let addressCount = 0;

/** Headers that give the test an IP address of its own, from the range reserved for documentation. */
function createAddressHeaders() {
  addressCount += 1;
  return { 'X-Forwarded-For': `192.0.2.${addressCount}` };
}

async function createSignInTest() {
  const testOrganization = await createTestOrganization(BEHIND_PROXY);
  const { anonymous, requester } = testOrganization;
  const headers = createAddressHeaders();
  const signIn = (overrides, requestHeaders = headers) =>
    anonymous.post(
      '/auth/sign-in',
      { email: requester.email, password: TEST_PASSWORD, ...overrides },
      requestHeaders,
    );
  return { ...testOrganization, headers, signIn, failSignIn: () => signIn({ password: 'wrong' }) };
}

/** Sends the requests at once and counts the responses by status. */
async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
  const countsByStatus = {};
  for (const { status } of responses) countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  return countsByStatus;
}

describe('the sign-in limit', () => {
  it('checks only 10 of 30 concurrent guesses, across two servers', async () => {
    const { anonymous, requester, headers } = await createSignInTest();
    const servers = [anonymous, (await createTestApp(BEHIND_PROXY)).anonymous];
    const guess = { email: requester.email, password: 'wrong' };

    const counts = await countStatuses(30, (index) =>
      servers[index % 2].post('/auth/sign-in', guess, headers),
    );

    expect(counts).toEqual({ 401: 10, 429: 20 });
  });

  it('then refuses the right password, with the limit and the delay', async () => {
    const { signIn, failSignIn } = await createSignInTest();
    await countStatuses(10, failSignIn);

    const response = await signIn();

    expect(getRefusal(response)).toEqual([429, 'too_many_attempts']);
    expect(response.body.message).toContain('10 attempts in 15 minutes');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('ends after 15 minutes', async () => {
    const { signIn, failSignIn } = await createSignInTest();
    await countStatuses(11, failSignIn);

    // rate-limiter-flexible reads the system clock.
    vi.setSystemTime(Date.now() + 15 * 60_000);
    onTestFinished(() => vi.useRealTimers());

    expect((await signIn()).status).toBe(200);
  });

  it('does not count successes, also in a burst', async () => {
    const { signIn } = await createSignInTest();

    expect(await countStatuses(25, () => signIn())).toEqual({ 200: 25 });
  });

  it('leaves the account open to another address', async () => {
    const { signIn, failSignIn } = await createSignInTest();
    await countStatuses(11, failSignIn);

    expect((await signIn({}, createAddressHeaders())).status).toBe(200);
  });

  it('leaves the address open to another account, however often the first one retries', async () => {
    const { dispatcher, signIn, failSignIn } = await createSignInTest();
    await countStatuses(110, failSignIn);

    expect((await signIn({ email: dispatcher.email })).status).toBe(200);
  });

  it('allows an address 100 failures over all accounts', async () => {
    const { signIn } = await createSignInTest();

    expect(await countStatuses(105, () => signIn({ email: generateEmail() }))).toEqual({ 401: 100, 429: 5 });
  });

  it('counts an IPv6 network as one address', async () => {
    const { signIn } = await createSignInTest();

    const counts = await countStatuses(12, (index) =>
      signIn({ password: 'wrong' }, { 'X-Forwarded-For': `2001:db8::${index + 1}` }),
    );

    expect(counts).toEqual({ 401: 10, 429: 2 });
  });

  it('ignores X-Forwarded-For without TRUST_PROXY', async () => {
    const { anonymous } = await createTestApp();
    const guess = { email: generateEmail(), password: 'wrong' };

    const counts = await countStatuses(12, () =>
      anonymous.post('/auth/sign-in', guess, createAddressHeaders()),
    );

    expect(counts).toEqual({ 401: 10, 429: 2 });
  });
});

describe('the other limits', () => {
  it('allow 10 guessed codes', async () => {
    const { anonymous, headers } = await createSignInTest();

    const counts = await countStatuses(25, (index) =>
      anonymous.post('/auth/set-password', { code: `guess ${index}`, password: NEW_PASSWORD }, headers),
    );

    expect(counts).toEqual({ 422: 10, 429: 15 });
  });

  it('allow 10 reset requests', async () => {
    const { anonymous, requester, headers } = await createSignInTest();

    const counts = await countStatuses(12, () =>
      anonymous.post('/auth/reset', { email: requester.email }, headers),
    );

    expect(counts).toEqual({ 204: 10, 429: 2 });
  });

  it('allow 10 wrong current passwords', async () => {
    const { requester, headers } = await createSignInTest();
    const passwordChange = { currentPassword: 'wrong', newPassword: NEW_PASSWORD };

    const counts = await countStatuses(25, () =>
      requester.post('/auth/change-password', passwordChange, headers),
    );

    expect(counts).toEqual({ 422: 10, 429: 15 });
  });
});
