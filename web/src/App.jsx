import { MantineProvider } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { ApiClientContext } from '@redlane/common/api/ApiClientContext';
import { LocaleProvider } from '@redlane/common/locales/LocaleProvider';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { RouterProvider } from 'react-router/dom';
import { useStore } from 'zustand';
import { RuntimeContext } from './hooks/useRuntime';
import { router } from './router';
import { getStyleNonce } from './runtime/contentSecurityPolicy';
import { mantineTheme, resolveCssVariables } from './theme';

const BROWSER_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function App({ runtime }) {
  const { language, t } = useStore(runtime.localization.store);
  const timeZone = useStore(runtime.session.store, (session) => session.account?.organization?.timeZone);

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return (
    <RuntimeContext value={runtime}>
      <ApiClientContext value={runtime.apiClient}>
        <QueryClientProvider client={runtime.queryClient}>
          <LocaleProvider t={t} language={language} timeZone={timeZone ?? BROWSER_TIME_ZONE}>
            <MantineProvider
              theme={mantineTheme}
              cssVariablesResolver={resolveCssVariables}
              defaultColorScheme="auto"
              getStyleNonce={getStyleNonce}
            >
              <ModalsProvider>
                {/* In a transition, a row's link would keep the previous filters until the table has rendered. */}
                <RouterProvider router={router} useTransitions={false} />
              </ModalsProvider>
              <Notifications position="bottom-center" />
            </MantineProvider>
          </LocaleProvider>
        </QueryClientProvider>
      </ApiClientContext>
    </RuntimeContext>
  );
}
