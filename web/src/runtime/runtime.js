import { createApiClient } from '@redlane/common/api/client';
import { createQueryClient } from '@redlane/common/queries/queryClient';
import { createStore } from 'zustand/vanilla';
import { loadLocalization } from './localization';
import { createSession } from './session';

/** Everything that outlives a page. */
export async function createRuntime() {
  const queryClient = createQueryClient();
  const apiClient = createApiClient({
    baseUrl: '/api',
    getToken: () => session.store.getState().token,
    onError: (error, token) => session.handleError(error, token),
  });
  const session = createSession({ apiClient, queryClient });
  session.refreshAccount();

  return {
    apiClient,
    queryClient,
    session,
    localization: await loadLocalization(),
    layoutStore: createStore(() => ({ hasPageAction: false })),
  };
}
