import { useIsScreenVisible } from './useIsScreenVisible';

export const REFRESH_INTERVAL_MS = 30_000;

/** Query options that fetch when the screen comes into view and periodically while it stays there, and never otherwise. */
export function useRefreshWhileVisible() {
  return { subscribed: useIsScreenVisible(), refetchInterval: REFRESH_INTERVAL_MS };
}
