import { createTranslator } from '../locales/translator';
import {
  describeDriverSchedule,
  describeUnavailableReason,
  describeVehicleSuggestion,
  describeWarning,
} from './assignment';
import { addDaysToDate } from './calendar';
import { createFormatters } from './formatters';
import { describeProblems } from './reservations';
import { describeTimelineEntry, describeUpcomingStep } from './timeline';

const t = createTranslator('en');
const locale = { t, ...createFormatters({ t, language: 'en', timeZone: 'Europe/Paris' }) };
const RESERVATION = {
  startAt: '2040-06-01T08:00:00Z',
  endAt: '2040-06-01T09:00:00Z',
  vehicle: { plate: 'TS 1' },
  driver: { displayName: 'Marco Silva' },
  unassignedCause: null,
};

describe('describeProblems', () => {
  it.each([
    ['assignment_due', '07:11', 'Starts in 49 min'],
    ['assignment_due', '08:05', 'Was due to start 5 min ago'],
    ['not_started', '08:15', 'Was due to start 15 min ago'],
    ['overdue', '09:20', 'Was due to end 20 min ago'],
    ['vehicle_unavailable', '07:00', 'TS 1 can’t take this trip'],
    ['driver_unavailable', '07:00', 'Marco Silva can’t take this trip'],
  ])('details %s at %s', (alert, time, detail) => {
    const now = Date.parse(`2040-06-01T${time}:00Z`);

    expect(describeProblems(locale, { ...RESERVATION, alerts: [alert] }, now)).toMatchObject([{ detail }]);
  });

  it('gives the cause of a failed assignment in place of assignment_due', () => {
    const reservation = { ...RESERVATION, alerts: ['assignment_due'], unassignedCause: 'no_drivers' };

    expect(describeProblems(locale, reservation)).toMatchObject([
      { title: 'No vehicle free', detail: t('unassignedCauses.no_drivers') },
    ]);
  });
});

describe('describeTimelineEntry', () => {
  it.each([
    ['created', [], 'Requested'],
    ['assigned', ['driverId', 'status', 'vehicleId'], 'Assigned'],
    ['assigned', ['vehicleId'], 'Reassigned'],
    ['unassigned', ['driverId', 'status', 'vehicleId'], 'Unassigned'],
    ['started', ['positionShared', 'startedAt', 'status'], 'Started'],
    ['completed', ['completedAt', 'status'], 'Completed'],
    ['cancelled', ['cancelReason', 'status'], 'Cancelled'],
    ['updated', ['completedAt'], 'End time corrected'],
    ['updated', ['positionShared'], 'Position sharing changed'],
  ])('names reservation.%s of %j', (eventName, changedFields, title) => {
    const entry = { type: `reservation.${eventName}`, changedFields, actorName: 'Nora' };

    expect(describeTimelineEntry(locale, entry)).toMatchObject({ title, detail: 'by Nora', note: '' });
  });

  it("lists an edit's fields", () => {
    const entry = { type: 'reservation.updated', changedFields: ['destAddress', 'passengers'] };

    expect(describeTimelineEntry(locale, entry).note).toBe('Destination · Passengers');
  });

  it('calls an event without an actor automatic', () => {
    const entry = { type: 'reservation.assigned', changedFields: ['status'], actorName: null };

    expect(describeTimelineEntry(locale, entry).detail).toBe('automatically');
  });
});

describe('describeUpcomingStep', () => {
  it('falls back to the booked end for a trip without a position', () => {
    const reservation = { ...RESERVATION, status: 'in_progress', progress: null };

    expect(describeUpcomingStep(locale, reservation)).toMatchObject({
      detail: 'planned',
      occurredAt: RESERVATION.endAt,
    });
  });
});

describe('the wording of candidates', () => {
  it.each([
    [0, 'Insurance expires today'],
    [1, 'Insurance expires tomorrow'],
    [5, 'Insurance expires in 5 days'],
    [-1, 'Insurance expired'],
  ])('counts %i days to the expiry', (dayCount, expectedText) => {
    const vehicle = { insuranceExpiry: addDaysToDate(locale.getDate(), dayCount) };

    expect(describeWarning(locale, vehicle, 'insurance_due')).toBe(expectedText);
  });

  it.each([
    ['2040-06-01T09:00:00Z', 'Booked until 11:00'],
    ['2040-06-01T23:00:00Z', 'Booked until 01:00 (Sat 2 Jun 2040)'],
  ])('gives the end %s of a booking', (bookedUntil, expectedText) => {
    const vehicle = { unavailableReason: 'booked', bookedUntil };

    expect(describeUnavailableReason(locale, 'vehicle', vehicle, RESERVATION)).toBe(expectedText);
  });

  it.each([
    ['2040-06-01T11:00:00Z', '2 h booked that day · Free until 13:00'],
    ['2040-06-02T06:00:00Z', '2 h booked that day'],
  ])("mentions a driver's next trip at %s only when it is on the same day", (freeUntil, expectedText) => {
    expect(describeDriverSchedule(locale, { bookedMinutes: 120, freeUntil }, RESERVATION)).toBe(expectedText);
  });
});

describe('describeVehicleSuggestion', () => {
  it.each([
    [0, 'Suggested · nearest with enough seats'],
    [null, 'Suggested · lowest mileage with enough seats'],
  ])('gives the reason for a distance of %s km', (distanceKm, expectedText) => {
    expect(describeVehicleSuggestion(locale, { distanceKm })).toBe(expectedText);
  });
});
