import { ApiError } from '@redlane/common/api/ApiError';
import { createTestDevice } from '../../test/support/device';
import { createConnectionStore } from '../stores/connectionStore';
import { createConnectionMonitor } from './connectionMonitor';

const NETWORK_ERROR = new ApiError(null, { code: 'network_error', message: 'Injected' });

function startOfflineMonitor(answerProbe) {
  const device = createTestDevice();
  const connectionStore = createConnectionStore();
  const onReconnect = jest.fn();
  const monitor = createConnectionMonitor({
    device,
    apiClient: { get: answerProbe },
    connectionStore,
    onReconnect,
  });
  monitor.start();
  device.setConnected(false);
  return { monitor, connectionStore, onReconnect };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the connection monitor', () => {
  it('stays offline after an answer that was already on its way', async () => {
    const { monitor, connectionStore } = startOfflineMonitor(() => Promise.reject(NETWORK_ERROR));

    monitor.handleSuccess({ headers: {}, config: { sentAtMs: Date.now() - 1 } });
    await jest.advanceTimersByTimeAsync(0);

    expect(connectionStore.getState().isOffline).toBe(true);
  });

  it('reconnects on the answer to a later call', () => {
    const { monitor, connectionStore } = startOfflineMonitor(() => Promise.reject(NETWORK_ERROR));

    monitor.handleSuccess({ headers: {}, config: { sentAtMs: Date.now() + 1 } });

    expect(connectionStore.getState().isOffline).toBe(false);
  });

  it('reconnects once when a probe is answered, whatever the network claims', async () => {
    const { onReconnect } = startOfflineMonitor(async () => '');

    await jest.advanceTimersByTimeAsync(60_000);

    expect(onReconnect).toHaveBeenCalledTimes(1);
  });

  it("corrects the phone's clock by the server's Date header", () => {
    const { monitor, connectionStore } = startOfflineMonitor(async () => '');
    const serverTime = new Date('2031-03-04T05:06:07Z');

    monitor.handleSuccess({
      headers: { 'cache-control': 'no-store', date: serverTime.toUTCString() },
      config: {},
    });

    expect(connectionStore.getState().getServerTimeMs()).toBe(serverTime.getTime());
  });
});
