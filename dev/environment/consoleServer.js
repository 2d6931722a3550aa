import path from 'node:path';
import { createServer } from 'vite';

const WEB_DIRECTORY = path.join(import.meta.dirname, '../../web');

/** Serves the web console from its sources, with the API under the same origin. Returns a function that stops it. */
export async function startConsole({ ports, urls }) {
  const viteServer = await createServer({
    root: WEB_DIRECTORY,
    logLevel: 'warn',
    server: { port: ports.console, strictPort: true, proxy: { '/api': urls.server } },
  });
  await viteServer.listen();
  return () => viteServer.close();
}
