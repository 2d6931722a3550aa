import { ApiError } from '@redlane/common/api/ApiError';
import { QueryObserver } from '@tanstack/react-query';
import { createQueryClient } from '@redlane/common/queries/queryClient';
import { createMemoryStorage } from '../../test/support/device/memoryStorage';
import { MAX_CACHE_CHARACTERS, persistQueryCache } from './queryCache';

async function openCache(storage, userId) {
  const queryClient = createQueryClient({ gcTime: Infinity });
  return { queryClient, ...(await persistQueryCache(queryClient, storage, userId)) };
}

function refuseQuery(queryClient, queryKey) {
  const error = new ApiError(404, { code: 'not_found', message: 'Not found' });
  return queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject(error) });
}

function disconnectQuery(queryClient, queryKey) {
  const error = new ApiError(null, { code: 'network_error', message: 'Network Error' });
  return queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject(error) });
}

const flushThrottledWrites = () => jest.advanceTimersByTimeAsync(5000);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the read cache', () => {
  it('keeps the data of a query whose refetch failed', async () => {
    const storage = createMemoryStorage();
    const { queryClient } = await openCache(storage, 'user-a');
    queryClient.setQueryData(['vehicles'], ['AB-123']);
    await disconnectQuery(queryClient, ['vehicles']);
    await flushThrottledWrites();

    const reopenedCache = await openCache(storage, 'user-a');

    expect(reopenedCache.queryClient.getQueryState(['vehicles'])).toMatchObject({
      data: ['AB-123'],
      error: null,
    });
  });

  it('does not store a record that the server has refused', async () => {
    const storage = createMemoryStorage();
    const { queryClient } = await openCache(storage, 'user-a');
    queryClient.setQueryData(['vehicle'], 'AB-123');

    await refuseQuery(queryClient, ['vehicle']);
    await flushThrottledWrites();

    expect((await openCache(storage, 'user-a')).queryClient.getQueryData(['vehicle'])).toBeUndefined();
  });

  it('drops a refused record when its screen closes', async () => {
    const { queryClient } = await openCache(createMemoryStorage(), 'user-a');
    queryClient.setQueryData(['vehicle'], 'AB-123');
    const unsubscribe = new QueryObserver(queryClient, { queryKey: ['vehicle'], enabled: false }).subscribe(
      jest.fn(),
    );
    await refuseQuery(queryClient, ['vehicle']);

    unsubscribe();

    expect(queryClient.getQueryData(['vehicle'])).toBeUndefined();
  });

  it('keeps the refusal when a later fetch loses the network', async () => {
    const { queryClient } = await openCache(createMemoryStorage(), 'user-a');
    queryClient.setQueryData(['vehicle'], 'AB-123');
    await refuseQuery(queryClient, ['vehicle']);

    await disconnectQuery(queryClient, ['vehicle']);

    expect(queryClient.getQueryState(['vehicle']).error.status).toBe(404);
  });

  it('forgets the refusal once the server returns the record', async () => {
    const { queryClient } = await openCache(createMemoryStorage(), 'user-a');
    await refuseQuery(queryClient, ['vehicle']);
    await queryClient.prefetchQuery({ queryKey: ['vehicle'], queryFn: async () => 'AB-123' });

    await disconnectQuery(queryClient, ['vehicle']);

    expect(queryClient.getQueryState(['vehicle']).error.code).toBe('network_error');
  });

  it('removes a refused record from the cached lists', async () => {
    const { queryClient } = await openCache(createMemoryStorage(), 'user-a');
    const listKey = ['vehicles', 'list', {}];
    queryClient.setQueryData(listKey, { pages: [{ items: [{ id: 'a' }, { id: 'b' }] }] });

    await refuseQuery(queryClient, ['vehicles', 'a']);

    expect(queryClient.getQueryData(listKey)).toEqual({ pages: [{ items: [{ id: 'b' }] }] });
  });

  it('is hidden from another user', async () => {
    const storage = createMemoryStorage();
    (await openCache(storage, 'user-a')).queryClient.setQueryData(['vehicles'], ['AB-123']);
    await flushThrottledWrites();

    expect((await openCache(storage, 'user-b')).queryClient.getQueryData(['vehicles'])).toBeUndefined();
  });

  it('drops the oldest queries past its size limit', async () => {
    const storage = createMemoryStorage();
    const { queryClient } = await openCache(storage, 'user-a');
    const largeText = 'x'.repeat(MAX_CACHE_CHARACTERS * 0.6);
    queryClient.setQueryData(['older'], largeText, { updatedAt: 1 });
    queryClient.setQueryData(['newer'], largeText, { updatedAt: 2 });
    await flushThrottledWrites();

    const restoredQueries = (await openCache(storage, 'user-a')).queryClient.getQueryCache().getAll();

    expect(restoredQueries.map((query) => query.queryKey)).toEqual([['newer']]);
  });

  it('leaves no timer running after stop', async () => {
    const { queryClient, stop } = await openCache(createMemoryStorage(), 'user-a');
    queryClient.setQueryData(['vehicles'], ['AB-123']);
    await jest.advanceTimersByTimeAsync(10);
    queryClient.setQueryData(['vehicles'], ['CD-456']);
    await jest.advanceTimersByTimeAsync(10);

    stop();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('stays erased when a throttled write was waiting', async () => {
    const storage = createMemoryStorage();
    const { queryClient, clear } = await openCache(storage, 'user-a');
    queryClient.setQueryData(['vehicles'], ['AB-123']);
    queryClient.setQueryData(['vehicles'], ['CD-456']);

    await clear();
    await flushThrottledWrites();

    expect(await storage.getAllKeys()).toEqual([]);
  });
});
