import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { ApiClientContext } from '@redlane/common/api/ApiClientContext';
import { LocaleProvider } from '@redlane/common/locales/LocaleProvider';
import { createTranslator } from '@redlane/common/locales/translator';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useMemo, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from './components/ErrorBoundary';
import { OfflineAnnouncer } from './components/OfflineAnnouncer';
import { ToastHost } from './components/ToastHost';
import { RuntimeContext } from './hooks/useRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import { createRuntime } from './runtime/runtime';
import { ThemeProvider } from './theme/ThemeProvider';

/** `device` holds the adapters that src/device/index.js lists. The optional `navigationRef` is React Navigation's. */
export function App({ device, apiUrl, navigationRef }) {
  const [runtime] = useState(() => createRuntime({ device, apiUrl }));
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  const { language, appearance } = useStore(runtime.settingsStore);
  const t = useMemo(() => createTranslator(language), [language]);
  const isRestoring = useStore(runtime.sessionStore, (session) => session.isRestoring);
  const timeZone = useStore(runtime.sessionStore, (session) => session.account?.organization?.timeZone);
  const isReady = !isRestoring && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    runtime.start();
    return runtime.stop;
  }, [runtime]);

  useEffect(() => {
    if (isReady) device.hideSplashScreen();
  }, [device, isReady]);

  if (!isReady) return null;

  return (
    <RuntimeContext value={runtime}>
      <ApiClientContext value={runtime.apiClient}>
        <QueryClientProvider client={runtime.queryClient}>
          <LocaleProvider t={t} language={language} timeZone={timeZone ?? device.locale.getTimeZone()}>
            <ThemeProvider appearance={appearance}>
              <SafeAreaProvider>
                <ErrorBoundary>
                  <RootNavigator navigationRef={navigationRef} />
                </ErrorBoundary>
                <ToastHost />
                <OfflineAnnouncer />
              </SafeAreaProvider>
            </ThemeProvider>
          </LocaleProvider>
        </QueryClientProvider>
      </ApiClientContext>
    </RuntimeContext>
  );
}
