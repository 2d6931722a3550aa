import { createFormatters } from '@redlane/common/format/formatters';
import { createTranslator } from '@redlane/common/locales/translator';
import { createReminderAdapter } from '../../../test/support/device/reminders';
import { buildReminders } from './buildReminders';
import { createReminderScheduler } from './reminderScheduler';

const NOW_MS = Date.parse('2040-01-02T07:00:00Z');
const t = createTranslator('en');
const locale = { t, ...createFormatters({ t, language: 'en', timeZone: 'Europe/Paris' }) };

function buildTrip({ startsInMinutes = 120, ...values } = {}) {
  return {
    id: 'trip-1',
    number: 1048,
    status: 'assigned',
    startAt: new Date(NOW_MS + startsInMinutes * 60_000).toISOString(),
    pickupAddress: 'Gare de Lyon, Paris',
    destAddress: 'Tour Eiffel, Paris',
    passengers: 2,
    requester: { displayName: 'Clara Weiss' },
    vehicle: { plate: 'TS 1' },
    ...values,
  };
}

function launchScheduler(adapter = createReminderAdapter()) {
  const scheduler = createReminderScheduler(adapter);
  const setTrips = (trips, clockOffsetMs = 0) =>
    scheduler.setSchedule({ reminders: buildReminders(locale, trips, clockOffsetMs), channelName: 'Trips' });
  const listTimes = () => adapter.listScheduled().map(({ remindAtMs }) => locale.formatTime(remindAtMs));
  return { adapter, scheduler, setTrips, listTimes };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

describe('a reminder', () => {
  it("comes 30 minutes before the trip, and names it in the organization's zone", async () => {
    const { adapter, setTrips } = launchScheduler();

    await setTrips([buildTrip()]);

    expect(adapter.listScheduled()).toMatchObject([
      {
        reservationId: 'trip-1',
        remindAtMs: Date.parse('2040-01-02T08:30:00Z'),
        title: 'Your trip R-1048 starts at 10:00',
        body: 'Gare de Lyon → Tour Eiffel\nTS 1 · Clara Weiss + 1',
      },
    ]);
  });

  it("allows for a phone whose clock is behind the server's", async () => {
    const { setTrips, listTimes } = launchScheduler();

    await setTrips([buildTrip()], 10 * 60_000);

    expect(listTimes()).toEqual(['09:20']);
  });

  it('follows a moved trip', async () => {
    const { setTrips, listTimes } = launchScheduler();
    await setTrips([buildTrip()]);

    await setTrips([buildTrip({ startsInMinutes: 180 })]);

    expect(listTimes()).toEqual(['10:30']);
  });

  it('returns when a withdrawn trip is assigned again', async () => {
    const { setTrips, listTimes } = launchScheduler();
    await setTrips([buildTrip()]);
    await setTrips([]);

    await setTrips([buildTrip()]);

    expect(listTimes()).toEqual(['09:30']);
  });

  it('is not set for a trip less than 30 minutes away', async () => {
    const { setTrips, listTimes } = launchScheduler();

    await setTrips([buildTrip({ startsInMinutes: 29 })]);

    expect(listTimes()).toEqual([]);
  });

  it.each([
    ['stays once due', 'assigned', ['09:30']],
    ['is withdrawn when its trip starts', 'in_progress', []],
  ])('%s', async (_, status, expectedTimes) => {
    const { setTrips, listTimes } = launchScheduler();
    await setTrips([buildTrip()]);
    jest.setSystemTime(NOW_MS + 100 * 60_000);

    await setTrips([buildTrip({ status })]);

    expect(listTimes()).toEqual(expectedTimes);
  });
});

describe('the reminder scheduler', () => {
  it('holds the 64 soonest reminders', async () => {
    const { adapter, setTrips } = launchScheduler();
    const trips = Array.from({ length: 70 }, (_, index) =>
      buildTrip({ id: `trip-${index}`, startsInMinutes: 60 * (index + 1) }),
    );
    await setTrips(trips.slice(1));

    await setTrips(trips);

    const scheduledIds = adapter.listScheduled().map(({ reservationId }) => reservationId);
    expect(new Set(scheduledIds)).toEqual(new Set(trips.slice(0, 64).map(({ id }) => id)));
  });

  it('schedules an unchanged reminder once', async () => {
    const { adapter, setTrips } = launchScheduler();
    await setTrips([buildTrip()]);

    await setTrips([buildTrip()]);

    expect(adapter.schedule).toHaveBeenCalledTimes(1);
  });

  it('schedules again when exact timing is granted', async () => {
    const { adapter, scheduler, setTrips } = launchScheduler();
    adapter.access = 'inexact';
    await setTrips([buildTrip()]);

    await scheduler.requestAccess();

    expect(adapter.schedule).toHaveBeenCalledTimes(2);
  });

  it('reports a failure, and repeats the operation at the next refresh', async () => {
    const { adapter, scheduler, setTrips, listTimes } = launchScheduler();
    adapter.schedule.mockRejectedValueOnce(new Error('Injected'));
    await setTrips([buildTrip()]);
    expect(scheduler.store.getState().hasFailed).toBe(true);

    await scheduler.refresh();

    expect(listTimes()).toEqual(['09:30']);
  });

  it('leaves no reminder when a schedule races with clear', async () => {
    const { scheduler, setTrips, listTimes } = launchScheduler();
    const runningOperation = setTrips([buildTrip()]);
    await Promise.resolve();

    await Promise.all([runningOperation, scheduler.clear(), setTrips([buildTrip({ id: 'trip-2' })])]);

    expect(listTimes()).toEqual([]);
  });
});
