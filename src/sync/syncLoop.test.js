import { createSyncStore } from '../stores/syncStore';
import { MAX_RETRY_DELAY_MS } from './backoff';
import { createSyncLoop } from './syncLoop';

/** Sends its `items` in order into `sentItems`, after failing `failureCount` times. */
function createQueue(sentItems, items, failureCount = 0) {
  let remainingFailureCount = failureCount;
  return {
    items,
    sendNext: jest.fn(async () => {
      if (items.length === 0) return false;
      remainingFailureCount -= 1;
      if (remainingFailureCount >= 0) throw new Error('Injected failure');
      sentItems.push(items.shift());
      return true;
    }),
  };
}

function createLoop(queues) {
  const syncStore = createSyncStore(null);
  const onPassCompleted = jest.fn();
  return { ...createSyncLoop({ queues, syncStore, onPassCompleted }), syncStore, onPassCompleted };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the sync loop', () => {
  it('returns to the first queue before each request of a later one', async () => {
    const sentItems = [];
    const tripQueue = createQueue(sentItems, []);
    const photoQueue = createQueue(sentItems, ['photo 2']);
    photoQueue.sendNext.mockImplementationOnce(async () => tripQueue.items.push('ping') > 0);

    await createLoop([tripQueue, photoQueue]).requestSync();

    expect(sentItems).toEqual(['ping', 'photo 2']);
  });

  it('sends the other queues while one fails', async () => {
    const sentItems = [];
    const loop = createLoop([createQueue(sentItems, ['start'], 1), createQueue(sentItems, ['report'])]);

    await loop.requestSync();

    expect(sentItems).toEqual(['report']);
  });

  it('does not count a pass with a failure as completed', async () => {
    const loop = createLoop([createQueue([], ['report'], 1)]);

    await loop.requestSync();

    expect(loop.onPassCompleted).not.toHaveBeenCalled();
    expect(loop.syncStore.getState().lastError.message).toBe('Injected failure');
  });

  it('still retries after 100 failures', async () => {
    const sentItems = [];
    await createLoop([createQueue(sentItems, ['report'], 100)]).requestSync();

    await jest.advanceTimersByTimeAsync(100 * MAX_RETRY_DELAY_MS);

    expect(sentItems).toEqual(['report']);
  });

  it('backs off between failures', async () => {
    const queue = createQueue([], ['report'], Infinity);
    await createLoop([queue]).requestSync();

    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(queue.sendNext.mock.calls.length).toBeLessThanOrEqual(6);
  });

  it('sends an item once when it is asked twice at the same time', async () => {
    const sentItems = [];
    const loop = createLoop([createQueue(sentItems, ['report'])]);

    await Promise.all([loop.requestSync(), loop.requestSync()]);

    expect(sentItems).toEqual(['report']);
  });

  it('sends nothing after it is stopped', async () => {
    const sentItems = [];
    const loop = createLoop([createQueue(sentItems, ['report'], 1)]);
    await loop.requestSync();

    loop.stop();
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(sentItems).toEqual([]);
  });
});
