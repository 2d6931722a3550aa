import { randomUUID } from 'node:crypto';
import { createRuntime } from '../../src/runtime/runtime';
import { mergeReport } from '../../src/sync/reports/mergeReports';
import { addCleanup } from '../support/cleanups';
import { createTestDevice } from '../support/device';
import { startNetworkProxy } from '../support/networkProxy';
import { createTestOrganization, TEST_PASSWORD } from '../support/organization';
import { buildReportInput } from '../support/reports';

/** A technician's phone without its screens: the app's runtime against the real server. */
export async function launchReportPhone() {
  const organization = await createTestOrganization();
  const author = await organization.createUser('Technician');
  const network = await startNetworkProxy();
  const device = createTestDevice();
  let runtime = null;

  const getSync = () => runtime.sessionStore.getState().sync;
  const getQueue = () => getSync().reports;
  const getEntry = (reportId) => getQueue().store.getState().entries[reportId];
  /** Resolves when a whole pass has ended. */
  const runSync = () => getSync().requestSync();

  async function restartPhone() {
    runtime?.stop();
    runtime = createRuntime({ device, apiUrl: network.apiUrl });
    await runtime.start();
  }

  /** Signs in with a token of the phone's own, which it returns. */
  async function signIn({ email, api } = author) {
    const { token } = await api.post('/auth/sign-in', { email, password: TEST_PASSWORD });
    await runtime.session.start(token);
    await runSync();
    return token;
  }

  async function takePhotos(reportId, photoCount) {
    return photoCount > 0 ? getQueue().importPhotos(reportId, 'library', photoCount) : [];
  }

  /** Saves a report, new unless `id` is given, and waits for the pass that follows. Returns its id. */
  async function saveReport({ id = randomUUID(), photoCount = 0, ...values } = {}) {
    await getQueue().saveReport(
      id,
      buildReportInput({ photoIds: await takePhotos(id, photoCount), ...values }),
    );
    await runSync();
    return id;
  }

  await restartPhone();
  addCleanup(() => runtime.stop());
  const token = await signIn();

  return {
    ...organization,
    author,
    token,
    network,
    device,
    getRuntime: () => runtime,
    getQueue,
    getEntry,
    getReport: (reportId) => mergeReport(getEntry(reportId), undefined, author),
    listWrites: () => network.requestLines.filter((line) => line.startsWith('PUT')),
    runSync,
    restart: restartPhone,
    signIn,
    takePhotos,
    saveReport,
    goOffline() {
      network.setFault('loseRequest');
      device.setConnected(false);
    },
    /** Ends every fault and waits for a pass. */
    async reconnect() {
      // A request that is still failing would put the phone offline again.
      await getSync()?.requestSync();
      network.clearFault();
      device.setConnected(true);
      await runtime.session.refreshAccount();
      if (getSync()) await runSync();
    },
  };
}
