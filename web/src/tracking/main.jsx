import '@fontsource-variable/inter/index.css';
import './global.css';
import { ApiClientContext } from '@redlane/common/api/ApiClientContext';
import { createApiClient } from '@redlane/common/api/client';
import { createQueryClient } from '@redlane/common/queries/queryClient';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { language } from './locale';
import { TrackingPage } from './TrackingPage';

document.documentElement.lang = language;
// Opening another link in the same tab changes only the fragment.
window.addEventListener('hashchange', () => window.location.reload());

// A messaging app may take the punctuation after a link for a part of it.
const token = /^#([\w-]+)/.exec(window.location.hash)?.[1];

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <ApiClientContext value={createApiClient({ baseUrl: '/api', getToken: () => null })}>
      <QueryClientProvider client={createQueryClient()}>
        <TrackingPage token={token} />
      </QueryClientProvider>
    </ApiClientContext>
  </StrictMode>,
);
