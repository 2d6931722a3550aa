import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  // The server replaces this placeholder with a new nonce in every response.
  html: { cspNonce: 'CSP_NONCE' },
  // The content security policy allows no data: fonts. The map's chunk is large and loads on demand.
  build: {
    rolldownOptions: { input: ['index.html', 'track.html'] },
    outDir: '../server/public',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1500,
  },
});
