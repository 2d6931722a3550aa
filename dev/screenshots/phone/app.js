import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { startPreview } from '../../environment/expoProcesses.js';
import { startHttpServices } from '../../services/httpServices.js';
import { CAPTURE_TIME } from '../backend.js';
import { ACCOUNT_SCENES } from './accountScenes.js';
import { ADMINISTRATION_SCENES } from './administrationScenes.js';
import { capturePhoneScene, closePreviewPages } from './capture.js';
import { assertEveryScreenHasScene } from './coverage.js';
import { FLEET_SCENES } from './fleetScenes.js';
import { HOME_SCENES } from './homeScenes.js';
import { REPORT_SCENES } from './reportScenes.js';
import { RESERVATION_SCENES } from './reservationScenes.js';
import { FILLED_VARIANTS } from './variants.js';

const SCENES = [
  ...ACCOUNT_SCENES,
  ...HOME_SCENES,
  ...RESERVATION_SCENES,
  ...FLEET_SCENES,
  ...REPORT_SCENES,
  ...ADMINISTRATION_SCENES,
].map((scene) => ({ name: scene.screen, variants: FILLED_VARIANTS, ...scene }));

/** Expo cannot be asked to choose a port itself. */
async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** The phone corrects its clock by the Date header, which Node fills with the real time. */
function setDateHeader({ response }) {
  response.setHeader('Date', CAPTURE_TIME.toUTCString());
}

async function servePreview({ origin, mailbox }) {
  assertEveryScreenHasScene(SCENES);
  subscribe('http.server.request.start', setDateHeader);
  const services = await startHttpServices(0, mailbox);
  const port = await findFreePort();
  const stopPreview = await startPreview({
    ports: { preview: port },
    urls: { api: `${origin}/api`, services: `http://127.0.0.1:${services.port}` },
  });
  return {
    baseUrl: `http://localhost:${port}`,
    stop: () => Promise.all([closePreviewPages(), stopPreview(), services.close()]),
  };
}

export const PHONE_APP = {
  name: 'phone',
  scenes: SCENES,
  start: servePreview,
  captureScene: capturePhoneScene,
};
