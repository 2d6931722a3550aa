import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createRuntime } from '../../src/runtime/runtime';
import { createSessionStorage } from '../../src/runtime/sessionStorage';
import { addCleanup } from '../support/cleanups';
import { createTestDevice } from '../support/device';
import { startNetworkProxy } from '../support/networkProxy';
import { createTestOrganization } from '../support/organization';
import { buildReportInput } from '../support/reports';

/** A runtime that has not started, on a phone that has stored the session of `user`. */
async function createSignedInRuntime(user) {
  const device = createTestDevice();
  const network = await startNetworkProxy();
  await createSessionStorage(device).write({ token: user.token, account: await user.api.get('/me') });
  return { ...createRuntime({ device, apiUrl: network.apiUrl }), network };
}

async function startRuntime(runtime) {
  addCleanup(runtime.stop);
  await runtime.start();
  return runtime;
}

async function launchSignedInRuntime(user) {
  return startRuntime(await createSignedInRuntime(user));
}

const rejectStorageCall = () => Promise.reject(new Error('Disk I/O error'));

describe('a launch', () => {
  it.each(['getItem', 'getAllKeys'])('ends when storage.%s fails', async (methodName) => {
    const runtime = await createSignedInRuntime((await createTestOrganization()).administrator);
    runtime.device.storage[methodName] = rejectStorageCall;

    await startRuntime(runtime);

    expect(runtime.sessionStore.getState()).toMatchObject({ isRestoring: false, account: null });
  });

  it('sends nothing when the app ends before the session is open', async () => {
    const runtime = await createSignedInRuntime((await createTestOrganization()).administrator);

    const startPromise = runtime.start();
    runtime.stop();
    await startPromise;

    expect(runtime.network.requestLines).toEqual([]);
  });
});

describe('the next user of the phone', () => {
  it('signs in on full storage', async () => {
    const { administrator, createUser } = await createTestOrganization();
    const technician = await createUser('Technician');
    const { session, sessionStore, device } = await launchSignedInRuntime(administrator);
    await session.signOut();
    device.storage.setFull(true);

    await session.start(technician.token);

    expect(sessionStore.getState().account.user.id).toBe(technician.id);
  });

  it("is never stored with the previous user's token", async () => {
    const { administrator, createUser } = await createTestOrganization();
    const technician = await createUser('Technician');
    const { session, device } = await createSignedInRuntime(administrator);
    device.secureStorage.setFull(true);
    addCleanup(session.suspend);

    await session.start(technician.token);

    expect(await createSessionStorage(device).read()).toBeNull();
  });

  it('does not get a record that was cached after the sign-out', async () => {
    const { administrator, createUser } = await createTestOrganization();
    const { session, queryClient } = await launchSignedInRuntime(administrator);
    const requester = await createUser('Requester');
    await session.signOut();
    queryClient.setQueryData(['reservations', 'late'], { number: 1 });

    await session.start(requester.token);

    expect(queryClient.getQueryData(['reservations', 'late'])).toBeUndefined();
  });
});

describe('a refreshed account', () => {
  it.each([
    ['drops the cached reads after the loss of a privilege', ['reports.write'], undefined],
    [
      'keeps the cached reads after a grant',
      ['reports.write', 'reservations.create', 'fleet.track'],
      ['R-1'],
    ],
  ])('%s', async (_, privileges, expectedData) => {
    const { administrator, createUser } = await createTestOrganization();
    const technician = await createUser('Technician');
    const { session, queryClient } = await launchSignedInRuntime(technician);
    queryClient.setQueryData(['reservations'], ['R-1']);
    await administrator.api.patch(`/profiles/${technician.profileId}`, { privileges });

    await session.refreshAccount();

    expect(queryClient.getQueryData(['reservations'])).toEqual(expectedData);
  });
});

it('retries a report that got 403 on syncNow', async () => {
  const { administrator } = await createTestOrganization();
  const { sessionStore, network } = await launchSignedInRuntime(administrator);
  const { reports, syncNow } = sessionStore.getState().sync;
  const reportId = randomUUID();
  const getEntry = () => reports.store.getState().entries[reportId];
  network.setFault('serverError', { pattern: /^PUT/, status: 403, count: 1 });
  await reports.saveReport(reportId, buildReportInput());
  await waitFor(() => expect(getEntry().refusal?.status).toBe(403));

  await syncNow();

  await waitFor(() => expect(getEntry().serverReport?.version).toBe(1));
});
