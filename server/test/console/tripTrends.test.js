import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { bookReservation, buildWindow, postAction } from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { createAssignedTrip, getTimeAt } from '../trips/tripFixtures.js';

const SECONDS_PER_DAY = 86_400;

const getTrends = (caller, query) => requireSuccess(caller.get('/dashboard/trends', query));

async function listCounts(caller, dayCount) {
  const { tripsPerDay } = await getTrends(caller, { dayCount });
  return tripsPerDay.map(({ count }) => count);
}

describe('trips per day', () => {
  it('cover the 14 days up to today', async () => {
    const { dispatcher } = await createTestOrganization();

    const { tripsPerDay } = await getTrends(dispatcher);

    expect([tripsPerDay.length, tripsPerDay[0], tripsPerDay.at(-1)]).toEqual([
      14,
      { date: '2026-12-30', count: 0 },
      { date: '2027-01-12', count: 0 },
    ]);
  });

  it("count a trip across the organization's midnight on both days", async () => {
    const { dispatcher, clock } = await createTestOrganization();
    await bookReservation(dispatcher, {
      startAt: '2027-01-12T23:30:00+01:00',
      endAt: '2027-01-13T00:30:00+01:00',
    });
    clock.setTime(getTimeAt(2 * SECONDS_PER_DAY));

    expect(await listCounts(dispatcher, 4)).toEqual([0, 1, 1, 0]);
  });

  it('leave out cancelled trips', async () => {
    const { dispatcher } = await createTestOrganization();
    await bookReservation(dispatcher);
    await postAction(dispatcher, await bookReservation(dispatcher), 'cancel', { reason: 'Booked twice' });

    expect(await listCounts(dispatcher, 1)).toEqual([1]);
  });

  it("count only the caller's reservations without reservations.viewAll", async () => {
    const { requester, technician } = await createTestOrganization();
    await bookReservation(requester);
    await bookReservation(technician, buildWindow('11:00', '12:00'));

    expect(await listCounts(requester, 1)).toEqual([1]);
  });

  it('are refused for more than 31 days', async () => {
    const { dispatcher } = await createTestOrganization();

    expect((await dispatcher.get('/dashboard/trends', { dayCount: 32 })).status).toBe(422);
  });
});

describe('on-time starts', () => {
  it.each([
    { lateMinutes: 9, onTimeCount: 1 },
    { lateMinutes: 10, onTimeCount: 0 },
  ])('count $onTimeCount for a start $lateMinutes minutes late', async ({ lateMinutes, onTimeCount }) => {
    const { trip, clock, supervisor } = await createAssignedTrip();
    clock.setTime(getTimeAt((10 + lateMinutes) * 60));
    await requireSuccess(trip.startTrip());

    expect((await getTrends(supervisor)).starts).toEqual({ startedCount: 1, onTimeCount });
  });

  it.each([
    { dayCount: 6, startedCount: 1 },
    { dayCount: 7, startedCount: 0 },
  ])('count $startedCount for a trip $dayCount days ago', async ({ dayCount, startedCount }) => {
    const { trip, clock, supervisor } = await createAssignedTrip();
    await requireSuccess(trip.startTrip());
    clock.setTime(getTimeAt(dayCount * SECONDS_PER_DAY));

    expect((await getTrends(supervisor)).starts.startedCount).toBe(startedCount);
  });
});
