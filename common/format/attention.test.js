import { RESERVATION_ALERT_VALUES } from '../api/generated/constants';
import { createTranslator } from '../locales/translator';
import { describeAbsencePeriod } from './absences';
import { describeReservationAttention, describeVehicleAttention, selectAttentionRecords } from './attention';
import { createFormatters } from './formatters';
import { describeReassignment } from './reassignment';

const NOW = Date.parse('2027-01-12T08:41:00Z');
const RESERVATION = {
  number: 1050,
  purpose: 'pickup',
  passengers: 8,
  startAt: '2027-01-12T09:30:00Z',
  alerts: [],
  unassignedCause: null,
};
const VEHICLE = { plate: 'SAX 2258', make: 'Toyota', model: 'Proace', insuranceExpiry: '2027-01-17' };

const t = createTranslator('en');
const locale = { t, ...createFormatters({ t, language: 'en', timeZone: 'Europe/Paris' }) };

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe('describeReservationAttention', () => {
  const describeWith = (values) => describeReservationAttention(locale, { ...RESERVATION, ...values }, NOW);

  it('counts down to a trip without a vehicle', () => {
    expect(describeWith({ alerts: ['assignment_due'] })).toMatchObject({
      title: '10:30 pickup has no vehicle',
      detail: 'R-1050 · Starts in 49 min',
    });
  });

  it('names the day of a trip that is not today', () => {
    expect(
      describeWith({ unassignedCause: 'vehicles_booked', startAt: '2027-01-12T23:30:00Z' }),
    ).toMatchObject({
      title: 'No vehicle free at 00:30',
      detail: 'R-1050 · Tomorrow · 8 passengers',
    });
  });

  it('does not blame the fleet for a missing driver', () => {
    expect(describeWith({ unassignedCause: 'drivers_absent' }).title).toBe('No driver free at 10:30');
  });

  it.each(RESERVATION_ALERT_VALUES)('has a title for %s', (alert) => {
    expect(describeWith({ alerts: [alert] }).title).toMatch(/^10:30 pickup /);
  });
});

describe('describeVehicleAttention', () => {
  it('leads with the most serious warning and keeps the other', () => {
    const vehicle = { ...VEHICLE, warnings: ['service_overdue', 'insurance_due'] };

    expect(describeVehicleAttention(locale, vehicle)).toMatchObject({
      tone: 'danger',
      title: 'Service overdue',
      detail: 'SAX 2258 · Toyota Proace · Insurance expires in 5 days',
    });
  });
});

describe('selectAttentionRecords', () => {
  it.each([
    { reservationCount: 4, vehicleCount: 0, expectedCounts: [3, 0] },
    { reservationCount: 3, vehicleCount: 2, expectedCounts: [2, 1] },
    { reservationCount: 1, vehicleCount: 3, expectedCounts: [1, 2] },
  ])(
    'fills three rows from $reservationCount trips and $vehicleCount vehicles',
    ({ reservationCount, vehicleCount, expectedCounts }) => {
      const needsAttention = {
        reservations: Array(reservationCount).fill({ ...RESERVATION, alerts: ['overdue'] }),
        vehicles: Array(vehicleCount).fill(VEHICLE),
      };

      const { reservations, vehicles } = selectAttentionRecords(needsAttention, 3);

      expect([reservations.length, vehicles.length]).toEqual(expectedCounts);
    },
  );

  it('leaves out a trip that no longer has a problem', () => {
    expect(selectAttentionRecords({ reservations: [RESERVATION], vehicles: [] }, 3).reservations).toEqual([]);
  });
});

describe('describeReassignment', () => {
  it.each([
    { reassigned: [1, 2], unresolved: [], expected: { tone: 'success', title: '2 trips reassigned' } },
    { reassigned: [1], unresolved: [2], expected: { tone: 'warning', title: '1 trip reassigned' } },
    { reassigned: [], unresolved: [1], expected: { tone: 'warning', title: 'No trip could be reassigned' } },
    { reassigned: [], unresolved: [], expected: { tone: 'success', title: 'No trip is affected' } },
  ])('says "$expected.title"', ({ expected, ...reassignment }) => {
    expect(describeReassignment(locale, reassignment)).toMatchObject(expected);
  });
});

describe('describeAbsencePeriod', () => {
  it('counts the first and the last day', () => {
    const absence = { fromDate: '2027-03-27', toDate: '2027-03-29' };

    expect(describeAbsencePeriod(locale, absence)).toBe('Sat 27 Mar – Mon 29 Mar · 3 days');
  });
});
