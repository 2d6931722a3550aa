import { useStore } from 'zustand';
import { useNow } from '@redlane/common/hooks/useNow';
import { useRuntime } from './useRuntime';

/** useNow on the server's clock, so that a phone with a wrong clock does not show live positions as stale. */
export function useServerNow(intervalMs) {
  const clockOffsetMs = useStore(useRuntime().connectionStore, (connection) => connection.clockOffsetMs);
  return useNow(intervalMs) + clockOffsetMs;
}
