import { render, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { App } from '../../src/App';
import { createSessionStorage } from '../../src/runtime/sessionStorage';
import { addCleanup } from './cleanups';
import { createTestDevice } from './device';
import { startNetworkProxy } from './networkProxy';

/**
 * Launches the whole app against the real server, signed in as `user` when one is given.
 * `fault` is a behavior of the network proxy that applies from the first request.
 * Query it through Testing Library's `screen`, which follows the phone launched last.
 */
export async function launchPhone({ user, device = createTestDevice(), fault } = {}) {
  const network = await startNetworkProxy();
  if (fault) network.setFault(fault);
  if (user)
    await createSessionStorage(device).write({ token: user.token, account: await user.api.get('/me') });

  const renderApp = () => render(<App device={device} apiUrl={network.apiUrl} />);
  let app = await renderApp();
  addCleanup(() => app.unmount());
  addCleanup(() => AccessibilityInfo.announceForAccessibilityWithOptions.mockClear());

  return {
    device,
    network,
    goOffline() {
      network.setFault('loseRequest');
      device.setConnected(false);
    },
    goOnline() {
      network.clearFault();
      device.setConnected(true);
    },
    /** Ends the app and launches it again. Only what it stored remains. */
    async restart() {
      await app.unmount();
      app = await renderApp();
    },
  };
}

export async function waitForStoredText(storage, text) {
  await waitFor(async () => {
    const storedValues = await Promise.all((await storage.getAllKeys()).map(storage.getItem));
    expect(storedValues.join()).toContain(text);
  });
}

export async function waitForAnnouncement(message) {
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(message, {
      queue: true,
    }),
  );
}
