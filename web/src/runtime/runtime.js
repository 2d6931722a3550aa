import { createApiClient } from '@redlane/common/api/client';
import { createQueryClient } from '@redlane/common/queries/queryClient';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { getBrowserLanguage } from './browserLanguage';
import { createSession } from './session';

function createSettingsStore() {
  const language = getBrowserLanguage();
  return createStore(persist(() => ({ language }), { name: 'redlane.settings', version: 1 }));
}

/** Everything that outlives a page. */
export function createRuntime() {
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
    settingsStore: createSettingsStore(),
    layoutStore: createStore(() => ({ hasPageAction: false })),
  };
}
