import { applyQueuedActions } from './queuedActions';
import { buildTrip } from './tripQueue';

const RESERVATION = {
  id: 'trip-1',
  version: 1,
  status: 'assigned',
  driverId: 'driver-1',
  alerts: ['not_started'],
  allowedActions: ['cancel', 'start', 'addReport'],
};
const STARTED_TRIP = buildTrip(RESERVATION, { startedAt: '2027-01-12T08:00:00Z' });

describe('applyQueuedActions', () => {
  it('shows a queued Start as a trip in progress', () => {
    expect(applyQueuedActions(RESERVATION, [STARTED_TRIP])).toMatchObject({
      status: 'in_progress',
      startedAt: STARTED_TRIP.startedAt,
      alerts: [],
      allowedActions: ['complete', 'addReport'],
    });
  });

  it('shows a queued End as a completed trip', () => {
    const endRequest = { values: { occurredAt: '2027-01-12T08:30:00Z' } };

    expect(applyQueuedActions(RESERVATION, [{ ...STARTED_TRIP, isOver: true, endRequest }])).toMatchObject({
      status: 'completed',
      completedAt: '2027-01-12T08:30:00Z',
      allowedActions: ['addReport'],
    });
  });

  it.each([{ status: 'cancelled' }, { driverId: 'driver-2' }])("prefers the server's %o", (changes) => {
    const changedReservation = { ...RESERVATION, ...changes, version: 2 };

    expect(applyQueuedActions(changedReservation, [STARTED_TRIP])).toBe(changedReservation);
  });

  it('does not apply a refused Start', () => {
    expect(applyQueuedActions(RESERVATION, [{ ...STARTED_TRIP, isOver: true }])).toBe(RESERVATION);
  });
});
