import { randomUUID } from 'node:crypto';
import http from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readConfig } from '../../src/config.js';
import { isAddressAllowed } from '../../src/rules/networkAddresses.js';
import { generateWebhookSecret } from '../../src/rules/webhooks.js';
import { sendWebhookRequest } from '../../src/services/webhookRequests.js';
import { buildEnvironment } from '../support/environment.js';
import { startReceiver } from './webhookFixtures.js';

function buildConfig(allowedAddresses) {
  return readConfig(
    buildEnvironment({
      DATABASE_URL: 'postgres://unused/unused',
      WEBHOOK_ALLOWED_ADDRESSES: allowedAddresses,
    }),
  );
}

function sendRequest(url, { allowedAddresses = '127.0.0.1', timeoutMs = 20_000 } = {}) {
  const context = { config: buildConfig(allowedAddresses), now: new Date() };
  const delivery = {
    id: randomUUID(),
    eventType: 'webhook.test',
    recordId: randomUUID(),
    createdAt: context.now,
  };
  return sendWebhookRequest(context, { url, secret: generateWebhookSecret() }, delivery, timeoutMs);
}

// These tests make no connection.
describe('isAddressAllowed', () => {
  it.each([
    ...['127.0.0.1', '10.1.2.3', '172.16.0.1', '192.168.1.1', '169.254.0.1', '100.64.0.1', '0.0.0.0'],
    ...['224.0.0.1', '255.255.255.255', '::', '::1', 'fe80::1', 'fc00::1', 'fec0::1', 'ff02::1'],
    ...['::ffff:10.1.2.3', '::ffff:7f00:1', '::7f00:1', '64:ff9b::a01:203', '2002:a01:203::1'],
  ])('refuses %s', (address) => {
    expect(isAddressAllowed(address, [])).toBe(false);
  });

  it.each(['93.184.215.14', '172.32.0.1', '2606:2800:21f:cb07::1'])('accepts %s', (address) => {
    expect(isAddressAllowed(address, [])).toBe(true);
  });

  it.each([
    ['10.1.2.3', true],
    ['10.1.2.4', false],
    ['192.168.7.200', true],
    ['192.168.8.1', false],
    ['fd00::1', true],
  ])('applies the listed addresses and ranges to %s', (address, expectedResult) => {
    const { webhookAllowedRanges } = buildConfig('10.1.2.3, 192.168.7.0/24,fd00::/8');

    expect(isAddressAllowed(address, webhookAllowedRanges)).toBe(expectedResult);
  });
});

describe('WEBHOOK_ALLOWED_ADDRESSES', () => {
  it('refuses a host name', () => {
    expect(() => buildConfig('localhost')).toThrow(/WEBHOOK_ALLOWED_ADDRESSES: expected IP addresses/);
  });
});

describe('a webhook request', () => {
  it.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
    'makes no connection to an unlisted receiver at %s',
    async (host) => {
      const receiver = await startReceiver();

      const attempt = await sendRequest(`http://${host}:${receiver.port}`, { allowedAddresses: '' });

      expect([attempt.failure, receiver.connectionCount]).toEqual(['blocked_address', 0]);
    },
  );

  it('applies the same check to https', async () => {
    const receiver = await startReceiver();

    const attempt = await sendRequest(`https://localhost:${receiver.port}`, { allowedAddresses: '' });

    expect([attempt.failure, receiver.connectionCount]).toEqual(['blocked_address', 0]);
  });

  it('follows no redirect', async () => {
    const [receiver, target] = [await startReceiver(), await startReceiver()];
    receiver.setStatus(307, { Location: target.url });

    const attempt = await sendRequest(receiver.url);

    expect([attempt.failure, attempt.responseStatus, target.connectionCount]).toEqual(['redirect', 307, 0]);
  });

  it("ignores the process's proxy", async () => {
    const [receiver, proxy] = [await startReceiver(), await startReceiver()];
    const { globalAgent } = http;
    http.globalAgent = new http.Agent({ proxyEnv: { HTTP_PROXY: proxy.url } });
    onTestFinished(() => (http.globalAgent = globalAgent));

    await sendRequest(receiver.url);

    expect([receiver.requests.length, proxy.connectionCount]).toEqual([1, 0]);
  });

  it('times out without a response', async () => {
    const receiver = await startReceiver();
    receiver.respond = () => {};

    expect((await sendRequest(receiver.url, { timeoutMs: 20 })).failure).toBe('timeout');
  });

  it("does not wait for the response's body", async () => {
    const receiver = await startReceiver();
    receiver.respond = (response) => response.write('A body without an end');

    expect(await sendRequest(receiver.url)).toMatchObject({ responseStatus: 200, failure: null });
  });

  it.each([
    ['a reset', (response) => response.destroy()],
    [
      'an upgrade',
      (response) => response.writeHead(101, { Connection: 'Upgrade', Upgrade: 'websocket' }).end(),
    ],
  ])('reports %s as a failed connection', async (_, respond) => {
    const receiver = await startReceiver();
    receiver.respond = respond;

    expect((await sendRequest(receiver.url)).failure).toBe('connection_failed');
  });

  it('reports a failed TLS handshake', async () => {
    const receiver = await startReceiver();

    expect((await sendRequest(`https://127.0.0.1:${receiver.port}`)).failure).toBe('tls_failed');
  });
});
