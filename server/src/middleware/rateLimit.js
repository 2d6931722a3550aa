import { hash } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import PQueue from 'p-queue';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { ApiError } from '../errors/ApiError.js';
import { LIMITS } from '../schemas/limits.js';

// A running attempt holds a point. Few run at once, so that a burst of valid ones stays below the limits.
const CONCURRENT_ATTEMPT_COUNT = 4;
const IPV6_NETWORK_PART_COUNT = 4;

/** An IPv6 subscriber owns a whole /64, so it counts as one address. */
function getAddressKey(ipAddress) {
  if (!ipaddr.isValid(ipAddress ?? '')) return 'unknown';
  const address = ipaddr.process(ipAddress);
  return address.kind() === 'ipv4'
    ? address.toString()
    : address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':');
}

function listCounters({ route, context, input, ipAddress }) {
  const addressKey = getAddressKey(ipAddress);
  const accountHash = hash('sha256', route.rateLimit.getAccountKey(context, input));
  return [
    { key: addressKey, limit: LIMITS.maxAttemptsPerIpAddress },
    { key: `${addressKey}/${route.operationId}/${accountHash}`, limit: LIMITS.maxAttemptsPerAccount },
  ];
}

function createLimitError(limit, msBeforeNext) {
  const message = `Exceeded the limit of ${limit} attempts in ${LIMITS.attemptWindowMinutes} minutes`;
  return new ApiError('too_many_attempts', message, { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
}

/**
 * Returns the function that runs a route's handler under its `rateLimit`. Call it outside the route's transaction:
 * it uses the pool, and a rollback must not erase the count.
 */
export function createRateLimiter(pool) {
  const queue = new PQueue({ concurrency: CONCURRENT_ATTEMPT_COUNT });
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: LIMITS.maxAttemptsPerIpAddress,
    duration: LIMITS.attemptWindowMinutes * 60,
  });

  async function decrementCounters(counters) {
    for (const { key } of counters) await limiter.reward(key);
  }

  async function incrementCounters(counters) {
    for (const [index, { key, limit }] of counters.entries()) {
      const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
      if (consumedPoints <= limit) continue;
      // One person's refused retries must not lock out everyone else behind the same address.
      await decrementCounters(counters.slice(0, index + 1));
      throw createLimitError(limit, msBeforeNext);
    }
  }

  return function runRateLimited(attempt, runHandler) {
    const counters = listCounters(attempt);
    return queue.add(async () => {
      // Counted before its outcome is known, so that concurrent guesses cannot all pass the check.
      await incrementCounters(counters);
      const result = await runHandler();
      if (attempt.route.rateLimit.counts === 'failures') await decrementCounters(counters);
      return result;
    });
  };
}
