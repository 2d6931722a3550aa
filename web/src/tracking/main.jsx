import '@fontsource-variable/inter/index.css';
import './global.css';
import { ApiClientContext } from '@redlane/common/api/ApiClientContext';
import { createApiClient } from '@redlane/common/api/client';
import { LocaleProvider } from '@redlane/common/locales/LocaleProvider';
import { createQueryClient } from '@redlane/common/queries/queryClient';
import { buildTrackedTripQuery } from '@redlane/common/queries/tracking';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { getBrowserLanguage } from '../runtime/browserLanguage';
import { loadTrackingPageTranslator } from '../runtime/translators';
import { TrackingPage } from './TrackingPage';

const language = getBrowserLanguage();
document.documentElement.lang = language;
// Opening another link in the same tab changes only the fragment.
window.addEventListener('hashchange', () => window.location.reload());

// A messaging app may take the punctuation after a link for a part of it.
const token = /^#([\w-]+)/.exec(window.location.hash)?.[1];

const apiClient = createApiClient({ baseUrl: '/api', getToken: () => null });
const queryClient = createQueryClient();
// The trip loads while the texts do.
if (token) queryClient.prefetchQuery(buildTrackedTripQuery(apiClient, token));

function renderPage(t) {
  createRoot(document.getElementById('root')).render(
    <StrictMode>
      <ApiClientContext value={apiClient}>
        <QueryClientProvider client={queryClient}>
          <LocaleProvider t={t} language={language} timeZone="UTC">
            <TrackingPage token={token} />
          </LocaleProvider>
        </QueryClientProvider>
      </ApiClientContext>
    </StrictMode>,
  );
}

// With a top-level await, the bundler splits the entry into some 70 chunks.
loadTrackingPageTranslator(language).then(renderPage);
