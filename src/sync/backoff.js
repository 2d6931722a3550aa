const MIN_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter keeps phones from returning together after an outage. */
export function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.75 + Math.random() / 4);
}
