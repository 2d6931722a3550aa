import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { useRuntime } from './useRuntime';

/** A list's `refreshControl`. It refreshes the user's privileges and every query on screen, and syncs. */
export function usePullToRefresh() {
  const { session, sessionStore, queryClient } = useRuntime();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshScreen() {
    setIsRefreshing(true);
    sessionStore.getState().sync?.syncNow();
    await Promise.all([session.refreshAccount(), queryClient.invalidateQueries()]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshScreen}
      tintColor={colors.textTertiary}
      colors={[colors.primary]}
    />
  );
}
