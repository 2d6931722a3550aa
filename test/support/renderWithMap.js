import { NavigationContext } from '@react-navigation/native';
import { ApiClientContext } from '@redlane/common/api/ApiClientContext';
import { LocaleProvider } from '@redlane/common/locales/LocaleProvider';
import { createTranslator } from '@redlane/common/locales/translator';
import { createQueryClient } from '@redlane/common/queries/queryClient';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { RuntimeContext } from '../../src/hooks/useRuntime';
import { createConnectionStore } from '../../src/stores/connectionStore';
import { createMapAdapters } from './device/map';

const FOCUSED_NAVIGATION = { isFocused: () => true, addListener: () => () => {} };

/** Renders a map component without the rest of the app. `api` is a test user's client, for the track. */
export async function renderWithMap(element, { map = createMapAdapters().map, api } = {}) {
  const runtime = { device: { map }, connectionStore: createConnectionStore() };
  const queryClient = createQueryClient({ gcTime: Infinity });
  const t = createTranslator('en');

  function Providers({ children }) {
    return (
      <RuntimeContext value={runtime}>
        <ApiClientContext value={api}>
          <QueryClientProvider client={queryClient}>
            <LocaleProvider t={t} language="en" timeZone="Europe/Paris">
              <NavigationContext value={FOCUSED_NAVIGATION}>{children}</NavigationContext>
            </LocaleProvider>
          </QueryClientProvider>
        </ApiClientContext>
      </RuntimeContext>
    );
  }

  await render(element, { wrapper: Providers });
  return map;
}
