import { useDebouncedValue, useDocumentVisibility } from '@mantine/hooks';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../hooks/useRuntime';
import { startLiveUpdates } from './liveUpdates';

// A stream that comes back at once is not worth a banner.
const RECONNECTING_NOTICE_DELAY_MS = 2000;

/** Follows GET /stream while the tab is visible: over HTTP/1.1, a browser's tabs share six connections. */
export function useLiveUpdates() {
  const runtime = useRuntime();
  const token = useStore(runtime.session.store, (session) => session.token);
  const isVisible = useDocumentVisibility() === 'visible';
  const [isConnected, setIsConnected] = useState(true);
  const [wasConnected] = useDebouncedValue(isConnected, RECONNECTING_NOTICE_DELAY_MS);

  useEffect(() => {
    if (!token || !isVisible) return undefined;
    return startLiveUpdates(runtime, token, setIsConnected);
  }, [runtime, token, isVisible]);

  return { isReconnecting: !isConnected && !wasConnected };
}
