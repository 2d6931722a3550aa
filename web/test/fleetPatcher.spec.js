import { expect, test } from '@playwright/test';
import { QueryClient } from '@tanstack/react-query';
import { patchFleet } from '../src/live/fleetPatcher.js';

const queryKey = ['vehiclePositions'];
const FIRST_VEHICLE = { id: 'id-1', plate: 'AA 1', status: 'available' };
const SECOND_VEHICLE = { id: 'id-2', plate: 'BB 2', status: 'available' };

function createLoadedClient() {
  const queryClient = new QueryClient();
  queryClient.setQueryData(queryKey, { items: [FIRST_VEHICLE, SECOND_VEHICLE] });
  return queryClient;
}

test('a changed vehicle replaces its item, and needs no fetch', () => {
  const queryClient = createLoadedClient();
  const changedVehicle = { ...SECOND_VEHICLE, status: 'in_use' };

  expect(patchFleet(queryClient, [changedVehicle])).toBe(true);
  expect(queryClient.getQueryData(queryKey).items).toEqual([FIRST_VEHICLE, changedVehicle]);
});

test('a new vehicle needs a fetch', () => {
  expect(patchFleet(createLoadedClient(), [{ id: 'id-3', plate: 'AB 3' }])).toBe(false);
});

test('a new plate needs a fetch', () => {
  expect(patchFleet(createLoadedClient(), [{ ...FIRST_VEHICLE, plate: 'CC 1' }])).toBe(false);
});

test('a change during a fetch needs another', () => {
  const queryClient = createLoadedClient();
  queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.withResolvers().promise });

  expect(patchFleet(queryClient, [{ ...FIRST_VEHICLE, status: 'in_use' }])).toBe(false);
});
