import { createTranslator } from '../locales/translator';
import { createReportFormSchema, getReportFormValues } from './reports';

const STARTED_AT = '2027-01-12T08:00:00.000Z';
const PHOTO_IDS = Array.from({ length: 11 }, (_, index) => `00000000-0000-4000-8000-0000000000${10 + index}`);

function parseForm(overrides) {
  const values = { ...getReportFormValues({ title: 'Pump', startedAt: STARTED_AT }), ...overrides };
  return createReportFormSchema(createTranslator('en')).safeParse(values);
}

function getErrorMessages(overrides) {
  return Object.fromEntries(parseForm(overrides).error.issues.map(({ path, message }) => [path[0], message]));
}

describe('createReportFormSchema', () => {
  it('parses typed values to the request body', () => {
    const { data } = parseForm({ body: 'Done 👍 ', mileageStartKm: '48,212', mileageEndKm: '48212' });

    expect(data).toEqual({
      type: 'intervention',
      title: 'Pump',
      body: 'Done 👍',
      startedAt: STARTED_AT,
      endedAt: null,
      mileageStartKm: 48_212,
      mileageEndKm: 48_212,
      photoIds: [],
      reservationId: null,
      signatureName: null,
    });
  });

  it('shows the mileage error while another field is invalid', () => {
    expect(getErrorMessages({ title: '', mileageStartKm: '5000', mileageEndKm: '4900' })).toEqual({
      title: 'Required',
      mileageEndKm: 'Can’t be lower than the mileage at start',
    });
  });

  it.each([
    ['title', 'x'.repeat(201)],
    ['title', 'a\0b'],
    ['body', 'x'.repeat(20_001)],
    ['body', 'cut emoji \ud83d'],
    ['signatureName', 'x'.repeat(201)],
    ['type', 'memo'],
    ['startedAt', null],
    ['startedAt', '1899-12-31T08:00:00Z'],
    ['endedAt', '2027-01-12T08:30:00+01:00'],
    ['mileageStartKm', '12.5'],
    ['mileageEndKm', '5000001'],
    ['photoIds', PHOTO_IDS],
    ['photoIds', [PHOTO_IDS[0], PHOTO_IDS[0]]],
  ])('refuses a %s that the server refuses (case %#)', (field, value) => {
    expect(Object.keys(getErrorMessages({ [field]: value }))).toEqual([field]);
  });
});
