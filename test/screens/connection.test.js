import { screen, waitFor } from '@testing-library/react-native';
import { pullToRefresh, tapControl } from '../support/gestures';
import { createTestOrganization } from '../support/organization';
import { launchPhone, waitForAnnouncement, waitForStoredText } from '../support/phone';

async function launchPhoneWithOneVehicle() {
  const { administrator, createVehicle } = await createTestOrganization();
  await createVehicle({ plate: 'AB-123' });
  return { administrator, createVehicle, ...(await launchPhone({ user: administrator })) };
}

async function openFleet() {
  await tapControl('Fleet');
  await screen.findByText('AB-123');
}

describe('with a failing server', () => {
  it('shows the cause and loads the list on Retry', async () => {
    const { network } = await launchPhoneWithOneVehicle();
    network.setFault('serverError', { pattern: /GET \/api\/vehicles/ });
    await tapControl('Fleet');
    await screen.findByText('The server had a problem. Try again in a moment.');

    network.clearFault();
    await tapControl('Retry');

    expect(await screen.findByText('AB-123')).toBeVisible();
  });

  it('keeps the cached list under the failure', async () => {
    const { network } = await launchPhoneWithOneVehicle();
    await openFleet();
    network.setFault('serverError');

    await pullToRefresh();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
    expect(screen.getByText('AB-123')).toBeVisible();
  });
});

describe('with an unreachable server', () => {
  it('shows the offline banner behind a captive portal', async () => {
    const { network } = await launchPhoneWithOneVehicle();
    await openFleet();
    network.setFault('captivePortal');

    await pullToRefresh();

    expect(await screen.findByText('You’re offline')).toBeVisible();
  });

  it('announces the outage to the screen reader', async () => {
    const phone = await launchPhoneWithOneVehicle();

    phone.goOffline();

    await waitForAnnouncement('You’re offline');
  });

  it('opens a cached list with its age after a restart', async () => {
    const phone = await launchPhoneWithOneVehicle();
    await openFleet();
    await waitForStoredText(phone.device.storage, 'AB-123');

    phone.goOffline();
    await phone.restart();
    await openFleet();

    expect(screen.getByText(/Showing what was loaded/)).toBeVisible();
  });

  it('refreshes the screen when the connection returns', async () => {
    const phone = await launchPhoneWithOneVehicle();
    await openFleet();
    phone.goOffline();
    await phone.createVehicle({ plate: 'CD-456' });

    phone.goOnline();

    expect(await screen.findByText('CD-456')).toBeVisible();
  });
});

describe('when the server ends the session', () => {
  it('returns to Sign-in and says why', async () => {
    const { administrator, device } = await launchPhoneWithOneVehicle();
    await openFleet();
    await administrator.api.post('/auth/sign-out');

    device.returnToForeground();

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeVisible();
  });

  it('erases the token and the read cache', async () => {
    const { administrator, device } = await launchPhoneWithOneVehicle();
    await openFleet();
    await waitForStoredText(device.storage, 'AB-123');
    await administrator.api.post('/auth/sign-out');

    device.returnToForeground();

    await waitFor(async () => expect(await device.secureStorage.getAllKeys()).toEqual([]));
    expect(await device.storage.getItem(`queryCache:${administrator.id}`)).toBeNull();
  });
});
