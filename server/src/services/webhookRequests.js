import http from 'node:http';
import https from 'node:https';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { Webhook } from 'standardwebhooks';
import { isAddressAllowed } from '../rules/networkAddresses.js';
import { buildWebhookPayload } from '../rules/webhooks.js';

const TRANSPORTS_BY_PROTOCOL = {
  'http:': { client: http, Agent: RequestFilteringHttpAgent },
  'https:': { client: https, Agent: RequestFilteringHttpsAgent },
};
const TLS_ERROR_CODE_PATTERN = /CERT|TLS|SSL|^EPROTO$|^UNABLE_TO_/;

class BlockedAddressError extends Error {}

/** The agent calls `filter` with each address that it is about to connect to. It reads no proxy variable. */
function createAgent(Agent, allowedRanges) {
  function assertAddressAllowed(_, { raw: address }) {
    if (isAddressAllowed(address, allowedRanges)) return true;
    throw new BlockedAddressError(`Address ${address} is neither public nor in WEBHOOK_ALLOWED_ADDRESSES`);
  }
  // The agent's own checks would answer first, with errors that only their message identifies.
  return new Agent({ allowPrivateIPAddress: true, allowMetaIPAddress: true, filter: assertAddressAllowed });
}

/** Resolves to the response's status. Its body is never read and a redirect is never followed. */
function postRequest(url, { headers, body, allowedRanges, signal }) {
  const { client, Agent } = TRANSPORTS_BY_PROTOCOL[url.protocol];
  const agent = createAgent(Agent, allowedRanges);
  return new Promise((resolve, reject) => {
    const request = client.request(url, { method: 'POST', headers, agent, signal });
    request.on('response', (response) => {
      resolve(response.statusCode);
      response.destroy();
    });
    request.on('error', reject);
    // A 101 response closes the request without either of the events above.
    request.on('close', () => reject(new Error('The connection closed without a final response')));
    request.end(body);
  });
}

function classifyStatus(status) {
  if (status >= 200 && status < 300) return null;
  return status >= 300 && status < 400 ? 'redirect' : 'error_status';
}

function classifyError(error) {
  if (error instanceof BlockedAddressError) return 'blocked_address';
  if (error.name === 'AbortError') return 'timeout';
  if (error.syscall === 'getaddrinfo') return 'unknown_host';
  return TLS_ERROR_CODE_PATTERN.test(error.code) ? 'tls_failed' : 'connection_failed';
}

/** Signs and sends one delivery, and returns the attempt for its log. A receiver's failure never rejects. */
export async function sendWebhookRequest({ config, now }, { url, secret }, delivery, timeoutMs) {
  const body = JSON.stringify(buildWebhookPayload(delivery));
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'Redlane-Webhooks',
    'webhook-id': delivery.id,
    'webhook-timestamp': Math.floor(now / 1000),
    'webhook-signature': new Webhook(secret).sign(delivery.id, now, body),
  };
  const startTimeMs = performance.now();
  const result = await postRequest(new URL(url), {
    headers,
    body,
    allowedRanges: config.webhookAllowedRanges,
    signal: AbortSignal.timeout(timeoutMs),
  }).then(
    (responseStatus) => ({ responseStatus, failure: classifyStatus(responseStatus) }),
    (error) => ({ responseStatus: null, failure: classifyError(error) }),
  );
  return { attemptedAt: now, durationMs: Math.round(performance.now() - startTimeMs), ...result };
}
