import { describe, expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { bookReservation } from '../support/reservationFixtures.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestClock } from '../support/testClock.js';
import { getFileDatabase } from '../support/testDatabase.js';
import { createTestOrganization } from '../support/testOrganization.js';

function runConcurrently(callCount, callback) {
  return Promise.all(Array.from({ length: callCount }, (_, index) => callback(index)));
}

function countDistinct(records, field) {
  return new Set(records.map((record) => record[field])).size;
}

describe('concurrent automatic reservations for one window', () => {
  it('give the only vehicle to 1 of 20', async () => {
    const { requester, createVehicle, createDriver } = await createTestOrganization();
    await Promise.all([createVehicle(), createDriver(), createDriver()]);

    const reservations = await runConcurrently(20, () => bookReservation(requester));

    expect(reservations.map(({ status }) => status).sort()).toEqual([
      'assigned',
      ...Array(19).fill('requested'),
    ]);
  });

  it('give 50 vehicles and drivers to 50 of 200, through two server processes', async () => {
    // The processes read the system clock.
    const clock = createTestClock(new Date());
    const { requester, createVehicle, createDriver } = await createTestOrganization({ clock });
    await runConcurrently(50, () => Promise.all([createVehicle(), createDriver()]));
    const { url } = await getFileDatabase();
    const callers = await runConcurrently(2, async () => {
      const { origin, stop } = await startServerProcess({ DATABASE_URL: url });
      onTestFinished(() => stop());
      return createApiClient(origin, requester.token);
    });
    const window = { startAt: clock.getTimeAfter({ hours: 1 }), endAt: clock.getTimeAfter({ hours: 2 }) };

    const reservations = await runConcurrently(200, (index) => bookReservation(callers[index % 2], window));

    const assigned = reservations.filter(({ status }) => status === 'assigned');
    expect(assigned).toHaveLength(50);
    expect([countDistinct(assigned, 'vehicleId'), countDistinct(assigned, 'driverId')]).toEqual([50, 50]);
    expect(countDistinct(reservations, 'number')).toBe(200);
  });
});
