import { once } from 'node:events';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { requireServerPackage } from '../environment/serverPackages.js';
import { renderMailboxPage } from './mailboxPage.js';

const cors = requireServerPackage('cors');
const express = requireServerPackage('express');

const DEMO_DIRECTORY = path.join(import.meta.dirname, '../demo');
const MAPLIBRE_DIRECTORY = path.dirname(fileURLToPath(import.meta.resolve('maplibre-gl')));

/** Serves the mailbox and the basemap on the loopback interface. Only the map's files are open to other origins. */
export async function startHttpServices(port, mailbox) {
  const app = express();
  app.get('/', (request, response) => {
    response.send(renderMailboxPage(mailbox.listMails(), Number(request.query.id)));
  });
  app.get('/mails.json', (request, response) => response.json(mailbox.listMails()));
  app.use('/basemap.pmtiles', cors({ exposedHeaders: ['Content-Range', 'ETag'] }));
  app.get('/basemap.pmtiles', (request, response) => {
    response.sendFile('basemap.pmtiles', { root: DEMO_DIRECTORY });
  });
  // Metro cannot bundle MapLibre's worker, so the preview loads it from here.
  app.use('/maplibre', cors(), express.static(MAPLIBRE_DIRECTORY));

  const httpServer = app.listen(port, '127.0.0.1');
  await once(httpServer, 'listening');

  async function closeServer() {
    httpServer.close().closeAllConnections();
    await once(httpServer, 'close');
  }

  return { port: httpServer.address().port, close: closeServer };
}
