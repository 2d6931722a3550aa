import { describe, expect, it } from 'vitest';
import { applyPlan, createSolvedPlan, createSwappableDay } from '../dayPlans/dayPlanFixtures.js';
import { requireSuccess } from '../support/apiClient.js';
import { bookReservation, buildWindow } from '../support/reservationFixtures.js';
import { bookSeries } from '../support/seriesFixtures.js';
import { applyAction, captureNotifications, captureTypes, createTeam, readInbox } from './fixtures.js';

async function createTeamWithSeries() {
  const team = await createTeam();
  return { ...team, series: await bookSeries(team.requester) };
}

describe('a series', () => {
  it('is one message that counts its trips, lists the first and opens the series', async () => {
    const { requester, driver } = await createTeam();

    const series = await bookSeries(requester, { endDate: '2027-01-29' });

    const [notification, ...otherNotifications] = await readInbox(driver);
    expect(otherNotifications).toEqual([]);
    expect(notification.counts).toEqual([{ type: 'trip_assigned', count: 10 }]);
    expect(notification.items.map(({ reservation }) => reservation.number)).toEqual([
      1001, 1002, 1003, 1004, 1005,
    ]);
    expect(notification.target).toEqual({
      recordType: 'reservation',
      recordId: null,
      filters: { seriesId: series.id },
    });
  });

  it('tells the dispatchers only of its trip without a vehicle', async () => {
    const team = await createTeam();
    await bookReservation(team.technician, buildWindow('09:00', '10:00', '2027-01-20'));

    const types = await captureTypes(team, () =>
      bookSeries(team.dispatcher, { requesterId: team.requester.id }),
    );

    expect(types).toEqual({
      driver: ['trip_assigned'],
      requester: ['trip_confirmed'],
      administrator: ['vehicle_needed'],
    });
  });

  it('gives a requester who dispatches one message for both roles', async () => {
    const team = await createTeam();
    await bookReservation(team.technician, buildWindow('09:00', '10:00', '2027-01-20'));

    await bookSeries(team.administrator, { requesterId: team.dispatcher.id });

    const counts = [
      { type: 'trip_confirmed', count: 4 },
      { type: 'vehicle_needed', count: 1 },
    ];
    expect(await readInbox(team.dispatcher)).toMatchObject([{ type: 'trips_updated', counts }]);
  });

  it('is edited with one message to each person', async () => {
    const {
      series: { reservation },
      ...team
    } = await createTeamWithSeries();
    const body = { version: reservation.version, notes: 'Gate 2' };

    const types = await captureTypes(team, () =>
      requireSuccess(team.dispatcher.patch(`/reservations/${reservation.id}/following`, body)),
    );

    expect(types).toEqual({ driver: ['trip_changed'], requester: ['trip_changed'] });
  });

  it('is cancelled with one message to each person', async () => {
    const { series, ...team } = await createTeamWithSeries();

    const types = await captureTypes(team, () =>
      applyAction(team.dispatcher, series.reservation, 'cancel-following', { reason: 'Closed' }),
    );

    expect(types).toEqual({ driver: ['trip_cancelled'], requester: ['trip_cancelled'] });
  });

  it('passes from an absent driver to another with one message to each person', async () => {
    const team = await createTeamWithSeries();
    const driverId = team.driver.id;
    await requireSuccess(
      team.dispatcher.post('/absences', { driverId, fromDate: '2027-01-18', toDate: '2027-01-22' }),
    );

    const types = await captureTypes(team, () =>
      requireSuccess(team.dispatcher.post('/reservations/reassign', { driverId })),
    );

    expect(types).toEqual({
      driver: ['trip_removed'],
      otherDriver: ['trip_assigned'],
      requester: ['trip_changed'],
    });
  });
});

describe('a day plan', () => {
  it('gives each person one message, which opens the day', async () => {
    const day = await createSwappableDay();
    const [driver, otherDriver] = day.drivers;
    const dayPlan = await createSolvedPlan(day);

    const notifications = await captureNotifications({ ...day, driver, otherDriver }, async () => {
      await requireSuccess(applyPlan(day.dispatcher, dayPlan));
      await requireSuccess(applyPlan(day.dispatcher, dayPlan));
    });

    expect(Object.keys(notifications)).toEqual(['requester', 'driver', 'otherDriver']);
    expect(notifications).toMatchObject({
      driver: [{}],
      otherDriver: [{}],
      requester: [
        { counts: [{ type: 'trip_changed', count: 2 }], target: { filters: { date: '2027-01-12' } } },
      ],
    });
  });
});

describe('a move in the planner', () => {
  it('to another time and driver gives each person one message', async () => {
    const team = await createTeam();
    const trip = await bookReservation(team.requester);
    const move = { startAt: buildWindow('14:00', '15:00').startAt, driverId: team.otherDriver.id };

    const types = await captureTypes(team, () => applyAction(team.dispatcher, trip, 'move', move));

    expect(types).toEqual({
      driver: ['trip_removed'],
      otherDriver: ['trip_assigned'],
      requester: ['trip_changed'],
    });
  });
});
