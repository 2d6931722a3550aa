import {
  CANDIDATE_WARNING_VALUES,
  DRIVER_UNAVAILABLE_REASON_VALUES,
  RESERVATION_ACTION_VALUES,
  RESERVATION_ALERT_VALUES,
  UNASSIGNED_CAUSE_VALUES,
  VEHICLE_UNAVAILABLE_REASON_VALUES,
} from '../api/generated/constants';
import { createTranslator, i18n } from '../locales/translator';
import { createAbsenceFormSchema } from './absences';
import {
  createReservationFormSchema,
  getNewReservationFormValues,
  getRebookingFormValues,
  getReservationFormValues,
} from './reservations';

const t = createTranslator('en');
const NOW = Date.parse('2027-01-12T08:07:00Z');
const VALID_VALUES = {
  ...getNewReservationFormValues(NOW),
  pickup: { label: 'Teatro Solís', lat: -34.9, lng: -56.2 },
  destination: { label: 'Tres Cruces', lat: -34.89, lng: -56.17 },
};

function getMessagesByField(schema, values) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message]));
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe('the reservation form', () => {
  it('starts at the next quarter of an hour', () => {
    expect(VALID_VALUES).toMatchObject({
      startAt: '2027-01-12T08:15:00.000Z',
      endAt: '2027-01-12T09:15:00.000Z',
    });
  });

  it('reads back the body that it builds', () => {
    expect(getReservationFormValues(createReservationFormSchema(t).parse(VALID_VALUES))).toEqual(
      VALID_VALUES,
    );
  });

  it.each([
    [{ endAt: '2027-01-12T08:00:00Z' }, { endAt: 'Must be after the start' }],
    [{ endAt: '2027-01-13T08:16:00Z' }, { endAt: 'At most 24 hours after the start' }],
    [{ startAt: '2027-01-12T08:01:00Z' }, { startAt: 'Can’t be in the past' }],
    [{ startAt: '2027-01-12T08:02:00Z' }, {}],
    [{ passengers: 0 }, { passengers: 'Must be from 1 to 99' }],
    [
      { pickup: null, endAt: VALID_VALUES.startAt },
      { pickup: 'Required', endAt: 'Must be after the start' },
    ],
  ])('answers %j with %j', (overrides, expectedMessages) => {
    expect(getMessagesByField(createReservationFormSchema(t), { ...VALID_VALUES, ...overrides })).toEqual(
      expectedMessages,
    );
  });

  it("accepts an edited reservation's start that has passed", () => {
    const values = { ...VALID_VALUES, startAt: '2027-01-12T07:00:00.000Z' };

    expect(getMessagesByField(createReservationFormSchema(t, values), values)).toEqual({});
  });

  it('books a past trip again with its duration, for the user', () => {
    const reservation = {
      requesterId: 'colleague',
      startAt: '2027-01-05T10:00:00Z',
      endAt: '2027-01-05T10:45:00Z',
    };

    expect(getRebookingFormValues(reservation, { canBookForOthers: false })).toMatchObject({
      requesterId: null,
      startAt: '2027-01-12T08:15:00.000Z',
      endAt: '2027-01-12T09:00:00.000Z',
    });
  });
});

it('refuses an absence that ends before its first day', () => {
  const values = { driverId: 'driver', fromDate: '2027-01-13', toDate: '2027-01-12' };

  expect(getMessagesByField(createAbsenceFormSchema(t), values)).toEqual({
    toDate: 'Can’t be before the first day',
  });
});

describe.each(['en', 'fr'])('the %s texts', (language) => {
  it.each([
    ['reservationActions', RESERVATION_ACTION_VALUES],
    ['reservationAlerts', RESERVATION_ALERT_VALUES],
    ['unassignedCauses', UNASSIGNED_CAUSE_VALUES],
    ['vehicleUnavailableReasons', VEHICLE_UNAVAILABLE_REASON_VALUES],
    ['driverUnavailableReasons', DRIVER_UNAVAILABLE_REASON_VALUES],
    ['warnings', CANDIDATE_WARNING_VALUES],
  ])('cover every code of %s', (scope, codes) => {
    expect(Object.keys(i18n.translations[language][scope])).toEqual(expect.arrayContaining(codes));
  });
});
