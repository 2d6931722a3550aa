import { mock } from 'node:test';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { expect, test } from '@playwright/test';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { createQueryInvalidator } from '../src/live/queryInvalidator.js';

test.afterEach(() => mock.reset());

/** A loaded query that is on screen, whose data is the count of its refetches. */
function observeQuery(queryClient, queryKey) {
  let fetchCount = 0;
  const queryFn = () => (fetchCount += 1);
  new QueryObserver(queryClient, { queryKey, queryFn, initialData: 0, staleTime: Infinity }).subscribe(
    () => {},
  );
  return () => queryClient.getQueryData(queryKey);
}

test('a flood of events refetches each affected query once, and no other', async () => {
  const queryClient = new QueryClient();
  const queryKeys = [
    ['reservations', 'list', {}],
    ['reservations', 'id-1'],
    ['reservations', 'other-id'],
    ['vehiclePositions'],
  ];
  const countGetters = queryKeys.map((queryKey) => observeQuery(queryClient, queryKey));
  const { invalidateRecord } = createQueryInvalidator(queryClient);

  for (let index = 0; index < 10_000; index += 1)
    invalidateRecord({ type: 'reservation.assigned', id: `id-${index}` });

  await expect.poll(() => countGetters.map((getCount) => getCount())).toEqual([1, 1, 0, 0]);
});

test("a large fleet's console waits before it refetches", async () => {
  mock.timers.enable({ apis: ['setTimeout'] });
  mock.method(Math, 'random', () => 0.5);
  const queryClient = new QueryClient();
  queryClient.setQueryData(['dashboard'], { fleetCounts: { total: 10_000 } });
  const getFetchCount = observeQuery(queryClient, ['vehicles', 'list', {}]);

  createQueryInvalidator(queryClient).invalidateRecord({ type: 'vehicle.updated', id: 'id-1' });
  const fetchCounts = [];
  for (const elapsedMs of [50, 13_000, 500]) {
    mock.timers.tick(elapsedMs);
    await waitForNextTurn();
    fetchCounts.push(getFetchCount());
  }

  expect(fetchCounts).toEqual([0, 0, 1]);
});
